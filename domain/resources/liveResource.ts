// Looks up a resource that is still in the library.

import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

/** Returns undefined when the resource has not synced, or when it or its disorder is deleted. */
export function findLiveResource(resourceId: string, records: IRecordReader): TRecord<'resources'> | undefined {
    const resource = records.getRecord('resources', resourceId);
    if (!resource || resource.deleted || records.getRecord('disorders', resource.disorderId)?.deleted) {
        return undefined;
    }
    return resource;
}
