// When appointments take place: repeats, overlaps, the next one, and those that still need an outcome.

import dayjs from 'dayjs';

import { addDays } from '@/domain/dates';
import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import type { IRecordReader } from '@/domain/records';
import { compareAscending, compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

const OUTCOME_DELAY_MS = DAY_MS;

type TAppointment = TRecord<'appointments'>;

export type TTimeSlot = Pick<TAppointment, 'startsAt' | 'durationMin'>;

export interface ISeriesInput {
    date: string;
    /** `HH:mm` in the device's time zone. */
    time: string;
    /** 0 for a single appointment. */
    repeatEveryDays: number;
    occurrenceCount: number;
}

function getEndMs({ startsAt, durationMin }: TTimeSlot): number {
    return Date.parse(startsAt) + durationMin * MINUTE_MS;
}

export function toLocalTime(instant: string): string {
    return dayjs(instant).format('HH:mm');
}

export function toInstant(date: string, time: string): string {
    return dayjs(`${date}T${time}`).toISOString();
}

/** Steps by calendar date, so every occurrence keeps `time` across a daylight saving time transition. */
export function listSeriesStarts({ date, time, repeatEveryDays, occurrenceCount }: ISeriesInput): string[] {
    return Array.from({ length: repeatEveryDays === 0 ? 1 : occurrenceCount }, (_value, index) =>
        toInstant(addDays(date, index * repeatEveryDays), time),
    );
}

export function isOutcomeDue({ status, startsAt }: TAppointment, now: Date): boolean {
    return status === 'scheduled' && now.getTime() - Date.parse(startsAt) >= OUTCOME_DELAY_MS;
}

function isUpcoming(appointment: TAppointment, now: Date): boolean {
    return appointment.status === 'scheduled' && getEndMs(appointment) > now.getTime();
}

/** Lists the scheduled appointments that have not ended, soonest first. */
export function selectUpcoming(appointments: TAppointment[], now: Date): TAppointment[] {
    return appointments
        .filter((appointment) => isUpcoming(appointment, now))
        .sort(compareAscending((appointment) => appointment.startsAt));
}

/** Lists scheduled appointments from the earliest, then the others from the latest. */
export function listPatientAppointments(patientId: string, records: IRecordReader): TAppointment[] {
    const appointments = records
        .listByRoot('appointments', patientId)
        .sort(compareDescending((appointment) => appointment.startsAt));
    return [
        ...appointments.filter(({ status }) => status === 'scheduled').reverse(),
        ...appointments.filter(({ status }) => status !== 'scheduled'),
    ];
}

/** Finds every patient's scheduled appointments that share time with one of `slots`. Back-to-back is no overlap. */
export function findOverlaps(slots: TTimeSlot[], records: IRecordReader, ignoredId?: string): TAppointment[] {
    const ranges = slots.map((slot) => ({ startMs: Date.parse(slot.startsAt), endMs: getEndMs(slot) }));
    return records
        .listRecords('appointments')
        .filter(({ id, status }) => status === 'scheduled' && id !== ignoredId)
        .filter((appointment) => {
            const startMs = Date.parse(appointment.startsAt);
            const endMs = getEndMs(appointment);
            return ranges.some((range) => range.startMs < endMs && startMs < range.endMs);
        })
        .sort(compareAscending((appointment) => appointment.startsAt));
}
