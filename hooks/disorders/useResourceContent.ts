// Reads a resource that is still in the library, with its questions or steps.

import { getResourceContent, type IResourceContent } from '@/domain/resources/content';
import { findLiveResource } from '@/domain/resources/liveResource';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function useResourceContent(resourceId: string): IResourceContent | undefined {
    return useRecordQuery(
        ['resourceContent', resourceId],
        (records) => {
            const resource = findLiveResource(resourceId, records);
            return resource && getResourceContent(resource, records);
        },
        { tables: ['disorders', 'resources', 'questions', 'exerciseSteps'] },
    );
}
