// The language that the calling component renders in: the clinician's, or the patient's inside Patient mode.

import { use } from 'react';
import { I18nContext } from 'react-i18next';

import type { TLanguage } from '@/domain/languages';

export function useLanguage(): TLanguage {
    return use(I18nContext).i18n.language as TLanguage;
}
