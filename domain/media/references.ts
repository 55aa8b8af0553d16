// Which media files a clinician's records need on a device.

import { isAssignmentActive } from '@/domain/assignments/status';
import { DEFAULT_LANGUAGE } from '@/domain/languages';
import type { TMediaFileKind } from '@/domain/media/mediaFile';
import { listMediaUrls } from '@/domain/media/mediaUrl';
import type { IRecordReader } from '@/domain/records';
import { localizeRecord } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import type { TFields } from '@/domain/tables';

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

/** Includes deleted resources and unsettled conflicts, since the clinician can restore either. */
export function listReferencedMediaUrls(records: IRecordReader): Set<string> {
    const resources = records.listRecords('resources', { includeDeleted: true });
    const conflictValues = records
        .listRecords('conflicts', { includeDeleted: true })
        .filter((conflict) => conflict.table === 'resources' && !conflict.deleted)
        .map((conflict) => conflict.fields);
    return new Set([...resources, ...conflictValues].flatMap(listMediaUrls));
}

/** Lists the media of a patient's active assignments, in the patient's language, each file once. */
export function listAssignedMedia(patientId: string, records: IRecordReader): IMediaSource[] {
    const language = records.getRecord('patients', patientId)?.preferredLanguage ?? DEFAULT_LANGUAGE;
    const sourcesByUrl = new Map<string, IMediaSource>();
    for (const assignment of records.listByRoot('assignments', patientId).filter(isAssignmentActive)) {
        const resource = records.getRecord('resources', assignment.resourceId);
        const source = resource && !resource.deleted ? getMediaSource(localizeRecord(resource, language)) : null;
        if (source) {
            sourcesByUrl.set(source.mediaUrl, source);
        }
    }
    return [...sourcesByUrl.values()];
}
