// Saves a draft as its differences from the records that the editor was opened with, so that whatever another device
// has changed, added or removed since then is kept.

import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { IResourceContent } from '@/domain/resources/content';
import {
    toQuestionItems,
    toResourceFields,
    toStepItems,
    type IDraftItem,
    type TItemTable,
} from '@/domain/resources/draft/draftFields';
import type { IResourceDraft } from '@/domain/resources/draft/resourceDraft';
import { FORMAT_FIELDS } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';

export interface IResourceSaveInput {
    disorderId: string;
    /** Null for a new resource. */
    original: IResourceContent | null;
    /** Must have passed `resourceDraftSchema`. */
    draft: IResourceDraft;
}

interface IItemList {
    table: TItemTable;
    originals: TRecord<TItemTable>[];
    items: IDraftItem<'questions'>[] | IDraftItem<'exerciseSteps'>[];
}

function getItemList({ draft, original }: IResourceSaveInput): IItemList | null {
    switch (draft.format) {
        case 'quiz':
            return { table: 'questions', originals: original?.questions ?? [], items: toQuestionItems(draft) };
        case 'exercise':
            return { table: 'exerciseSteps', originals: original?.steps ?? [], items: toStepItems(draft) };
        default:
            return null;
    }
}

function buildItemChanges(
    { table, originals, items }: IItemList,
    resourceId: string,
    createId: () => string,
): IChange[] {
    const changes: IChange[] = [];
    let order = -1;
    for (const { recordId, fields } of items) {
        const original = originals.find(({ id }) => id === recordId);
        // An item keeps its `order` wherever that still sorts correctly, so a removal rewrites no other item.
        order = Math.max(original?.order ?? 0, order + 1);
        const itemFields = { ...fields, resourceId, order };
        changes.push(original ? buildUpdate(table, original, itemFields) : buildCreate(table, createId(), itemFields));
    }
    const removedItems = originals.filter(({ id }) => !items.some(({ recordId }) => recordId === id));
    return [...changes, ...removedItems.map((item) => buildUpdate(table, item, { deleted: true }))];
}

/** The first change is the resource's. */
export function buildResourceSave(input: IResourceSaveInput, { records, createId }: IChangeContext): IChange[] {
    const { disorderId, original, draft } = input;
    const resourceId = original?.resource.id ?? createId();
    const itemList = getItemList(input);
    const itemChanges = itemList ? buildItemChanges(itemList, resourceId, createId) : [];
    const addedIds = itemChanges.filter((change) => change.original === null).map(({ id }) => id);
    const removedIds = itemChanges.filter((change) => change.fields.deleted === true).map(({ id }) => id);

    const fields = toResourceFields(draft);
    if (addedIds.length > 0 || removedIds.length > 0) {
        // The current record also lists the items that have not synced yet, or that synced while the editor was open.
        const currentIds = records.getRecord('resources', resourceId)?.itemIds ?? [];
        fields.itemIds = [...currentIds.filter((id) => !removedIds.includes(id)), ...addedIds];
    }
    const resourceChange = original
        ? buildUpdate('resources', original.resource, fields)
        : buildCreate('resources', resourceId, { ...fields, ...FORMAT_FIELDS[draft.format], disorderId });
    return [resourceChange, ...itemChanges];
}
