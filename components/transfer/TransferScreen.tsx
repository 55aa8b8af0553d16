// The ways to bring patients in and to take records out.

import { useRouter } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { AccountArchiveRow } from '@/components/transfer/AccountArchiveRow';
import { ExportRow } from '@/components/transfer/ExportRow';
import { ImportUndo } from '@/components/transfer/ImportUndo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Page } from '@/components/ui/layout/Page';
import { Section } from '@/components/ui/Section';
import { useCsvExport } from '@/hooks/transfer/useCsvExport';
import { useFhirExport } from '@/hooks/transfer/useFhirExport';
import { usePatientCount } from '@/hooks/transfer/usePatientIndex';

export function TransferScreen(): ReactNode {
    const { t } = useTranslation('transfer');
    const router = useRouter();
    const csvExport = useCsvExport();
    const fhirExport = useFhirExport();
    const [isPickingPatient, setIsPickingPatient] = useState(false);
    const unavailableReason = usePatientCount() === 0 ? t('export.noPatients') : null;

    return (
        <Page title={t('title')} backHref="/">
            <Section title={t('import.section')}>
                <Card>
                    <AppText>{t('import.description')}</AppText>
                    <Button
                        label={t('import.title')}
                        icon={Upload}
                        className="self-start"
                        onPress={() => router.push('/transfer/import')}
                    />
                </Card>
                <ImportUndo />
            </Section>
            <Section title={t('export.section')} description={t('export.description')}>
                <ListCard>
                    <ExportRow
                        icon={FileSpreadsheet}
                        title={t('export.csv.title')}
                        description={t('export.csv.description')}
                        isBusy={csvExport.isPending}
                        unavailableReason={unavailableReason}
                        onPress={csvExport.mutate}
                    />
                    <ExportRow
                        icon={FileOutput}
                        title={t('export.fhir.title')}
                        description={t('export.fhir.description')}
                        isBusy={fhirExport.isPending}
                        unavailableReason={unavailableReason}
                        onPress={() => setIsPickingPatient(true)}
                    />
                    <AccountArchiveRow />
                </ListCard>
            </Section>
            {isPickingPatient && (
                <PatientPickerSheet
                    title={t('export.fhir.pickerTitle')}
                    onSelect={fhirExport.mutate}
                    onClose={() => setIsPickingPatient(false)}
                />
            )}
        </Page>
    );
}
