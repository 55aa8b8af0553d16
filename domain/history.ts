// Builds and lists the events of a patient's History timeline.

import { deriveId } from '@/domain/ids';
import {
    buildCreateIfAbsent,
    buildUpdate,
    type IChange,
    type IChangeContext,
    type IRecordReader,
} from '@/domain/records';
import { compareDescending } from '@/domain/sorting';
import type { TFields, TRecord } from '@/domain/tables';

type THistoryFields = TFields<'historyEvents'>;

/** `label` starts the stored `summary`, which API clients and exports read. */
const HISTORY_ACTIONS = {
    disorder_assigned: { kind: 'disorder_assigned', label: 'Disorder assigned' },
    quiz_completed: { kind: 'activity_completed', label: 'Completed quiz' },
    exercise_completed: { kind: 'activity_completed', label: 'Completed exercise' },
    questionnaire_completed: { kind: 'activity_completed', label: 'Completed questionnaire' },
    video_completed: { kind: 'activity_completed', label: 'Completed video' },
    document_completed: { kind: 'activity_completed', label: 'Completed document' },
    plan_updated: { kind: 'plan_updated', label: 'Treatment plan updated' },
    appointment_scheduled: { kind: 'appointment', label: 'Appointment scheduled' },
    appointment_moved: { kind: 'appointment', label: 'Appointment moved' },
    appointment_done: { kind: 'appointment', label: 'Appointment done' },
    appointment_missed: { kind: 'appointment', label: 'Appointment missed' },
    appointment_cancelled: { kind: 'appointment', label: 'Appointment cancelled' },
    assessment_recorded: { kind: 'assessment', label: 'Assessment recorded' },
} satisfies Record<string, { kind: THistoryFields['kind']; label: string }>;

export type THistoryAction = keyof typeof HISTORY_ACTIONS;

interface IHistoryEventInput {
    patientId: string;
    sourceId: string;
    detail: NonNullable<THistoryFields['detail']> & { action: THistoryAction };
    /** The action happens once for `sourceId`, so two devices that both report it create one event. */
    isUnique?: boolean;
}

function formatSummary({ action, title, scorePct, score }: IHistoryEventInput['detail']): string {
    const { label } = HISTORY_ACTIONS[action];
    const subject = title ? `${label}: ${title}` : label;
    if (scorePct !== undefined) {
        return `${subject} (${scorePct}%)`;
    }
    return score === undefined ? subject : `${subject} (${score})`;
}

export function isHistoryAction(action: string): action is THistoryAction {
    return Object.hasOwn(HISTORY_ACTIONS, action);
}

export function buildHistoryEvent(input: IHistoryEventInput, { now, createId }: IChangeContext): IChange {
    const { patientId, sourceId, detail, isUnique } = input;
    const id = isUnique ? deriveId('historyEvents', sourceId, detail.action) : createId();
    return buildCreateIfAbsent('historyEvents', id, {
        patientId,
        at: now.toISOString(),
        kind: HISTORY_ACTIONS[detail.action].kind,
        summary: formatSummary(detail),
        detail,
        sourceId,
    });
}

/** Sets `enteredInError` on every event that reports the record `sourceId`. */
export function buildHistoryCorrections(
    { patientId, sourceId, enteredInError }: { patientId: string; sourceId: string; enteredInError: boolean },
    { records }: IChangeContext,
): IChange[] {
    return records
        .listByRoot('historyEvents', patientId)
        .filter((event) => event.sourceId === sourceId)
        .map((event) => buildUpdate('historyEvents', event, { enteredInError }));
}

export function buildHistoryErrorToggle(event: TRecord<'historyEvents'>): IChange[] {
    return [buildUpdate('historyEvents', event, { enteredInError: !event.enteredInError })];
}

/** Lists a patient's events from the latest. */
export function listHistory(patientId: string, records: IRecordReader): TRecord<'historyEvents'>[] {
    return records.listByRoot('historyEvents', patientId).sort(compareDescending(({ at, id }) => `${at} ${id}`));
}
