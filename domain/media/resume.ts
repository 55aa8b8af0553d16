// Where a video or document reopens. Saved progress applies only to the content that it was made on.

import { deriveId } from '@/domain/ids';
import { isVideoComplete } from '@/domain/media/watchedRanges';
import { getResourceFormat } from '@/domain/resources/format';
import type { TFields } from '@/domain/tables';
import type { TProgressState } from '@/domain/tables/educationTables';

/** A position this close to the start or the end of a video counts as being there. */
const BOUNDARY_TOLERANCE_SEC = 0.5;

export type TViewedResource = Pick<
    TFields<'resources'>,
    'type' | 'activityKind' | 'mediaKind' | 'mediaUrl' | 'articleMarkdown'
>;

/** Changes when the file, the video URL or the article's text does. Pass the localized resource. */
export function getMediaContentKey(resource: TViewedResource): string {
    const isArticle = getResourceFormat(resource) === 'article';
    return deriveId('mediaContent', isArticle ? resource.articleMarkdown : resource.mediaUrl);
}

export function getResumableProgress(saved: TProgressState, contentKey: string): TProgressState {
    return saved.contentKey === contentKey ? saved : { contentKey };
}

export function isAtVideoEnd(positionSec: number, durationSec: number): boolean {
    return durationSec > 0 && positionSec >= durationSec - BOUNDARY_TOLERANCE_SEC;
}

/** A video left at its end continues from the first part that was skipped, or from the start once it is complete. */
export function getResumePositionSec({ positionSec = 0, durationSec = 0, watchedRanges = [] }: TProgressState): number {
    if (!isAtVideoEnd(positionSec, durationSec)) {
        return positionSec;
    }
    const [firstStart, firstEnd] = watchedRanges[0] ?? [0, 0];
    return isVideoComplete(watchedRanges, durationSec) || firstStart > BOUNDARY_TOLERANCE_SEC ? 0 : firstEnd;
}
