// Adds a patient's results, appointments, assessments and plan to a seed, each with its history event at `seed.now`.

import { randomUUID } from 'node:crypto';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { buildQuizSave, createQuizAttempt } from '@/domain/activities/quizAttempt';
import { toCalendarDate } from '@/domain/dates';
import { buildHistoryEvent, type IHistoryEventInput } from '@/domain/history';
import { deriveId } from '@/domain/ids';
import { DEFAULT_LANGUAGE } from '@/domain/languages';
import { getResourceContent } from '@/domain/resources/content';
import type { TFieldsInput, TRecord, TTableName } from '@/domain/tables';
import { buildVisitDismissal, buildVisitEnd, buildVisitStart } from '@/domain/teachBack/visits';

type TPatientFields<TName extends TTableName> = Omit<TFieldsInput<TName>, 'patientId'>;

export function addHistoryEvent(
    seed: ClinicSeed,
    source: { id: string; patientId: string },
    detail: IHistoryEventInput['detail'],
): void {
    const event = { patientId: source.patientId, sourceId: source.id, detail };
    seed.applyBuilder((input, context) => [buildHistoryEvent(input, context)], event);
}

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

export function addAppointment(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: TPatientFields<'appointments'>,
): TRecord<'appointments'> {
    const appointment = seed.addRecord('appointments', { patientId: patient.id, ...fields });
    const { status, purpose, startsAt } = appointment;
    addHistoryEvent(seed, appointment, { action: `appointment_${status}`, title: purpose, startsAt });
    return appointment;
}

export function addAssessment(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: Omit<TPatientFields<'assessments'>, 'date'>,
): TRecord<'assessments'> {
    const dates = { date: toCalendarDate(seed.now), recordedAt: seed.now.toISOString() };
    const assessment = seed.addRecord('assessments', { patientId: patient.id, ...dates, ...fields });
    const { title, score } = assessment;
    addHistoryEvent(seed, assessment, { action: 'assessment_recorded', title, score: score ?? undefined });
    return assessment;
}

export function addTreatmentPlan(
    seed: ClinicSeed,
    patient: TRecord<'patients'>,
    fields: TPatientFields<'treatmentPlans'>,
): TRecord<'treatmentPlans'> {
    const id = deriveId('treatmentPlans', patient.id);
    const plan = seed.addRecord('treatmentPlans', { patientId: patient.id, ...fields }, id);
    addHistoryEvent(seed, plan, { action: 'plan_updated' });
    return plan;
}
