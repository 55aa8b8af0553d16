// The reading grade of an English article as it is typed, with the sentences that are too long.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { AppText } from '@/components/ui/AppText';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { measureReadingGrade, TARGET_READING_GRADE } from '@/domain/articles/readingGrade';
import { MAX_ARTICLE_LENGTH } from '@/domain/limits';
import { useFormatters } from '@/hooks/ui/useFormatters';

const MEASURE_DEBOUNCE_MS = 250;
const INITIAL_SENTENCE_COUNT = 3;

export function ReadingGradePanel({ markdown }: { markdown: string }): ReactNode {
    const { t } = useTranslation('resources');
    const { formatNumber } = useFormatters();
    const [debouncedMarkdown] = useDebounce(markdown, MEASURE_DEBOUNCE_MS);
    const result = useMemo(
        () => measureReadingGrade(debouncedMarkdown.slice(0, MAX_ARTICLE_LENGTH)),
        [debouncedMarkdown],
    );
    if (result === null) {
        return null;
    }
    const grade = Math.round(result.grade * 10) / 10;
    const isOnTarget = grade <= TARGET_READING_GRADE;
    return (
        <Card>
            <View className="flex-row items-center gap-3">
                <IconTile icon={isOnTarget ? CircleCheck : TriangleAlert} tone={isOnTarget ? 'success' : 'warning'} />
                <View className="flex-1">
                    <AppText variant="strong">{t('readingGrade.title', { grade: formatNumber(grade) })}</AppText>
                    <AppText variant="small" tone="muted">
                        {t(isOnTarget ? 'readingGrade.onTarget' : 'readingGrade.tooHigh', {
                            target: TARGET_READING_GRADE,
                        })}
                    </AppText>
                </View>
            </View>
            <CappedList
                items={result.longSentences}
                initialCount={INITIAL_SENTENCE_COUNT}
                renderItem={({ text, words }, index) => (
                    <View key={index} className="gap-0.5 border-t border-separator pt-3">
                        <AppText variant="label" tone="warning">
                            {t('readingGrade.longSentence', { wordCount: words.length })}
                        </AppText>
                        <AppText variant="small" numberOfLines={6}>
                            {text}
                        </AppText>
                    </View>
                )}
            />
        </Card>
    );
}
