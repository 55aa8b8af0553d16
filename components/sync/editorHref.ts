// The page on which the record of a refused edit can be corrected.

import type { Href } from 'expo-router';

import type { IRecordReader } from '@/domain/records';
import type { IQueuedEdit } from '@/services/records/types';

/** Returns null when no page edits the record. */
export function getEditorHref({ table, id, rootId }: IQueuedEdit, records: IRecordReader): Href | null {
    switch (table) {
        case 'conflicts':
        case 'patientErasures':
            return null;
        case 'clinicSettings':
            return '/settings';
        case 'measures':
            return '/measures';
        case 'programmes':
            return '/programmes';
        case 'disorders':
            return `/disorders/${id}/edit`;
        case 'resources':
            return `/resources/${id}/edit`;
        case 'questions':
        case 'exerciseSteps': {
            const item = records.getRecord(table, id);
            return item ? `/resources/${item.resourceId}/edit` : null;
        }
        default:
            return `/patients/${rootId}`;
    }
}
