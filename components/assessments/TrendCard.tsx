// The assessments that share a title: how the score has changed, its chart, and each entry.

import Minus from 'lucide-react-native/icons/minus';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssessmentRow } from '@/components/assessments/AssessmentRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { TrendChart } from '@/components/ui/charts/TrendChart';
import type { TIcon } from '@/components/ui/Icon';
import { listComparisons, type ITrend } from '@/domain/assessments/trends';
import { getMaxScore, type TScoreChange } from '@/domain/instruments/scoring';
import type { TRecord } from '@/domain/tables';
import { useScoreText } from '@/hooks/assessments/useScoreText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import type { TTone } from '@/styles/tones';

const CHANGE_STYLES: Record<TScoreChange, { tone: TTone; icon: TIcon }> = {
    improved: { tone: 'success', icon: ThumbsUp },
    worse: { tone: 'warning', icon: TriangleAlert },
    unchanged: { tone: 'neutral', icon: Minus },
};

/** From the lowest band. Higher bands take the last tone. */
const BAND_TONES: TTone[] = ['success', 'neutral', 'warning', 'danger'];

function ScoreChart({ scale, scores }: ITrend): ReactNode {
    const { t } = useTranslation('assessments');
    const { formatNumber } = useFormatters();
    const language = useLanguage();
    const { instrument, range } = scale;
    const values = scores.map(({ score }) => score);
    const target = scale.measure?.target ?? null;
    const bands = instrument?.bands.map(({ minScore, label }, index) => ({
        from: minScore,
        to: instrument.bands[index + 1]?.minScore ?? getMaxScore(instrument),
        label: label[language],
        tone: BAND_TONES[Math.min(index, BAND_TONES.length - 1)],
    }));
    return (
        <TrendChart
            label={t('chartLabel', { name: scale.name })}
            points={scores.map(({ date, score }) => ({ date, value: score }))}
            min={range && Math.min(range.min, ...values)}
            max={range && Math.max(range.max, ...values)}
            bands={bands}
            target={
                target === null ? undefined : { value: target, label: t('target', { value: formatNumber(target) }) }
            }
        />
    );
}

export function TrendCard({
    trend,
    onOpen,
}: {
    trend: ITrend;
    onOpen: (assessment: TRecord<'assessments'>) => void;
}): ReactNode {
    const { describeComparison } = useScoreText();
    const { scale, assessments, scores } = trend;
    return (
        <Card role="group" aria-label={scale.name} className="gap-0 overflow-hidden p-0">
            <View className="gap-2 px-4 py-3">
                <AppText variant="strong" tone="accent" headingLevel={3}>
                    {scale.name}
                </AppText>
                {listComparisons(trend).map((comparison) => (
                    <Badge
                        key={comparison.since}
                        label={describeComparison(comparison, scale)}
                        {...CHANGE_STYLES[comparison.change]}
                    />
                ))}
                {scores.length > 1 && <ScoreChart {...trend} />}
            </View>
            <CappedList
                items={assessments}
                initialCount={1}
                renderItem={(assessment) => (
                    <AssessmentRow
                        key={assessment.id}
                        assessment={assessment}
                        scale={scale}
                        onOpen={() => onOpen(assessment)}
                    />
                )}
            />
        </Card>
    );
}
