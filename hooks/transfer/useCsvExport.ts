// Exports the patient list as CSV.

import { useTranslation } from 'react-i18next';

import { buildPatientCsv } from '@/domain/transfer/export/patientCsv';
import { useFileExport, type TFileExport } from '@/hooks/transfer/useFileExport';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToday } from '@/hooks/ui/useNow';

export function useCsvExport(): TFileExport<void> {
    const { t } = useTranslation('transfer');
    const language = useLanguage();
    const today = useToday();
    return useFileExport('summary', async (records) => ({
        name: `${t('export.csv.fileName')}-${today}.csv`,
        mimeType: 'text/csv',
        text: await buildPatientCsv(records.listRecords('patients'), language),
    }));
}
