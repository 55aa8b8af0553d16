// Assigns a disorder to a patient, and reports whether it was added or already active.

import { useTranslation } from 'react-i18next';

import { buildDisorderAssignment, type IDisorderLink } from '@/domain/assignments/assign';
import { formatPatientName } from '@/domain/patients/name';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useToast } from '@/hooks/ui/useToast';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useErrorToast } from '@/hooks/useErrorToast';

export function useAssignDisorder(): (link: IDisorderLink) => void {
    const { t } = useTranslation('patients');
    const { store } = useClinicianServices();
    const saveAssignment = useRecordSave(buildDisorderAssignment);
    const showToast = useToast();
    const showError = useErrorToast();

    async function assignDisorder(link: IDisorderLink): Promise<void> {
        const changes = await saveAssignment(link);
        const patient = store.getRecord('patients', link.patientId);
        const name = patient && formatPatientName(patient);
        showToast(
            changes.length > 0
                ? { message: t('disorders.assigned', { name }) }
                : { message: t('disorders.alreadyAssigned', { name }), tone: 'info' },
        );
    }

    return (link) => void assignDisorder(link).catch(showError);
}
