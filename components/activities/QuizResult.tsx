// The end of a quiz: the badge, the score, whether it passed, and the correct answers to what was missed.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Medal } from '@/components/activities/Medal';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import type { IQuizAttempt } from '@/domain/activities/quizAttempt';
import { getBadge, isPassingScore, scoreAnswers } from '@/domain/activities/scoring';
import type { TLanguage } from '@/domain/languages';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface IQuizResultProps {
    attempt: IQuizAttempt;
    sourceLanguage: TLanguage;
    /** The best score of the assignment. Undefined in a preview. */
    bestScorePct: number | undefined;
    isCalmMode: boolean;
}

function Statistic({ label, value }: { label: string; value: string | number }): ReactNode {
    return (
        <View accessible className="grow items-center">
            <AppText variant="heading">{value}</AppText>
            <AppText variant="small" tone="muted">
                {label}
            </AppText>
        </View>
    );
}

export function QuizResult({ attempt, sourceLanguage, bestScorePct = 0, isCalmMode }: IQuizResultProps): ReactNode {
    const { t } = useTranslation('activities');
    const { formatPercent } = useFormatters();
    const language = useLanguage();
    const isNarrow = useLayoutSize() === 'narrow';
    const { questions, answers, passMarkPct } = attempt;
    const { scorePct, points, possiblePoints, correctCount, bestStreak } = scoreAnswers(questions, answers);
    const badge = getBadge(scorePct);
    const isPassed = isPassingScore(scorePct, passMarkPct);
    const passLabel = t(isPassed ? 'result.passed' : 'result.notPassed');
    const missedQuestions = questions
        .filter((question, index) => answers[index] !== question.correctIndex)
        .map((question) => ({
            ...localizeRecord(question, language),
            textLanguage: getTextLanguage(question, 'prompt', { language, sourceLanguage }),
        }));
    useAnnouncement(`${t(`result.badges.${badge}`)}. ${formatPercent(scorePct)}. ${passLabel}`);

    return (
        <>
            <View className="items-center gap-1">
                <Medal badge={badge} size={isNarrow ? 144 : 200} isAnimated={!isCalmMode} />
                <AppText variant="display" headingLevel={2} className="text-center">
                    {t(`result.badges.${badge}`)}
                </AppText>
                <AppText variant="large" tone="muted" className="text-center">
                    {t(`result.messages.${badge}`)}
                </AppText>
            </View>
            <Card role="status" className="gap-4">
                <View className="flex-row flex-wrap items-center justify-center gap-x-4">
                    <AppText variant="display" className="text-5xl leading-tight">
                        {formatPercent(scorePct)}
                    </AppText>
                    <View className="max-w-full items-center">
                        <AppText variant="heading" tone={isPassed ? 'success' : 'warning'}>
                            {passLabel}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {t('result.passMark', { score: formatPercent(passMarkPct) })}
                        </AppText>
                    </View>
                </View>
                <View className="flex-row flex-wrap gap-3 border-t border-separator pt-4">
                    <Statistic
                        label={t('result.correctCount')}
                        value={t('result.fraction', { value: correctCount, total: questions.length })}
                    />
                    {!isCalmMode && (
                        <Statistic
                            label={t('result.points')}
                            value={t('result.fraction', { value: points, total: possiblePoints })}
                        />
                    )}
                    {!isCalmMode && <Statistic label={t('result.bestStreak')} value={bestStreak} />}
                </View>
                {bestScorePct > scorePct && (
                    <AppText tone="muted" className="text-center">
                        {t('result.bestCounts', { score: formatPercent(bestScorePct) })}
                    </AppText>
                )}
            </Card>
            {missedQuestions.length > 0 && (
                <Section title={t('result.toRemember')}>
                    <ListCard>
                        {missedQuestions.map(({ id, prompt, options, correctIndex, textLanguage }) => (
                            <View key={id} className="gap-1.5 p-4">
                                <AppText language={textLanguage}>{prompt}</AppText>
                                <View className="flex-row gap-2">
                                    <Icon icon={CircleCheck} color="success" size={22} />
                                    <AppText variant="strong" language={textLanguage} className="flex-1">
                                        {options[correctIndex]}
                                    </AppText>
                                </View>
                            </View>
                        ))}
                    </ListCard>
                </Section>
            )}
        </>
    );
}
