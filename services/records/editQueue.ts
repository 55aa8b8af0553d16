// The edits that the server has not accepted yet, in the order of sending.
// They are stored in segments, under `queue/<save number>/<segment index>`.

import { RecordMap } from '@/domain/sync/recordMap';
import type { IRecordKey } from '@/domain/sync/tableGraph';
import type { EncryptedValues } from '@/services/records/encryptedValues';
import { QUEUE_PREFIX } from '@/services/records/storageFormat';
import type { IQueuedEdit } from '@/services/records/types';

/** Bounds what is rewritten when one edit leaves the queue. */
const MAX_SEGMENT_EDIT_COUNT = 250;

interface ISegment {
    key: string;
    edits: IQueuedEdit[];
}

/** Edits by their id. */
type TEditGroup = Map<string, IQueuedEdit>;

interface IEditGroups<TKey> {
    get(key: TKey): TEditGroup | undefined;
    set(key: TKey, group: TEditGroup): void;
    delete(key: TKey): void;
}

/** Maps an edit's id to its new value, or to null to remove it. */
export type TEditReplacements = Map<string, IQueuedEdit | null>;

function parseKey(key: string): { saveNumber: number; segmentIndex: number } {
    const [saveNumber, segmentIndex] = key.slice(QUEUE_PREFIX.length).split('/').map(Number);
    return { saveNumber, segmentIndex };
}

function compareSegments(firstSegment: ISegment, secondSegment: ISegment): number {
    const first = parseKey(firstSegment.key);
    const second = parseKey(secondSegment.key);
    return first.saveNumber - second.saveNumber || first.segmentIndex - second.segmentIndex;
}

/** While this key exists, the segments of its save do not count. */
function getUncommittedKey(saveNumber: number): string {
    return `${QUEUE_PREFIX}${saveNumber}/uncommitted`;
}

function setGroupMember<TKey>(
    groups: IEditGroups<TKey>,
    groupKey: TKey,
    editId: string,
    edit: IQueuedEdit | null,
): void {
    const group = groups.get(groupKey) ?? new Map<string, IQueuedEdit>();
    if (edit) {
        groups.set(groupKey, group.set(editId, edit));
    } else if (group.delete(editId) && group.size === 0) {
        groups.delete(groupKey);
    }
}

export class EditQueue {
    private segments: ISegment[] = [];
    private orderedEdits: IQueuedEdit[] | null = null;
    private readonly editsByRecord = new RecordMap<TEditGroup>();
    private readonly editsByRoot = new Map<string, TEditGroup>();
    private unreadableKeys: string[] = [];
    private firstSaveNumber = 0;
    private lastSaveNumber = 0;

    constructor(private readonly values: EncryptedValues) {}

    async load(): Promise<void> {
        const [keys, { entries, unreadableKeys }] = await Promise.all([
            this.values.listKeys(QUEUE_PREFIX),
            this.values.readByPrefix<IQueuedEdit[]>(QUEUE_PREFIX),
        ]);
        const valueKeys = new Set([...entries.map(([key]) => key), ...unreadableKeys]);
        const isCommitted = (key: string): boolean => !valueKeys.has(getUncommittedKey(parseKey(key).saveNumber));

        for (const key of keys) {
            const { saveNumber } = parseKey(key);
            this.firstSaveNumber = Math.min(this.firstSaveNumber, saveNumber);
            this.lastSaveNumber = Math.max(this.lastSaveNumber, saveNumber);
            // A key without a value has only the parts of an interrupted write.
            if (!valueKeys.has(key)) {
                await this.values.removeMany([key]).catch(() => undefined);
            } else if (key === getUncommittedKey(saveNumber)) {
                await this.rollBackSave(saveNumber);
            }
        }
        this.unreadableKeys = unreadableKeys.filter(isCommitted);
        this.segments = entries.filter(([key]) => isCommitted(key)).map(([key, edits]) => ({ key, edits }));
        this.segments.sort(compareSegments);
        this.rebuildGroups();
    }

    /** The array keeps its identity until the queue changes. */
    listEdits(): readonly IQueuedEdit[] {
        this.orderedEdits ??= ([] as IQueuedEdit[]).concat(...this.segments.map(({ edits }) => edits));
        return this.orderedEdits;
    }

