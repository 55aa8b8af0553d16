// What Home shows above the patient list: today's appointments, missing outcomes, and plans due for review.

import { isOutcomeDue, toInstant } from '@/domain/appointments/schedule';
import { addDays, toCalendarDate } from '@/domain/dates';
import { getTreatmentPlan, isReviewDue } from '@/domain/patients/treatmentPlan';
import type { IRecordReader } from '@/domain/records';
import { compareAscending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IAgenda {
    todaysAppointments: TRecord<'appointments'>[];
    appointmentsWithoutOutcome: TRecord<'appointments'>[];
    plansDueForReview: TRecord<'treatmentPlans'>[];
}

export function getAgenda(now: Date, records: IRecordReader): IAgenda {
    const today = toCalendarDate(now);
    const dayStart = toInstant(today, '00:00');
    const dayEnd = toInstant(addDays(today, 1), '00:00');
    const appointments = records.listRecords('appointments');
    const compareStarts = compareAscending<TRecord<'appointments'>>(({ startsAt }) => startsAt);
    return {
        todaysAppointments: appointments
            .filter(({ startsAt, status }) => startsAt >= dayStart && startsAt < dayEnd && status !== 'cancelled')
            .sort(compareStarts),
        appointmentsWithoutOutcome: appointments
            .filter((appointment) => isOutcomeDue(appointment, now))
            .sort(compareStarts),
        plansDueForReview: records
            .listRecords('treatmentPlans')
            .filter((plan) => isReviewDue(plan, today) && getTreatmentPlan(plan.patientId, records) === plan)
            .sort(compareAscending(({ reviewDate }) => reviewDate ?? '')),
    };
}
