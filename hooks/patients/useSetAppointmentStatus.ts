// Changes an appointment's status, with Undo.

import { useTranslation } from 'react-i18next';

import { buildAppointmentStatus, type TAppointmentStatus } from '@/domain/appointments/appointmentChanges';
import type { TRecord } from '@/domain/tables';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';

export function useSetAppointmentStatus(appointment: TRecord<'appointments'>): (status: TAppointmentStatus) => void {
    const { t } = useTranslation('appointments');
    const saveStatus = useUndoableSave(buildAppointmentStatus);
    return (status) => void saveStatus({ appointment, status }, t(`statusSet.${status}`));
}