    listByRecord(key: IRecordKey): IQueuedEdit[] {
        return [...(this.editsByRecord.get(key)?.values() ?? [])];
    }

    listByRoot(rootId: string): IQueuedEdit[] {
        return [...(this.editsByRoot.get(rootId)?.values() ?? [])];
    }

    hasUnreadableEdits(): boolean {
        return this.unreadableKeys.length > 0;
    }

    async discardUnreadableEdits(): Promise<void> {
        await this.values.removeMany(this.unreadableKeys);
        this.unreadableKeys = [];
    }

    async append(edits: IQueuedEdit[]): Promise<void> {
        this.lastSaveNumber += 1;
        this.segments.push(...(await this.writeSave(this.lastSaveNumber, edits)));
        this.orderedEdits = null;
        edits.forEach((edit) => this.setGroups(edit, edit));
    }

    async prepend(edits: IQueuedEdit[]): Promise<void> {
        this.firstSaveNumber -= 1;
        this.segments.unshift(...(await this.writeSave(this.firstSaveNumber, edits)));
        this.rebuildGroups();
    }

    async replace(replacements: TEditReplacements): Promise<void> {
        const updates = this.segments
            .filter(({ edits }) => edits.some(({ editId }) => replacements.has(editId)))
            .map((segment) => ({
                segment,
                edits: segment.edits.flatMap((edit) =>
                    replacements.has(edit.editId) ? (replacements.get(edit.editId) ?? []) : edit,
                ),
            }));
        await this.values.writeMany(
            updates.filter(({ edits }) => edits.length > 0).map(({ segment, edits }) => [segment.key, edits]),
        );
        await this.values.removeMany(
            updates.filter(({ edits }) => edits.length === 0).map(({ segment }) => segment.key),
        );

        for (const { segment, edits } of updates) {
            segment.edits
                .filter(({ editId }) => replacements.has(editId))
                .forEach((edit) => this.setGroups(edit, replacements.get(edit.editId) ?? null));
            segment.edits = edits;
        }
        if (updates.length > 0) {
            this.segments = this.segments.filter(({ edits }) => edits.length > 0);
            this.orderedEdits = null;
        }
    }

    /** Stores all of `edits` or none, even if the app is killed in between. */
    private async writeSave(saveNumber: number, edits: IQueuedEdit[]): Promise<ISegment[]> {
        const segments = Array.from({ length: Math.ceil(edits.length / MAX_SEGMENT_EDIT_COUNT) }, (_, index) => ({
            key: `${QUEUE_PREFIX}${saveNumber}/${index}`,
            edits: edits.slice(index * MAX_SEGMENT_EDIT_COUNT, (index + 1) * MAX_SEGMENT_EDIT_COUNT),
        }));
        const markerKeys = segments.length > 1 ? [getUncommittedKey(saveNumber)] : [];
        try {
            await this.values.writeMany(markerKeys.map((key) => [key, []]));
            await this.values.writeMany(segments.map((segment) => [segment.key, segment.edits]));
            await this.values.removeMany(markerKeys);
        } catch (error) {
            await this.rollBackSave(saveNumber);
            throw error;
        }
        return segments;
    }

    private async rollBackSave(saveNumber: number): Promise<void> {
        const markerKey = getUncommittedKey(saveNumber);
        try {
            const keys = await this.values.listKeys(`${QUEUE_PREFIX}${saveNumber}/`);
            await this.values.removeMany(keys.filter((key) => key !== markerKey));
            await this.values.removeMany([markerKey]);
        } catch {
            // The marker still excludes the segments, and the next `load` removes them.
        }
    }

    private rebuildGroups(): void {
        this.orderedEdits = null;
        this.editsByRecord.clear();
        this.editsByRoot.clear();
        this.listEdits().forEach((edit) => this.setGroups(edit, edit));
    }

    private setGroups(edit: IQueuedEdit, replacement: IQueuedEdit | null): void {
        setGroupMember(this.editsByRecord, edit, edit.editId, replacement);
        setGroupMember(this.editsByRoot, edit.rootId, edit.editId, replacement);
    }
}
