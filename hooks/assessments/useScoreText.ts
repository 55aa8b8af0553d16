// Words scores in the current language.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { createScoreText, type IScoreText } from '@/services/formatting/scoreText';

export function useScoreText(): IScoreText {
    const { t } = useTranslation('assessments');
    return createScoreText(t, useLanguage(), useFormatters());
}
