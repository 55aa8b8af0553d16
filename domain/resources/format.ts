// The six forms that a resource takes. Icons, labels, editors and viewers are all chosen by this value.

import type { TFields } from '@/domain/tables';

export type TResourceFormat = 'quiz' | 'exercise' | 'questionnaire' | 'video' | 'pdf' | 'article';
export type TResourceType = TFields<'resources'>['type'];
export type TFormatFields = Pick<TFields<'resources'>, 'type' | 'activityKind' | 'mediaKind'>;

/** The inverse of `getResourceFormat`. */
export const FORMAT_FIELDS: Record<TResourceFormat, TFormatFields> = {
    quiz: { type: 'activity', activityKind: 'quiz', mediaKind: 'none' },
    exercise: { type: 'activity', activityKind: 'exercise', mediaKind: 'none' },
    questionnaire: { type: 'activity', activityKind: 'questionnaire', mediaKind: 'none' },
    video: { type: 'video', activityKind: null, mediaKind: 'video' },
    pdf: { type: 'document', activityKind: null, mediaKind: 'pdf' },
    article: { type: 'document', activityKind: null, mediaKind: 'none' },
};

export const RESOURCE_FORMATS = Object.keys(FORMAT_FIELDS) as TResourceFormat[];

export function getResourceFormat(resource: TFormatFields): TResourceFormat {
    switch (resource.type) {
        case 'activity':
            return resource.activityKind ?? 'quiz';
        case 'video':
            return 'video';
        case 'document':
            return resource.mediaKind === 'pdf' ? 'pdf' : 'article';
    }
}
