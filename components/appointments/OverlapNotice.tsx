// Warns, without blocking, that the times being booked overlap other appointments.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { findOverlaps, type TTimeSlot } from '@/domain/appointments/schedule';
import { formatPatientName } from '@/domain/patients/name';
import { usePatient } from '@/hooks/patients/usePatient';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function OverlapNotice({ slots, ignoredId }: { slots: TTimeSlot[]; ignoredId?: string }): ReactNode {
    const { t } = useTranslation('appointments');
    const { formatDateTime } = useFormatters();
    const overlaps = useRecordQuery(
        ['appointmentOverlaps', slots, ignoredId],
        (records) => findOverlaps(slots, records, ignoredId),
        { tables: ['appointments', 'patients'] },
    );
    const firstOverlap = overlaps.at(0);
    const patient = usePatient(firstOverlap?.patientId ?? null);
    if (!firstOverlap || !patient) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            title={t('overlap.title', { count: overlaps.length })}
            message={t('overlap.message', {
                name: formatPatientName(patient),
                dateTime: formatDateTime(firstOverlap.startsAt),
            })}
        />
    );
}
