// How much of a resource falls back to its own language when it is shown in another.

import type { TLanguage } from '@/domain/languages';
import { isFullyTranslated, type IResourceContent } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';

/** A questionnaire's items come from its instrument, which has its own languages. */
export function getLanguageFallback(content: IResourceContent, language: TLanguage): 'whole' | 'partial' | null {
    if (getResourceFormat(content.resource) === 'questionnaire' || isFullyTranslated(content, language)) {
        return null;
    }
    return content.resource.translations[language] ? 'partial' : 'whole';
}
