// What the simulated people save. Each value holds a serial number, so that it can be traced to its save.

import { buildDisorderAssignment, buildResourceAssignment, buildWithdrawals } from '@/domain/assignments/assign';
import { buildAssignmentCompletion, buildAssignmentStart } from '@/domain/assignments/progress';
import { toCalendarDate } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import { ERASABLE_TABLES } from '@/domain/sync/tableGraph';
import { getTable, TABLE_NAMES, type TTableName } from '@/domain/tables';
import { buildTestCreate } from '@/test/support/recordBuilders';

/** The simulated proxy refuses a whole push that contains this text. */
export const REFUSED_TEXT = 'REFUSED';

interface IUseCaseContext extends IChangeContext {
    /** Picks the record. */
    choice: number;
    /** Picks what is done to it. */
    variant: number;
    serial: number;
}

type TFieldsFactory = (text: string, serial: number) => object;

/** The edits that a person can make to each table. */
const EDITS_BY_TABLE: Record<Exclude<TTableName, 'conflicts' | 'patientErasures'>, TFieldsFactory[]> = {
    clinicSettings: [(text) => ({ crisisContact: text })],
    disorders: [(text) => ({ causes: text }), (text) => ({ name: text, symptomTags: [text] })],
    resources: [(text) => ({ title: text }), (text) => ({ mediaFileName: text })],
    questions: [
        (text) => ({ prompt: text }),
        (text) => ({ options: [text, 'B'], correctIndex: 0 }),
        (text, serial) => ({ options: [text, 'B', 'C', 'D'], correctIndex: serial % 4 }),
        (_text, serial) => ({ correctIndex: serial % 2 }),
    ],
    exerciseSteps: [(text) => ({ text }), (_text, serial) => ({ order: serial })],
    measures: [(text) => ({ name: text }), (_text, serial) => ({ minValue: serial, maxValue: serial + 0.5 })],
    programmes: [(text) => ({ name: text })],
    patients: [(text) => ({ notes: text }), (text) => ({ phone: text }), (text) => ({ notes: text, allergies: text })],
    patientDisorders: [(_text, serial) => ({ status: serial % 2 ? 'active' : 'resolved' })],
    enrollments: [(text) => ({ name: text })],
    assignments: [(_text, serial) => ({ dueDate: `${1900 + (serial % 300)}-01-01` })],
    assignmentProgress: [(_text, serial) => ({ state: { positionSec: serial } })],
    activityResults: [() => ({ enteredInError: true })],
    visits: [(_text, serial) => ({ startedAt: new Date(serial).toISOString() })],
    teachBackPoints: [(_text, serial) => ({ answerIndex: serial })],
    treatmentPlans: [(text) => ({ goals: text }), (text) => ({ interventions: text })],
    appointments: [(text) => ({ purpose: text }), (_text, serial) => ({ startsAt: new Date(serial).toISOString() })],
    assessments: [(text) => ({ notes: text }), (_text, serial) => ({ score: serial / 10, answers: [serial] })],
    riskFlags: [() => ({})],
    riskFlagActions: [() => ({})],
    historyEvents: [() => ({ enteredInError: true })],
};

const EDITABLE_TABLES = TABLE_NAMES.filter((table) => table !== 'conflicts' && table !== 'patientErasures');

export function pickItem<TItem>(items: readonly TItem[], choice: number): TItem | undefined {
    return items[choice % items.length];
}

export function pickRecord<TName extends TTableName>(
    table: TName,
    { records, choice }: Pick<IUseCaseContext, 'records' | 'choice'>,
) {
    const candidates = records.listRecords(table, { includeDeleted: true });
    return pickItem(
        candidates.sort((first, second) => first.id.localeCompare(second.id)),
        choice,
    );
}

export function buildEditedFields(table: TTableName, { variant, serial }: IUseCaseContext) {
    const text = variant % 11 === 10 ? `${REFUSED_TEXT} ${serial}` : `Value ${serial}`;
    return pickItem<TFieldsFactory>(EDITS_BY_TABLE[table], variant)(text, serial);
}

function updateRecord(table: TTableName, context: IUseCaseContext, fields = buildEditedFields(table, context)) {
    const record = pickRecord(table, context);
    return record ? [buildUpdate(table, record, fields)] : [];
}

function toggleDeleted(table: TTableName, context: IUseCaseContext) {
    return getTable(table).isAppendOnly
        ? []
        : updateRecord(table, context, { deleted: !pickRecord(table, context)?.deleted });
}

