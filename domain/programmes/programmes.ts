// The programmes in the clinician's library, and the schedule that each one describes.

import isEqual from 'fast-deep-equal';

import { addDays } from '@/domain/dates';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import { sumNumbers } from '@/domain/numbers';
import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { findLiveResource } from '@/domain/resources/liveResource';
import { compareNames } from '@/domain/sorting';
import type { TFields, TRecord } from '@/domain/tables';

/** A single item opens this many days before it is due. A repeating one opens half its interval before. */
const SINGLE_ITEM_LEAD_DAYS = 7;

export type TProgramme = TRecord<'programmes'>;

export type TProgrammeItem = TProgramme['items'][number];

interface IScheduledResource {
    resourceId: string;
    availableFrom: string;
    dueDate: string;
}

function countOccurrences({ repeatEveryDays, occurrenceCount }: TProgrammeItem): number {
    return repeatEveryDays === null ? 1 : occurrenceCount;
}

/** Leaves out items whose resource has left the library. */
export function listLiveItems(programme: TProgramme, records: IRecordReader): TProgrammeItem[] {
    return programme.items.filter(({ resourceId }) => findLiveResource(resourceId, records));
}

/** A programme is hidden while it has nothing to assign, as after its disorder is deleted. */
export function listProgrammes(records: IRecordReader): TProgramme[] {
    return records
        .listRecords('programmes')
        .filter((programme) => listLiveItems(programme, records).length > 0)
        .sort(compareNames);
}

export function countScheduledAssignments(items: TProgrammeItem[]): number {
    return sumNumbers(items.map(countOccurrences));
}

export function getLastDueDay(items: TProgrammeItem[]): number {
    const lastDays = items.map(
        (item) => item.dueAfterDays + (countOccurrences(item) - 1) * (item.repeatEveryDays ?? 0),
    );
    return Math.max(0, ...lastDays);
}

/** Lists every occurrence in the order of `items`. A resource that falls due twice on one date is listed once. */
export function expandSchedule(items: TProgrammeItem[], startDate: string): IScheduledResource[] {
    const occurrences = items.flatMap((item) => {
        const { resourceId, dueAfterDays, repeatEveryDays } = item;
        const leadDays = repeatEveryDays === null ? SINGLE_ITEM_LEAD_DAYS : Math.floor(repeatEveryDays / 2);
        return Array.from({ length: countOccurrences(item) }, (_value, index) => {
            const dueDay = dueAfterDays + index * (repeatEveryDays ?? 0);
            return {
                resourceId,
                availableFrom: addDays(startDate, Math.max(0, dueDay - leadDays)),
                dueDate: addDays(startDate, dueDay),
            };
        });
    });
    return [...new Map(occurrences.map((entry) => [`${entry.resourceId} ${entry.dueDate}`, entry])).values()];
}

/** `fields.items` replace only the live items of `original`. The others return if their disorder is restored. */
export function buildProgrammeSave(
    { original, fields }: { original?: TProgramme; fields: TFields<'programmes'> },
    { records, createId }: IChangeContext,
): IChange[] {
    if (!original) {
        return [buildCreate('programmes', createId(), fields)];
    }
    const editedIds = new Set(fields.items.map(({ resourceId }) => resourceId));
    const liveItems = listLiveItems(original, records);
    const hiddenItems = original.items.filter((item) => !liveItems.includes(item) && !editedIds.has(item.resourceId));
    const items = isEqual(fields.items, liveItems)
        ? original.items
        : [...fields.items, ...hiddenItems].slice(0, MAX_ITEM_COUNT);
    return [buildUpdate('programmes', original, { ...fields, items })];
}

/** Patients who are on the programme keep their assignments. */
export function buildProgrammeDeletion(programme: TProgramme): IChange[] {
    return [buildUpdate('programmes', programme, { deleted: true })];
}
