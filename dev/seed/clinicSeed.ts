// Builds a clinician's records with the domain's own rules, as edits to push. The demo clinic and the tests use it.

import { randomUUID } from 'node:crypto';

import type { IEdit } from '@/domain/api/sync';
import { buildDisorderAssignment, buildResourceAssignment } from '@/domain/assignments/assign';
import { buildCreate, type IChange, type TChangeBuilder } from '@/domain/records';
import type { TFieldsInput, TRecord, TTableName } from '@/domain/tables';
import { buildEdits } from '@/services/records/buildEdits';
import { overlayEdits } from '@/services/records/overlayEdits';
import { RecordIndex } from '@/services/records/recordIndex';

export type TSeedQuestion = Omit<TFieldsInput<'questions'>, 'resourceId' | 'order'>;

type TOverrides<TName extends TTableName> = Partial<TFieldsInput<TName>>;

/** The server sets each record's owner from the token. */
const UNKNOWN_OWNER_ID = '';

const DEFAULT_QUESTIONS: TSeedQuestion[] = [1, 2, 3, 4].map((number) => ({
    prompt: `Sample question ${number}`,
    options: ['Right answer', 'Wrong answer'],
    correctIndex: 0,
}));

export class ClinicSeed {
    readonly records = new RecordIndex();
    /** The time at which the next changes happen. Set it to build a history. */
    now = new Date();
    private readonly origin = { deviceId: randomUUID(), sequence: 0 };
    private readonly edits: IEdit[] = [];

    /** Runs one of the domain's use cases against the records added so far. */
    applyBuilder<TInput>(buildChanges: TChangeBuilder<TInput>, input: TInput): IChange[] {
        const context = { records: this.records, now: this.now, createId: randomUUID };
        const changes = buildChanges(input, context);
        for (const edit of buildEdits(changes, { ...context, origin: this.origin, erasedPatientIds: new Set() })) {
            const currentRecord = this.records.getRecord(edit.table, edit.id);
            this.records.setRecord(edit.table, overlayEdits(currentRecord, [edit], UNKNOWN_OWNER_ID)!);
            this.edits.push(edit);
            this.origin.sequence += 1;
        }
        return changes;
    }

    addRecord<TName extends TTableName>(
        table: TName,
        fields: TFieldsInput<TName>,
        id: string = randomUUID(),
    ): TRecord<TName> {
        this.applyBuilder(() => [buildCreate(table, id, fields)], undefined);
        return this.getRecord(table, id);
    }

    getRecord<TName extends TTableName>(table: TName, id: string): TRecord<TName> {
        const record = this.records.getRecord(table, id);
        if (!record) {
            throw new Error(`The seed has no record ${id} in ${table}`);
        }
        return record;
    }

    addPatient(fields: TOverrides<'patients'> = {}): TRecord<'patients'> {
        return this.addRecord('patients', { firstName: 'Maya', lastName: 'Okafor', dob: '1988-04-12', ...fields });
    }

    addDisorder(fields: TOverrides<'disorders'> = {}): TRecord<'disorders'> {
        return this.addRecord('disorders', { name: 'Generalized anxiety', category: 'Anxiety', ...fields });
    }

    addQuiz(
        disorder: TRecord<'disorders'>,
        { questions = DEFAULT_QUESTIONS, ...fields }: TOverrides<'resources'> & { questions?: TSeedQuestion[] } = {},
    ): TRecord<'resources'> {
        const defaults = { activityKind: 'quiz', title: 'Anxiety basics', passMarkPct: 70 } as const;
        const quiz = this.addActivity(disorder, questions.length, { ...defaults, ...fields });
        questions.forEach((question, order) => {
            this.addRecord('questions', { ...question, resourceId: quiz.id, order }, quiz.itemIds[order]);
        });
        return quiz;
    }

    addExercise(
        disorder: TRecord<'disorders'>,
        { steps = ['Breathe in', 'Breathe out'], ...fields }: TOverrides<'resources'> & { steps?: string[] } = {},
    ): TRecord<'resources'> {
        const defaults = { activityKind: 'exercise', title: 'Slow breathing' } as const;
        const exercise = this.addActivity(disorder, steps.length, { ...defaults, ...fields });
        steps.forEach((text, order) => {
            this.addRecord('exerciseSteps', { text, resourceId: exercise.id, order }, exercise.itemIds[order]);
        });
        return exercise;
    }

    addArticle(disorder: TRecord<'disorders'>, fields: TOverrides<'resources'> = {}): TRecord<'resources'> {
        const defaults = { title: 'About worry', articleMarkdown: 'Worry is common, and it can be treated.' };
        return this.addRecord('resources', { disorderId: disorder.id, type: 'document', ...defaults, ...fields });
    }

    assignDisorder(patient: TRecord<'patients'>, disorder: TRecord<'disorders'>): TRecord<'patientDisorders'> {
        const [link] = this.applyBuilder(buildDisorderAssignment, { patientId: patient.id, disorderId: disorder.id });
        return this.getRecord('patientDisorders', link.id);
    }

    assignResource(
        patient: TRecord<'patients'>,
        resource: TRecord<'resources'>,
        dueDate: string | null = null,
    ): TRecord<'assignments'> {
        const input = { patientId: patient.id, resourceId: resource.id, dueDate };
        const [assignment] = this.applyBuilder(buildResourceAssignment, input);
        return this.getRecord('assignments', assignment.id);
    }

    /** Returns an edit for each change since the previous call. */
    takeEdits(): IEdit[] {
        return this.edits.splice(0);
    }

    private addActivity(
        disorder: TRecord<'disorders'>,
        itemCount: number,
        fields: TOverrides<'resources'> & { title: string },
    ): TRecord<'resources'> {
        const itemIds = Array.from({ length: itemCount }, () => randomUUID());
        return this.addRecord('resources', { disorderId: disorder.id, type: 'activity', itemIds, ...fields });
    }
}
