// Asks a questionnaire one question at a time. It has no points or right answers, and shows the patient no score.

import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceQuestion } from '@/components/activities/ChoiceQuestion';
import type { IRunnerProps } from '@/components/activities/runner.types';
import { RunnerLayout } from '@/components/activities/RunnerLayout';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import { CrisisMessage } from '@/components/questionnaires/CrisisMessage';
import { listQuestions } from '@/components/questionnaires/questions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { findInstrument, getInstrumentText, type IInstrument } from '@/domain/instruments/instruments';
import { useQuestionnaireAttempt } from '@/hooks/assessments/useQuestionnaireAttempt';
import { useLanguage } from '@/hooks/ui/useLanguage';

function InstrumentRunner({ instrument, target, onClose }: IRunnerProps & { instrument: IInstrument }): ReactNode {
    const { t } = useTranslation(['questionnaires', 'common', 'activities']);
    const text = getInstrumentText(instrument, useLanguage());
    const questions = listQuestions(text);
    const attempt = useQuestionnaireAttempt(instrument, questions.length, target);
    const { questionIndex, hasRaisedFlag, save } = attempt;
    const credit = (
        <AppText variant="caption" tone="muted">
            {text.credit}
        </AppText>
    );

    if (questionIndex === questions.length) {
        return (
            <RunnerLayout
                save={save}
                primaryAction={{ label: t('common:actions.done'), isDisabled: !save.isSaved, onPress: onClose }}
            >
                {hasRaisedFlag && <CrisisMessage />}
                <EmptyState
                    icon={CircleCheck}
                    title={t('finished.title')}
                    message={target ? t('finished.message') : t('finished.preview')}
                />
                {credit}
            </RunnerLayout>
        );
    }

    const { prompt, options, isScored } = questions[questionIndex];
    const answer = attempt.answers[questionIndex] ?? null;
    const positionText = t('activities:quiz.position', { number: questionIndex + 1, total: questions.length });
    const nextLabel = questionIndex === questions.length - 1 ? t('finish') : t('common:actions.next');
    return (
        <RunnerLayout
            scrollKey={questionIndex}
            save={save}
            header={
                <>
                    <AppText variant="label" tone="muted">
                        {positionText}
                    </AppText>
                    <ProgressBar size="lg" label={positionText} value={questionIndex} max={questions.length} />
                </>
            }
            feedback={hasRaisedFlag && <CrisisMessage />}
            primaryAction={{ label: nextLabel, isDisabled: answer === null, onPress: attempt.goToNext }}
            secondaryAction={questionIndex > 0 && { label: t('previous'), onPress: attempt.goToPrevious }}
        >
            {isScored && <AppText tone="muted">{text.instructions}</AppText>}
            <ChoiceQuestion prompt={prompt} options={options} selectedIndex={answer} onSelect={attempt.selectAnswer} />
            {/* Stays mounted after an answer, so that the buttons below it do not move. */}
            <Button
                variant="ghost"
                label={t('skip')}
                isDisabled={answer !== null}
                className="self-center"
                onPress={attempt.goToNext}
            />
            {questionIndex === 0 && credit}
        </RunnerLayout>
    );
}

export function QuestionnaireRunner(props: IRunnerProps): ReactNode {
    const { t } = useTranslation('questionnaires');
    const instrument = findInstrument(props.content.resource.instrumentId ?? '');
    if (instrument) {
        return <InstrumentRunner instrument={instrument} {...props} />;
    }
    return (
        <ScrollableState>
            <EmptyState icon={CircleArrowUp} title={t('unknownTitle')} message={t('unknown')} />
        </ScrollableState>
    );
}
