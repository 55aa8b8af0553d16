// The Profile's less frequent actions.

import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HandoutSheet } from '@/components/handout/HandoutSheet';
import type { IPatientProps } from '@/components/profile/profile.types';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { formatPatientName } from '@/domain/patients/name';
import { buildPatientDeletion } from '@/domain/patients/patientChanges';
import { useOutcomeMarks } from '@/hooks/assessments/useAssessments';
import { usePrintProgressReport } from '@/hooks/assessments/usePrintProgressReport';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFhirExportAction } from '@/hooks/transfer/useFhirExportAction';
import { useConfirm } from '@/hooks/ui/useConfirm';

export function ProfileMenu({ patient, onDeleted }: IPatientProps & { onDeleted?: () => void }): ReactNode {
    const { t } = useTranslation(['patients', 'assessments', 'print', 'common']);
    const confirm = useConfirm();
    const saveDeletion = useUndoableSave(buildPatientDeletion);
    const fhirExportAction = useFhirExportAction(patient.id);
    const [isHandoutOpen, setIsHandoutOpen] = useState(false);
    const printProgressReport = usePrintProgressReport(patient);
    const { hasOpenFlag } = useOutcomeMarks(patient.id);
    const name = formatPatientName(patient);

    async function deletePatient(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deletion.title', { name }),
            message: hasOpenFlag ? `${t('deletion.openFlag')} ${t('deletion.message')}` : t('deletion.message'),
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        });
        if (isConfirmed && (await saveDeletion(patient, t('deletion.done')))) {
            onDeleted?.();
        }
    }

    return (
        <>
            <ActionMenu
                title={name}
                actions={[
                    { label: t('print:handout.action'), icon: Printer, onPress: () => setIsHandoutOpen(true) },
                    { label: t('assessments:report.title'), icon: FileChartLine, onPress: printProgressReport },
                    fhirExportAction,
                    {
                        label: t('deletion.action'),
                        icon: Trash,
                        isDestructive: true,
                        onPress: () => void deletePatient(),
                    },
                ]}
            />
            {isHandoutOpen && <HandoutSheet patientId={patient.id} onClose={() => setIsHandoutOpen(false)} />}
        </>
    );
}
