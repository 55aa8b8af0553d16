// Which media files a clinician's records need, on a device and on the server.

import { isAssignmentActive } from '@/domain/assignments/status';
import { DEFAULT_LANGUAGE } from '@/domain/languages';
import type { TMediaFileKind } from '@/domain/media/mediaFile';
import { listMediaUrls } from '@/domain/media/mediaUrl';
import type { IRecordReader } from '@/domain/records';
import { localizeRecord } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import { findLiveResource } from '@/domain/resources/liveResource';
import type { TFields, TRecord } from '@/domain/tables';

type TResourceMedia = Pick<TRecord<'resources'>, 'id' | 'deleted' | 'mediaUrl' | 'translations'>;
type TConflictValue = Pick<TRecord<'conflicts'>, 'table' | 'recordId' | 'deleted' | 'fields'>;

export interface IMediaSource {
    mediaUrl: string;
    kind: TMediaFileKind;
}

/** Returns null unless `resource` is a video or a PDF that has a file or URL. */
export function getMediaSource(
    resource: Pick<TFields<'resources'>, 'type' | 'activityKind' | 'mediaKind' | 'mediaUrl'>,
): IMediaSource | null {
    const format = getResourceFormat(resource);
    if (resource.mediaUrl === null || (format !== 'video' && format !== 'pdf')) {
        return null;
    }
    return { mediaUrl: resource.mediaUrl, kind: format };
}

/**
 * Includes what the clinician can restore: the resources of a deleted disorder, and both sides of an unresolved
 * conflict. Otherwise a resource that is itself deleted refers to nothing.
 */
export function selectReferencedMediaUrls(resources: TResourceMedia[], conflicts: TConflictValue[]): Set<string> {
    const openConflicts = conflicts.filter(({ table, deleted }) => table === 'resources' && !deleted);
    const conflictedIds = new Set(openConflicts.map(({ recordId }) => recordId));
    const restorableResources = resources.filter(({ id, deleted }) => !deleted || conflictedIds.has(id));
    return new Set([...restorableResources, ...openConflicts.map(({ fields }) => fields)].flatMap(listMediaUrls));
}

export function listReferencedMediaUrls(records: IRecordReader): Set<string> {
    return selectReferencedMediaUrls(
        records.listRecords('resources', { includeDeleted: true }),
        records.listRecords('conflicts', { includeDeleted: true }),
    );
}

/** Lists the media of a patient's active assignments, in the patient's language, each file once. */
export function listAssignedMedia(patientId: string, records: IRecordReader): IMediaSource[] {
    const language = records.getRecord('patients', patientId)?.preferredLanguage ?? DEFAULT_LANGUAGE;
    const sourcesByUrl = new Map<string, IMediaSource>();
    for (const assignment of records.listByRoot('assignments', patientId).filter(isAssignmentActive)) {
        const resource = findLiveResource(assignment.resourceId, records);
        const source = resource && getMediaSource(localizeRecord(resource, language));
        if (source) {
            sourcesByUrl.set(source.mediaUrl, source);
        }
    }
    return [...sourcesByUrl.values()];
}
