// An appointment in words.

import { useTranslation } from 'react-i18next';

import type { TRecord } from '@/domain/tables';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

interface IAppointmentText {
    /** "Tomorrow, 2:30 PM" */
    startText: string;
    /** "45 min · Follow-up" */
    detailText: string;
}

export function useAppointmentText({ startsAt, durationMin, purpose }: TRecord<'appointments'>): IAppointmentText {
    const { t } = useTranslation('appointments');
    const { formatRelativeDate, formatTime } = useFormatters();
    const today = useToday();
    const durationText = t('durationMinutes', { durationMin });
    return {
        startText: `${formatRelativeDate(startsAt, today)}, ${formatTime(startsAt)}`,
        detailText: purpose ? `${durationText} · ${purpose}` : durationText,
    };
}
