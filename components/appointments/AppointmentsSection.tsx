// A patient's appointments: those that need an outcome or are upcoming, then the past ones.

import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentMenu } from '@/components/appointments/AppointmentMenu';
import { AppointmentSheet } from '@/components/appointments/AppointmentSheet';
import { AppointmentStatusBadge } from '@/components/appointments/AppointmentStatusBadge';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listPatientAppointments } from '@/domain/appointments/schedule';
import type { TRecord } from '@/domain/tables';
import { useAppointmentText } from '@/hooks/patients/useAppointmentText';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

const INITIAL_APPOINTMENT_COUNT = 3;

type TAppointment = TRecord<'appointments'>;

function AppointmentRow({ appointment, onEdit }: { appointment: TAppointment; onEdit: () => void }): ReactNode {
    const { startText, detailText } = useAppointmentText(appointment);
    return (
        <ListRow
            title={startText}
            subtitle={detailText}
            actions={<AppointmentMenu title={startText} appointment={appointment} onEdit={onEdit} />}
        >
            <View className="flex-row flex-wrap gap-2 pt-1">
                <AppointmentStatusBadge appointment={appointment} />
                <SyncStateIcon table="appointments" id={appointment.id} hasLabel isHiddenWhenSynced />
            </View>
        </ListRow>
    );
}

export const AppointmentsSection = memo(function AppointmentsSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('appointments');
    const [editing, setEditing] = useState<{ original?: TAppointment } | null>(null);
    const appointments = useRecordQuery(
        ['patientAppointments', patientId],
        (records) => listPatientAppointments(patientId, records),
        { rootId: patientId, tables: ['appointments'] },
    );
    return (
        <Section title={t('title')} action={{ label: t('add'), icon: Plus, onPress: () => setEditing({}) }}>
            {appointments.length === 0 ? (
                <EmptyNote message={t('empty')} />
            ) : (
                <CappedList
                    items={appointments}
                    initialCount={INITIAL_APPOINTMENT_COUNT}
                    container={ListCard}
                    renderItem={(original) => (
                        <AppointmentRow
                            key={original.id}
                            appointment={original}
                            onEdit={() => setEditing({ original })}
                        />
                    )}
                />
            )}
            {editing && <AppointmentSheet patientId={patientId} {...editing} onClose={() => setEditing(null)} />}
        </Section>
    );
});
