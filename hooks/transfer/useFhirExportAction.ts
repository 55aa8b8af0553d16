// The FHIR export as an item for a patient's action menu.

import FileOutput from 'lucide-react-native/icons/file-output';
import { useTranslation } from 'react-i18next';

import { useFhirExport } from '@/hooks/transfer/useFhirExport';

interface IFhirExportAction {
    label: string;
    description: string;
    icon: typeof FileOutput;
    onPress: () => void;
}

export function useFhirExportAction(patientId: string): IFhirExportAction {
    const { t } = useTranslation('transfer');
    const { mutate } = useFhirExport();
    return {
        label: t('export.fhir.action'),
        description: t('export.fhir.actionDescription'),
        icon: FileOutput,
        onPress: () => mutate(patientId),
    };
}
