// Sets the outcome of an appointment, or reschedules, cancels or removes it.

import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TIcon } from '@/components/ui/Icon';
import { ActionMenu, type IMenuAction } from '@/components/ui/overlay/ActionMenu';
import {
    buildAppointmentRemoval,
    buildSeriesCancellation,
    type TAppointmentStatus,
} from '@/domain/appointments/appointmentChanges';
import type { TRecord } from '@/domain/tables';
import { useSetAppointmentStatus } from '@/hooks/patients/useSetAppointmentStatus';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';

interface IAppointmentMenuProps {
    title: string;
    appointment: TRecord<'appointments'>;
    onEdit: () => void;
}

export function AppointmentMenu({ title, appointment, onEdit }: IAppointmentMenuProps): ReactNode {
    const { t } = useTranslation(['appointments', 'patients', 'common']);
    const setStatus = useSetAppointmentStatus(appointment);
    const saveSeriesCancellation = useUndoableSave(buildSeriesCancellation);
    const saveRemoval = useUndoableSave(buildAppointmentRemoval);
    const isInOpenSeries = appointment.status === 'scheduled' && appointment.seriesId !== null;

    function createStatusAction(status: TAppointmentStatus, icon: TIcon): IMenuAction | false {
        return (
            status !== appointment.status && { label: t(`setStatus.${status}`), icon, onPress: () => setStatus(status) }
        );
    }

    return (
        <ActionMenu
            title={title}
            actions={[
                createStatusAction('done', Check),
                createStatusAction('missed', UserX),
                { label: t('edit'), icon: CalendarClock, onPress: onEdit },
                createStatusAction('scheduled', RotateCcw),
                createStatusAction('cancelled', Ban),
                isInOpenSeries && {
                    label: t('cancelSeries'),
                    icon: CalendarX,
                    onPress: () => void saveSeriesCancellation(appointment, t('seriesCancelled')),
                },
                {
                    label: t('common:actions.remove'),
                    description: t('patients:removeHint'),
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => void saveRemoval(appointment, t('removed')),
                },
            ]}
        />
    );
}
