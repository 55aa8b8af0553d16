// Valid fields for a record of each table, so that a test states only the values that it is about.

import { randomUUID } from 'node:crypto';

import { buildCreate, type IChange } from '@/domain/records';
import type { TFieldsInput, TTableName } from '@/domain/tables';

const SAMPLE_INSTANT = '2026-03-02T09:00:00.000Z';
const SAMPLE_DATE = '2026-03-02';
const ANY_ID = '00000000-0000-4000-8000-000000000000';
const QUESTION = { prompt: 'Which option is correct?', options: ['First', 'Second'], correctIndex: 0 };

export type TTestFields<TName extends TTableName> = Partial<TFieldsInput<TName>> & { id?: string; deleted?: boolean };

/** Each table's required fields, other than the ids of its parent and references. */
export const SAMPLE_FIELDS: { [TName in TTableName]: Partial<TFieldsInput<TName>> } = {
    clinicSettings: {},
    disorders: { name: 'Generalized anxiety', category: 'Anxiety' },
    resources: { type: 'activity', activityKind: 'quiz', title: 'Anxiety basics' },
    questions: { order: 0, ...QUESTION },
    exerciseSteps: { order: 0, text: 'Breathe in slowly' },
    measures: { name: 'Sleep', minValue: 0, maxValue: 24, betterDirection: 'higher' },
    programmes: {
        name: 'Six weeks',
        items: [{ resourceId: ANY_ID, dueAfterDays: 7, repeatEveryDays: null, occurrenceCount: 1 }],
    },
    patients: { firstName: 'Rui', lastName: 'Costa', dob: '1980-05-17' },
    patientDisorders: { assignedAt: SAMPLE_INSTANT },
    enrollments: { name: 'Six weeks', startDate: SAMPLE_DATE },
    assignments: { assignedAt: SAMPLE_INSTANT },
    assignmentProgress: { state: {} },
    activityResults: { scorePct: 100, points: 1, answers: [0], finishedAt: SAMPLE_INSTANT, passed: true },
    visits: { startedAt: SAMPLE_INSTANT },
    teachBackPoints: {
        resultId: ANY_ID,
        question: { id: ANY_ID, ...QUESTION, reason: '', points: 1, translations: {} },
        answerIndex: 1,
        answeredAt: SAMPLE_INSTANT,
    },
    treatmentPlans: {},
    appointments: { startsAt: SAMPLE_INSTANT, durationMin: 30 },
    assessments: { date: SAMPLE_DATE, title: 'Mood' },
    riskFlags: { instrumentId: 'phq-9', itemIndex: 8, answerIndex: 1, raisedAt: SAMPLE_INSTANT, attemptId: ANY_ID },
    riskFlagActions: { note: 'Spoke with the patient', recordedAt: SAMPLE_INSTANT },
    historyEvents: { at: SAMPLE_INSTANT, kind: 'plan_updated', summary: 'Treatment plan updated' },
    conflicts: { table: 'patients', recordId: ANY_ID, fields: {}, editedAt: SAMPLE_INSTANT },
    patientErasures: {},
};

/** Builds the change that creates a record. `fields` must name its parent and its required references. */
export function buildTestCreate<TName extends TTableName>(table: TName, fields: TTestFields<TName> = {}): IChange {
    const { id = randomUUID(), ...otherFields } = fields;
    return buildCreate(table, id, { ...SAMPLE_FIELDS[table], ...otherFields } as TFieldsInput<TName>);
}
