// Adds a patient's results, appointments, assessments and plan to a seed, through the app's own use cases at `seed.now`.

import { randomUUID } from 'node:crypto';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { buildQuizSave, createQuizAttempt } from '@/domain/activities/quizAttempt';
import { buildAppointmentStatus, buildBooking } from '@/domain/appointments/appointmentChanges';
import { toLocalTime } from '@/domain/appointments/schedule';
import { buildAssessmentSave } from '@/domain/assessments/assessmentChanges';
import { toCalendarDate } from '@/domain/dates';
import { DEFAULT_LANGUAGE } from '@/domain/languages';
import { buildPlanUpdate, EMPTY_PLAN, getTreatmentPlan } from '@/domain/patients/treatmentPlan';
import { getResourceContent } from '@/domain/resources/content';
import type { TFieldsInput, TRecord } from '@/domain/tables';
import { buildVisitDismissal, buildVisitEnd, buildVisitStart } from '@/domain/teachBack/visits';

/** Adds a visit in which the first `correctCount` questions are answered correctly, and the rest incorrectly. */
export function addQuizAttempt(
    seed: ClinicSeed,
    assignment: TRecord<'assignments'>,
    correctCount: number,
): TRecord<'activityResults'> {
    const content = getResourceContent(seed.getRecord('resources', assignment.resourceId), seed.records);
    const answers = content.questions.map(({ correctIndex, options }, index) =>
        index < correctCount ? correctIndex : (correctIndex + 1) % options.length,
    );
    const attempt = { ...createQuizAttempt(content, randomUUID()), answers };
    const [{ id: visitId }] = seed.applyBuilder(buildVisitStart, assignment.patientId);
    seed.applyBuilder(buildQuizSave, { assignmentId: assignment.id, visitId, attempt, language: DEFAULT_LANGUAGE });
    seed.applyBuilder(buildVisitEnd, visitId);
    seed.applyBuilder(buildVisitDismissal, visitId);
    return seed.getRecord('activityResults', attempt.id);
}

/** Books the appointment, to the minute, and then sets its `status`. */
export function addAppointment(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: Pick<TFieldsInput<'appointments'>, 'startsAt' | 'durationMin' | 'purpose' | 'status'>,
): TRecord<'appointments'> {
    const { startsAt, durationMin, purpose = '', status = 'scheduled' } = fields;
    const [{ id }] = seed.applyBuilder(buildBooking, {
        patientId: patient.id,
        date: toCalendarDate(startsAt),
        time: toLocalTime(startsAt),
        durationMin,
        purpose,
        repeatEveryDays: 0,
        occurrenceCount: 1,
    });
    seed.applyBuilder(buildAppointmentStatus, { appointment: seed.getRecord('appointments', id), status });
    return seed.getRecord('appointments', id);
}

export function addAssessment(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: Pick<TRecord<'assessments'>, 'title' | 'score'>,
): TRecord<'assessments'> {
    const values = { ...fields, date: toCalendarDate(seed.now), notes: '' };
    const [{ id }] = seed.applyBuilder(buildAssessmentSave, { patientId: patient.id, values });
    return seed.getRecord('assessments', id);
}

export function addTreatmentPlan(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: Partial<typeof EMPTY_PLAN>,
): TRecord<'treatmentPlans'> {
    const [{ id }] = seed.applyBuilder(buildPlanUpdate, {
        patientId: patient.id,
        original: getTreatmentPlan(patient.id, seed.records),
        fields: { ...EMPTY_PLAN, ...fields },
    });
    return seed.getRecord('treatmentPlans', id);
}
