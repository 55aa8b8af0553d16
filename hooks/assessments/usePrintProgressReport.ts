// Prints a patient's progress report from the records on this device.

import { useTranslation } from 'react-i18next';

import { getProgressReport } from '@/domain/report/progressReport';
import type { TRecord } from '@/domain/tables';
import { useScoreText } from '@/hooks/assessments/useScoreText';
import { usePrint } from '@/hooks/printing/usePrint';
import { useClinician } from '@/hooks/session/useClinician';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToast } from '@/hooks/ui/useToast';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';
import { renderProgressReportPage } from '@/services/printing/progressReportPage';

export function usePrintProgressReport(patient: TRecord<'patients'>): () => void {
    const { t } = useTranslation('assessments');
    const { clock } = useServices();
    const { store } = useClinicianServices();
    const print = usePrint();
    const showToast = useToast();
    const context = {
        t,
        language: useLanguage(),
        clinicianName: useClinician().displayName,
        formatters: useFormatters(),
        scoreText: useScoreText(),
    };

    return () => {
        // A report of partly loaded records would understate the patient's results.
        if (!store.isTierComplete('bulk')) {
            showToast({ message: t('loading'), tone: 'info' });
            return;
        }
        const now = clock.getNow();
        print.mutate(() => renderProgressReportPage(getProgressReport(patient, now, store), { ...context, now }));
    };
}
