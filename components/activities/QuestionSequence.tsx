// Asks questions one at a time, with feedback after each answer. A quiz and a review both run on it.

import Flame from 'lucide-react-native/icons/flame';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerFeedback } from '@/components/activities/AnswerFeedback';
import { ChoiceQuestion } from '@/components/activities/ChoiceQuestion';
import { RunnerLayout } from '@/components/activities/RunnerLayout';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { scoreAnswers } from '@/domain/activities/scoring';
import type { TLanguage } from '@/domain/languages';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import type { TQuestionSnapshot } from '@/domain/tables/libraryTables';
import type { ISaveState } from '@/hooks/activities/saveState';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { playSuccessHaptic } from '@/native/haptics';

interface IQuestionSequenceProps {
    questions: TQuestionSnapshot[];
    /** The sequence opens on the first unanswered question, so there must be one at mount. */
    answers: number[];
    /** Shown above the first question. */
    introduction: string;
    introductionLanguage?: TLanguage;
    /** Returns the language of the resource that a question belongs to. */
    getSourceLanguage: (questionIndex: number) => TLanguage;
    /** Renders a note above a question. */
    renderNote?: (questionIndex: number) => ReactNode;
    /** Shows points and the streak. */
    hasPoints: boolean;
    finishLabel: string;
    save: ISaveState;
    onAnswer: (answerIndex: number) => void;
    onFinish: () => void;
}

export function QuestionSequence({
    questions,
    answers,
    introduction,
    introductionLanguage,
    getSourceLanguage,
    renderNote,
    hasPoints,
    finishLabel,
    save,
    onAnswer,
    onFinish,
}: IQuestionSequenceProps): ReactNode {
    const { t } = useTranslation(['activities', 'common']);
    const language = useLanguage();
    const [questionIndex, setQuestionIndex] = useState(answers.length);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

    const question = questions[questionIndex];
    const sourceLanguage = getSourceLanguage(questionIndex);
    const { prompt, options } = localizeRecord(question, language);
    const { points, streak } = scoreAnswers(questions, answers);
    const isAnswered = questionIndex < answers.length;
    const isLastQuestion = questionIndex === questions.length - 1;

    function checkAnswer(): void {
        if (selectedIndex === null) {
            return;
        }
        onAnswer(selectedIndex);
        if (hasPoints && selectedIndex === question.correctIndex) {
            playSuccessHaptic();
        }
    }

    function showNextQuestion(): void {
        setQuestionIndex(questionIndex + 1);
        setSelectedIndex(null);
    }

    const checkAction = { label: t('quiz.check'), onPress: checkAnswer, isDisabled: selectedIndex === null };
    const continueAction = isLastQuestion
        ? { label: finishLabel, onPress: onFinish }
        : { label: t('common:actions.next'), onPress: showNextQuestion };

    const header = (
        <>
            <View className="flex-row flex-wrap items-center gap-2">
                <AppText variant="label" tone="muted" className="grow">
                    {t('quiz.position', { number: questionIndex + 1, total: questions.length })}
                </AppText>
                {hasPoints && (
                    <View className="max-w-full flex-row flex-wrap gap-2">
                        <Badge icon={Star} tone="accent" label={t('quiz.points', { count: points })} />
                        <Badge
                            icon={Flame}
                            tone={streak > 1 ? 'warning' : 'neutral'}
                            label={t('quiz.streak', { streak })}
                        />
                    </View>
                )}
            </View>
            <ProgressBar label={t('quiz.progress')} value={answers.length} max={questions.length} size="lg" />
        </>
    );

    return (
        <RunnerLayout
            header={header}
            scrollKey={questionIndex}
            save={save}
            feedback={
                isAnswered && (
                    <AnswerFeedback
                        question={question}
                        sourceLanguage={sourceLanguage}
                        answerIndex={answers[questionIndex]}
                        hasPoints={hasPoints}
                    />
                )
            }
            primaryAction={isAnswered ? continueAction : checkAction}
        >
            {questionIndex === 0 && introduction ? (
                <AppText tone="muted" language={introductionLanguage}>
                    {introduction}
                </AppText>
            ) : null}
            {renderNote?.(questionIndex)}
            <ChoiceQuestion
                prompt={prompt}
                options={options}
                language={getTextLanguage(question, 'prompt', { language, sourceLanguage })}
                selectedIndex={selectedIndex}
                correctIndex={isAnswered ? question.correctIndex : undefined}
                onSelect={setSelectedIndex}
            />
        </RunnerLayout>
    );
}
