// The six forms that a resource takes. Icons, labels, editors and viewers are all chosen by this value.

import type { TFields } from '@/domain/tables';

export type TResourceFormat = 'quiz' | 'exercise' | 'questionnaire' | 'video' | 'pdf' | 'article';

export function getResourceFormat(
    resource: Pick<TFields<'resources'>, 'type' | 'activityKind' | 'mediaKind'>,
): TResourceFormat {
    switch (resource.type) {
        case 'activity':
            return resource.activityKind ?? 'quiz';
        case 'video':
            return 'video';
        case 'document':
            return resource.mediaKind === 'pdf' ? 'pdf' : 'article';
    }
}
