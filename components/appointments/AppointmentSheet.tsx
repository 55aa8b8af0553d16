// Books an appointment or a repeating series, or moves an existing appointment.

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OverlapNotice } from '@/components/appointments/OverlapNotice';
import {
    FormChoiceGroup,
    FormDateField,
    FormNumberField,
    FormTextField,
    FormTimeField,
} from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { buildAppointmentUpdate, buildBooking } from '@/domain/appointments/appointmentChanges';
import { listSeriesStarts, toLocalTime } from '@/domain/appointments/schedule';
import { toCalendarDate } from '@/domain/dates';
import { MAX_OCCURRENCE_COUNT } from '@/domain/limits';
import type { TRecord } from '@/domain/tables';
import { appointments } from '@/domain/tables/patientTables';
import { calendarDateField } from '@/domain/validation/fields';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useToday } from '@/hooks/ui/useNow';

const DEFAULT_DURATION_MINUTES = 30;
const DEFAULT_OCCURRENCE_COUNT = 6;

const REPEAT_CHOICES = [
    { value: 0, key: 'never' },
    { value: 7, key: 'weekly' },
    { value: 14, key: 'everyTwoWeeks' },
] as const;

const singleSchema = z.object({
    date: calendarDateField,
    time: z.iso.time(),
    durationMin: appointments.fields.durationMin,
    purpose: appointments.fields.purpose,
});

const appointmentSchema = z.discriminatedUnion('repeatEveryDays', [
    // The count's field is hidden for a single appointment, so a value left in it must not block the save.
    singleSchema.extend({ repeatEveryDays: z.literal(0), occurrenceCount: z.number().catch(1) }),
    singleSchema.extend({
        repeatEveryDays: z.literal([7, 14]),
        occurrenceCount: z.int().min(2).max(MAX_OCCURRENCE_COUNT),
    }),
]);

interface IAppointmentSheetProps {
    patientId: string;
    original?: TRecord<'appointments'>;
    onClose: () => void;
}

export function AppointmentSheet({ patientId, original, onClose }: IAppointmentSheetProps): ReactNode {
    const { t } = useTranslation('appointments');
    const today = useToday();
    const bookAppointments = useRecordSave(buildBooking);
    const updateAppointment = useRecordSave(buildAppointmentUpdate);
    const form = useAppForm({
        schema: appointmentSchema,
        defaultValues: {
            date: original ? toCalendarDate(original.startsAt) : today,
            time: original ? toLocalTime(original.startsAt) : null,
            durationMin: original?.durationMin ?? DEFAULT_DURATION_MINUTES,
            purpose: original?.purpose ?? '',
            repeatEveryDays: 0,
            occurrenceCount: DEFAULT_OCCURRENCE_COUNT,
        },
    });
    const { control } = form;
    const draft = useWatch({ control });
    const validDraft = appointmentSchema.safeParse(draft).data;

    return (
        <FormSheet
            title={original ? t('editTitle') : t('add')}
            form={form}
            onSubmit={(values) =>
                original ? updateAppointment({ ...values, original }) : bookAppointments({ ...values, patientId })
            }
            onClose={onClose}
        >
            <FormDateField control={control} name="date" label={t('fields.date')} />
            <WrappingColumns minColumnWidth={144}>
                <FormTimeField control={control} name="time" label={t('fields.time')} />
                <FormNumberField
                    control={control}
                    name="durationMin"
                    label={t('fields.duration')}
                    unit={t('fields.minutes')}
                    keypad="integer"
                />
            </WrappingColumns>
            {validDraft && (
                <OverlapNotice
                    slots={listSeriesStarts(validDraft).map((startsAt) => ({
                        startsAt,
                        durationMin: validDraft.durationMin,
                    }))}
                    ignoredId={original?.id}
                />
            )}
            <FormTextField control={control} name="purpose" label={t('fields.purpose')} isOptional />
            {!original && (
                <FormChoiceGroup
                    control={control}
                    name="repeatEveryDays"
                    label={t('fields.repeat')}
                    variant="chips"
                    options={REPEAT_CHOICES.map(({ value, key }) => ({ value, label: t(`repeats.${key}`) }))}
                />
            )}
            {draft.repeatEveryDays !== 0 && (
                <FormNumberField control={control} name="occurrenceCount" label={t('fields.count')} keypad="integer" />
            )}
        </FormSheet>
    );
}
