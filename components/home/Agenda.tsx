// Today's appointments, appointments that need an outcome, and plans due for review. An empty group is left out.

import { useRouter } from 'expo-router';
import { memo, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentMenu } from '@/components/appointments/AppointmentMenu';
import { AppointmentSheet } from '@/components/appointments/AppointmentSheet';
import { AppointmentStatusBadge } from '@/components/appointments/AppointmentStatusBadge';
import { getPatientHref } from '@/components/patients/patientHref';
import { Button } from '@/components/ui/Button';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatPatientName } from '@/domain/patients/name';
import type { TRecord } from '@/domain/tables';
import { useAgenda } from '@/hooks/home/useHome';
import { useAppointmentText } from '@/hooks/patients/useAppointmentText';
import { usePatient } from '@/hooks/patients/usePatient';
import { useSetAppointmentStatus } from '@/hooks/patients/useSetAppointmentStatus';
import { useFormatters } from '@/hooks/ui/useFormatters';

const INITIAL_ROW_COUNT = 3;

type TAppointment = TRecord<'appointments'>;

const AgendaRow = memo(function AgendaRow({
    patientId,
    ...rowProps
}: Omit<ComponentProps<typeof ListRow>, 'title'> & { patientId: string }): ReactNode {
    const router = useRouter();
    const patient = usePatient(patientId);
    return (
        patient && (
            <ListRow
                title={formatPatientName(patient)}
                onPress={() => router.push(getPatientHref(patientId))}
                {...rowProps}
            />
        )
    );
});

interface ITodayRowProps {
    appointment: TAppointment;
    onEdit: (appointment: TAppointment) => void;
}

const TodayRow = memo(function TodayRow({ appointment, onEdit }: ITodayRowProps): ReactNode {
    const { formatTime } = useFormatters();
    const { startText, detailText } = useAppointmentText(appointment);
    const patient = usePatient(appointment.patientId);
    const menuTitle = patient ? `${formatPatientName(patient)} · ${startText}` : startText;
    return (
        <AgendaRow
            patientId={appointment.patientId}
            subtitle={`${formatTime(appointment.startsAt)} · ${detailText}`}
            status={appointment.status !== 'scheduled' && <AppointmentStatusBadge appointment={appointment} />}
            actions={<AppointmentMenu title={menuTitle} appointment={appointment} onEdit={() => onEdit(appointment)} />}
        />
    );
});

const OutcomeRow = memo(function OutcomeRow({ appointment }: { appointment: TAppointment }): ReactNode {
    const { t } = useTranslation('appointments');
    const { startText } = useAppointmentText(appointment);
    const setStatus = useSetAppointmentStatus(appointment);
    return (
        <View className="flex-row flex-wrap items-center justify-end">
            <AgendaRow
                patientId={appointment.patientId}
                subtitle={startText}
                hasChevron={false}
                className="shrink grow basis-36"
            />
            <View className="max-w-full flex-row flex-wrap justify-end gap-2 py-3 pr-4">
                <Button size="sm" variant="secondary" label={t('statuses.done')} onPress={() => setStatus('done')} />
                <Button size="sm" variant="outline" label={t('statuses.missed')} onPress={() => setStatus('missed')} />
            </View>
        </View>
    );
});

interface IAgendaGroupProps<TItem> {
    title: string;
    items: TItem[];
    renderItem: (item: TItem) => ReactNode;
}

function AgendaGroup<TItem>({ title, items, renderItem }: IAgendaGroupProps<TItem>): ReactNode {
    return (
        items.length > 0 && (
            <Section title={title}>
                <CappedList
                    items={items}
                    initialCount={INITIAL_ROW_COUNT}
                    container={ListCard}
                    renderItem={renderItem}
                />
            </Section>
        )
    );
}

export function Agenda(): ReactNode {
    const { t } = useTranslation(['home', 'appointments']);
    const { formatDate } = useFormatters();
    const agenda = useAgenda();
    const [editedAppointment, setEditedAppointment] = useState<TAppointment | null>(null);
    return (
        <>
            <AgendaGroup
                title={t('agenda.today')}
                items={agenda.todaysAppointments}
                renderItem={(item) => <TodayRow key={item.id} appointment={item} onEdit={setEditedAppointment} />}
            />
            <AgendaGroup
                title={t('appointments:outcomeDue')}
                items={agenda.appointmentsWithoutOutcome}
                renderItem={(item) => <OutcomeRow key={item.id} appointment={item} />}
            />
            <AgendaGroup
                title={t('agenda.plans')}
                items={agenda.plansDueForReview}
                renderItem={({ id, patientId, reviewDate }) => (
                    <AgendaRow
                        key={id}
                        patientId={patientId}
                        subtitle={t('agenda.reviewDate', { date: reviewDate && formatDate(reviewDate) })}
                    />
                )}
            />
            {editedAppointment && (
                <AppointmentSheet
                    patientId={editedAppointment.patientId}
                    original={editedAppointment}
                    onClose={() => setEditedAppointment(null)}
                />
            )}
        </>
    );
}
