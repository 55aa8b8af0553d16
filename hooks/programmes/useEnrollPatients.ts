// Assigns a programme, and reports how many patients started it and how many were already on it.

import { useTranslation } from 'react-i18next';

import { buildEnrollments, type IEnrollmentInput } from '@/domain/programmes/enrollments';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useToast } from '@/hooks/ui/useToast';

export function useEnrollPatients(): (input: IEnrollmentInput) => Promise<void> {
    const { t } = useTranslation('programmes');
    const enroll = useRecordMutation(buildEnrollments);
    const showToast = useToast();

    return async (input) => {
        const changes = await enroll.mutateAsync(input);
        const enrolledCount = changes.filter(({ table }) => table === 'enrollments').length;
        const skippedCount = input.patientIds.length - enrolledCount;
        const sentences = [
            enrolledCount > 0 && t('assign.done', { count: enrolledCount }),
            skippedCount > 0 && t('assign.skipped', { count: skippedCount }),
        ];
        showToast({ message: sentences.filter(Boolean).join(' '), tone: skippedCount > 0 ? 'info' : 'success' });
    };
}
