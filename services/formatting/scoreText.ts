// Words a score and its change, for the screens and for the printed report.

import type { TFunction } from 'i18next';

import type { IScale } from '@/domain/assessments/scale';
import type { ITrendComparison } from '@/domain/assessments/trends';
import { countSkippedItems, getScoreBand } from '@/domain/instruments/scoring';
import type { TLanguage } from '@/domain/languages';
import type { TFields } from '@/domain/tables';
import type { IFormatters } from '@/services/formatting/formatters';

export interface IScoreText {
    /** "12 · Moderate", "7.1 %", or why there is no score */
    describeScore: (assessment: Pick<TFields<'assessments'>, 'score' | 'answers'>, scale: IScale) => string;
    /** "Improved since the first score (18)" */
    describeComparison: (comparison: ITrendComparison, scale: IScale) => string;
}

export function createScoreText(
    t: TFunction<'assessments'>,
    language: TLanguage,
    { formatNumber }: IFormatters,
): IScoreText {
    return {
        describeScore: ({ score, answers }, { instrument, unit }): string => {
            const skippedCount = countSkippedItems(answers ?? []);
            if (score === null) {
                return skippedCount > 0 ? t('score.tooManySkipped', { count: skippedCount }) : t('score.none');
            }
            const parts = [
                `${formatNumber(score)} ${unit}`.trim(),
                instrument && getScoreBand(instrument, score).label[language],
                skippedCount > 0 && t('score.prorated', { count: skippedCount }),
            ];
            return parts.filter(Boolean).join(' · ');
        },
        describeComparison: ({ since, change, earlierScore }, { instrument }): string => {
            const changeKey = change === 'unchanged' && instrument ? 'notReliable' : change;
            return t(`comparison.${since}`, { change: t(`changes.${changeKey}`), score: formatNumber(earlierScore) });
        },
    };
}
