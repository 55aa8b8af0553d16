// Books, reschedules and removes appointments and sets their status, each with its history event.

import { listSeriesStarts, toInstant, toLocalTime, type ISeriesInput } from '@/domain/appointments/schedule';
import { toCalendarDate } from '@/domain/dates';
import { buildHistoryCorrections, buildHistoryEvent, listHistory, type THistoryAction } from '@/domain/history';
import { deriveUnusedId } from '@/domain/ids';
import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

type TAppointment = TRecord<'appointments'>;

export type TAppointmentStatus = TAppointment['status'];

interface IAppointmentValues extends Pick<ISeriesInput, 'date' | 'time'> {
    durationMin: number;
    purpose: string;
}

function buildAppointmentEvent(
    { id, patientId, startsAt, purpose }: Pick<TAppointment, 'id' | 'patientId' | 'startsAt' | 'purpose'>,
    action: THistoryAction,
    context: IChangeContext,
): IChange {
    return buildHistoryEvent({ patientId, sourceId: id, detail: { action, title: purpose, startsAt } }, context);
}

/** A series has one history event, for its first appointment. */
export function buildBooking(
    input: IAppointmentValues & ISeriesInput & { patientId: string },
    context: IChangeContext,
): IChange[] {
    const { patientId, durationMin, purpose } = input;
    const starts = listSeriesStarts(input);
    const seriesId = starts.length > 1 ? context.createId() : null;
    const creations = starts.map((startsAt) =>
        buildCreate('appointments', context.createId(), { patientId, startsAt, durationMin, purpose, seriesId }),
    );
    const first = { id: creations[0].id, patientId, startsAt: starts[0], purpose };
    return [...creations, buildAppointmentEvent(first, 'appointment_scheduled', context)];
}

/** A missed or cancelled appointment that moves to a future time is scheduled again. Its outcome stays in the history. */
export function buildAppointmentUpdate(
    { original, date, time, durationMin, purpose }: IAppointmentValues & { original: TAppointment },
    context: IChangeContext,
): IChange[] {
    if (date === toCalendarDate(original.startsAt) && time === toLocalTime(original.startsAt)) {
        return [buildUpdate('appointments', original, { durationMin, purpose })];
    }
    const startsAt = toInstant(date, time);
    const isRescheduled = original.status !== 'done' && startsAt > context.now.toISOString();
    const status: TAppointmentStatus = isRescheduled ? 'scheduled' : original.status;
    const fields = { startsAt, durationMin, purpose, status };
    return [
        buildUpdate('appointments', original, fields),
        buildAppointmentEvent({ ...original, ...fields }, 'appointment_moved', context),
    ];
}

/** The id is derived, so two devices that record the same outcome create one event. */
function buildOutcomeEvent(appointment: TAppointment, action: THistoryAction, context: IChangeContext): IChange {
    const id = deriveUnusedId(['historyEvents', appointment.id, action], (candidateId) =>
        Boolean(context.records.getRecord('historyEvents', candidateId)),
    );
    return { ...buildAppointmentEvent(appointment, action, context), id };
}

/**
 * Replacing an outcome corrects it, so the event of the replaced outcome is marked as entered in error. Returns no
 * change when the stored appointment already has `status`.
 */
export function buildAppointmentStatus(
    input: { appointment: TAppointment; status: TAppointmentStatus },
    context: IChangeContext,
): IChange[] {
    const { status } = input;
    const appointment = context.records.getRecord('appointments', input.appointment.id) ?? input.appointment;
    if (appointment.status === status) {
        return [];
    }

    const changes = [buildUpdate('appointments', appointment, { status })];
    const replacedEvent = listHistory(appointment.patientId, context.records).find(
        ({ sourceId, detail, enteredInError }) =>
            sourceId === appointment.id && detail?.action === `appointment_${appointment.status}` && !enteredInError,
    );
    if (appointment.status !== 'scheduled' && replacedEvent) {
        changes.push(buildUpdate('historyEvents', replacedEvent, { enteredInError: true }));
    }
    if (status !== 'scheduled') {
        changes.push(buildOutcomeEvent(appointment, `appointment_${status}`, context));
    }
    return changes;
}

/** Cancels `first` and the scheduled appointments that follow it in its series. */
export function buildSeriesCancellation(first: TAppointment, context: IChangeContext): IChange[] {
    const laterAppointments = context.records
        .listByRoot('appointments', first.patientId)
        .filter(({ seriesId }) => seriesId !== null && seriesId === first.seriesId)
        .filter(({ status, startsAt }) => status === 'scheduled' && startsAt > first.startsAt);
    return [first, ...laterAppointments].flatMap((appointment) =>
        buildAppointmentStatus({ appointment, status: 'cancelled' }, context),
    );
}

export function buildAppointmentRemoval(appointment: TAppointment, context: IChangeContext): IChange[] {
    const { patientId, id } = appointment;
    return [
        buildUpdate('appointments', appointment, { deleted: true }),
        ...buildHistoryCorrections({ patientId, sourceId: id, enteredInError: true }, context),
    ];
}
