// Adds a patient's results, appointments, assessments and plan to a seed, each with its history event at `seed.now`.

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { buildAssignmentCompletion } from '@/domain/assignments/progress';
import { toCalendarDate } from '@/domain/dates';
import { buildHistoryEvent, type IHistoryEventInput } from '@/domain/history';
import { deriveId } from '@/domain/ids';
import { getResourceContent } from '@/domain/resources/content';
import type { TFieldsInput, TRecord, TTableName } from '@/domain/tables';
import { questionSnapshotSchema } from '@/domain/tables/libraryTables';

type TPatientFields<TName extends TTableName> = Omit<TFieldsInput<TName>, 'patientId'>;

function sumPoints(questions: TRecord<'questions'>[]): number {
    return questions.reduce((total, { points }) => total + points, 0);
}

function addHistoryEvent(
    seed: ClinicSeed,
    source: { id: string; patientId: string },
    detail: IHistoryEventInput['detail'],
): void {
    const event = { patientId: source.patientId, sourceId: source.id, detail };
    seed.applyBuilder((input, context) => [buildHistoryEvent(input, context)], event);
}

/** Completes `assignment` with the first `correctCount` questions answered correctly, and the rest incorrectly. */
export function addQuizAttempt(
    seed: ClinicSeed,
    assignment: TRecord<'assignments'>,
    correctCount: number,
): TRecord<'activityResults'> {
    const resource = seed.getRecord('resources', assignment.resourceId);
    const { questions } = getResourceContent(resource, seed.records);
    const points = sumPoints(questions.slice(0, correctCount));
    const scorePct = Math.round((100 * points) / sumPoints(questions));
    const result = seed.addRecord('activityResults', {
        assignmentId: assignment.id,
        title: resource.title,
        passMarkPct: resource.passMarkPct,
        questions: questions.map((question) => questionSnapshotSchema.parse(question)),
        answers: questions.map(({ correctIndex, options }, index) =>
            index < correctCount ? correctIndex : (correctIndex + 1) % options.length,
        ),
        points,
        scorePct,
        passed: scorePct >= (resource.passMarkPct ?? 0),
        finishedAt: seed.now.toISOString(),
    });
    seed.applyBuilder(buildAssignmentCompletion, {
        assignment: seed.getRecord('assignments', assignment.id),
        resource,
        attemptId: result.id,
        scorePct,
    });
    return result;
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
