// The language that the calling component renders in: the clinician's, or the patient's inside Patient mode.

import { useTranslation } from 'react-i18next';

import type { TLanguage } from '@/domain/languages';

export function useLanguage(): TLanguage {
    return useTranslation().i18n.language as TLanguage;
}
