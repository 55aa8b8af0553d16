// An appointment's status, or the reminder to give it one.

import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TAppointmentStatus } from '@/domain/appointments/appointmentChanges';
import { isOutcomeDue } from '@/domain/appointments/schedule';
import type { TRecord } from '@/domain/tables';
import { useNow } from '@/hooks/ui/useNow';
import type { TTone } from '@/styles/tones';

const STATUS_TONES: Record<TAppointmentStatus, TTone> = {
    scheduled: 'accent',
    done: 'success',
    missed: 'warning',
    cancelled: 'neutral',
};

export function AppointmentStatusBadge({ appointment }: { appointment: TRecord<'appointments'> }): ReactNode {
    const { t } = useTranslation('appointments');
    if (isOutcomeDue(appointment, useNow())) {
        return <Badge tone="warning" icon={Clock} label={t('outcomeDue')} />;
    }
    return <Badge tone={STATUS_TONES[appointment.status]} label={t(`statuses.${appointment.status}`)} />;
}
