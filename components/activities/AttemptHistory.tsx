// Every attempt at an assignment, newest first, under a chart of their scores.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptCard } from '@/components/activities/AttemptCard';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { TrendChart } from '@/components/ui/charts/TrendChart';
import { isValidResult, listResults, selectBestResult, type TResult } from '@/domain/activities/results';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';

function ScoreChart({ results }: { results: TResult[] }): ReactNode {
    const { t } = useTranslation('activities');
    const { formatPercent } = useFormatters();
    const { passMarkPct } = results[results.length - 1];
    const target =
        passMarkPct === null
            ? undefined
            : { value: passMarkPct, label: t('result.passMark', { score: formatPercent(passMarkPct) }) };
    return (
        <Card>
            <TrendChart
                label={t('attempts.chart')}
                points={results.map((result) => ({ date: result.finishedAt, value: result.scorePct }))}
                min={0}
                max={100}
                target={target}
                formatValue={formatPercent}
            />
        </Card>
    );
}

export function AttemptHistory({ assignmentId }: { assignmentId: string }): ReactNode {
    const results = useRecordQuery(['results', assignmentId], (records) => listResults(assignmentId, records), {
        tables: ['assignments', 'activityResults'],
    });
    if (results.length === 0) {
        return null;
    }
    // An exercise has no answers and always scores 100%, so its attempts are not compared.
    const comparedResults = results.filter((result) => isValidResult(result) && result.answers.length > 0);
    const hasComparison = comparedResults.length > 1;
    const bestResult = hasComparison ? selectBestResult(comparedResults) : undefined;
    const attempts = results.map((result, index) => ({ result, attemptNumber: index + 1 })).reverse();
    return (
        <View className="gap-3">
            {hasComparison && <ScoreChart results={comparedResults} />}
            <CappedList
                items={attempts}
                renderItem={({ result, attemptNumber }) => (
                    <AttemptCard
                        key={result.id}
                        result={result}
                        attemptNumber={attemptNumber}
                        isBest={result === bestResult}
                        isInitiallyExpanded={attemptNumber === results.length}
                    />
                )}
            />
        </View>
    );
}
