// Assigns a programme, and reports how many patients started it and what was already assigned.

import { useTranslation } from 'react-i18next';

import { buildEnrollments, countEnrollmentOutcomes, type IEnrollmentInput } from '@/domain/programmes/enrollments';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useToast } from '@/hooks/ui/useToast';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function useEnrollPatients(): (input: IEnrollmentInput) => Promise<void> {
    const { t } = useTranslation('programmes');
    const { store } = useClinicianServices();
    const saveEnrollments = useRecordSave(buildEnrollments);
    const showToast = useToast();

    return async (input) => {
        const changes = await saveEnrollments(input);
        const { enrolledCount, skippedPatientCount, skippedAssignmentCount } = countEnrollmentOutcomes(
            input,
            changes,
            store,
        );
        const sentences = [
            enrolledCount > 0 && t('assign.done', { count: enrolledCount }),
            skippedPatientCount > 0 && t('assign.skipped', { count: skippedPatientCount }),
            skippedAssignmentCount > 0 && t('assign.skippedAssignments', { count: skippedAssignmentCount }),
        ];
        const tone = skippedPatientCount > 0 || skippedAssignmentCount > 0 ? 'info' : 'success';
        showToast({ message: sentences.filter(Boolean).join(' '), tone });
    };
}