function createRecord(table: TTableName, context: IUseCaseContext) {
    const { parent, references } = getTable(table);
    const referenceIds = Object.fromEntries(
        [parent ?? [], references].flat().map((key) => [key.field, pickRecord(key.table, context)?.id]),
    );
    const refersToOtherPatient = references.some(
        (key) =>
            ERASABLE_TABLES.includes(key.table) && pickRecord(key.table, context)?.rootId !== referenceIds.patientId,
    );
    const id = table === 'treatmentPlans' ? deriveId(table, referenceIds.patientId) : context.createId();
    if (
        refersToOtherPatient ||
        Object.values(referenceIds).includes(undefined) ||
        context.records.getRecord(table, id)
    ) {
        return [];
    }
    return [buildTestCreate(table, { id, ...referenceIds, ...buildEditedFields(table, context) })];
}

function useAssignment(context: IUseCaseContext) {
    const assignment = pickRecord('assignments', context);
    const resource = assignment && context.records.getRecord('resources', assignment.resourceId);
    if (!resource || !context.records.getRecord('patients', assignment.patientId)) {
        return [];
    }
    const result = buildTestCreate('activityResults', { id: context.createId(), assignmentId: assignment.id });
    const alternatives = [
        [result, ...buildAssignmentCompletion({ assignment, resource }, context)],
        buildWithdrawals([assignment]),
        buildAssignmentStart(assignment.id, context),
    ];
    return pickItem(alternatives, context.variant);
}

function buildDisorderChanges(context: IUseCaseContext) {
    const [patient, resource] = [pickRecord('patients', context), pickRecord('resources', context)];
    if (!patient || !resource) {
        return [];
    }
    const alternatives = [
        toggleDeleted('disorders', context),
        buildDisorderAssignment({ patientId: patient.id, disorderId: resource.disorderId }, context),
        buildResourceAssignment({ patientId: patient.id, resourceId: resource.id, dueDate: null }, context),
        updateRecord('patientDisorders', context, { status: 'resolved' }),
        toggleDeleted('patients', context),
    ];
    return pickItem(alternatives, context.variant);
}

function editQuiz(context: IUseCaseContext) {
    const quiz = pickRecord('resources', context);
    if (!quiz || context.variant % 5 !== 4) {
        return updateRecord('questions', context);
    }
    const [question] = createRecord('questions', context);
    return [buildUpdate('resources', quiz, { itemIds: [...quiz.itemIds, question.id] }), question];
}

/** The server refuses today's date from a device whose clock is days fast. */
function enterBirthDate(context: IUseCaseContext) {
    const dob = context.variant % 3 === 2 ? '2001-01-01' : toCalendarDate(context.now);
    const fields = { dob, notes: `Value ${context.serial}` };
    return context.variant % 4 === 3
        ? [buildTestCreate('patients', { id: context.createId(), ...fields })]
        : updateRecord('patients', context, fields);
}

function resolveConflict(context: IUseCaseContext) {
    const conflict = pickRecord('conflicts', context);
    const table = conflict?.table as TTableName;
    const record = conflict && context.records.getRecord(table, conflict.recordId);
    const shouldPutBack = record && context.variant % 2 === 0 && !('dob' in conflict.fields);
    return [
        ...updateRecord('conflicts', context, { deleted: true }),
        ...(shouldPutBack ? [buildUpdate(table, record, conflict.fields)] : []),
    ];
}

function erasePatient(context: IUseCaseContext) {
    const patientId = pickRecord('patients', context)?.id;
    const isChosen = patientId && context.variant % 3 === 0;
    return isChosen ? [buildCreate('patientErasures', deriveId('patientErasures', patientId), { patientId })] : [];
}

function pickTable({ choice }: IUseCaseContext) {
    return pickItem(EDITABLE_TABLES, choice);
}

export const USE_CASES: Record<string, { weight: number; buildChanges(context: IUseCaseContext): IChange[] }> = {
    editPatient: { weight: 8, buildChanges: (context) => updateRecord('patients', context) },
    editAnyRecord: { weight: 6, buildChanges: (context) => updateRecord(pickTable(context), context) },
    createAnyRecord: { weight: 5, buildChanges: (context) => createRecord(pickTable(context), context) },
    deleteAnyRecord: { weight: 2, buildChanges: (context) => toggleDeleted(pickTable(context), context) },
    createPlan: { weight: 1, buildChanges: (context) => createRecord('treatmentPlans', context) },
    editQuiz: { weight: 4, buildChanges: editQuiz },
    useAssignment: { weight: 4, buildChanges: useAssignment },
    useDisorder: { weight: 4, buildChanges: buildDisorderChanges },
    enterBirthDate: { weight: 4, buildChanges: enterBirthDate },
    settleConflict: { weight: 2, buildChanges: resolveConflict },
    erasePatient: { weight: 1, buildChanges: erasePatient },
};

/** Together they give the account one record in each table, except for the plan, which devices race to create. */
export const SEED_USE_CASES = EDITABLE_TABLES.filter((table) => table !== 'treatmentPlans').map(
    (table) => (context: IUseCaseContext) => createRecord(table, context),
);
