// Runs a quiz from its first unanswered question to its result, as often as the patient retries it.

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionSequence } from '@/components/activities/QuestionSequence';
import { QuizResult } from '@/components/activities/QuizResult';
import type { IRunnerProps } from '@/components/activities/runner.types';
import { RunnerLayout } from '@/components/activities/RunnerLayout';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { useBestResult } from '@/hooks/activities/useBestResult';
import { useQuizAttempt } from '@/hooks/activities/useQuizAttempt';
import { useLanguage } from '@/hooks/ui/useLanguage';

export function QuizRunner({ content, target, isCalmMode, onClose }: IRunnerProps): ReactNode {
    const { t } = useTranslation(['activities', 'common']);
    const language = useLanguage();
    const { resource } = content;
    const sourceLanguage = resource.language;
    const { attempt, save, addAnswer, restartQuiz } = useQuizAttempt(content, target);
    const bestResult = useBestResult(target?.assignmentId);
    const [finishedAttemptId, setFinishedAttemptId] = useState<string | null>(null);

    if (finishedAttemptId === attempt.id) {
        return (
            <RunnerLayout
                save={save}
                primaryAction={save.isSaved && { label: t('common:actions.done'), onPress: onClose }}
                secondaryAction={save.isSaved && { label: t('result.retry'), icon: RotateCcw, onPress: restartQuiz }}
            >
                <QuizResult
                    attempt={attempt}
                    sourceLanguage={sourceLanguage}
                    bestScorePct={bestResult?.scorePct}
                    isCalmMode={isCalmMode}
                />
            </RunnerLayout>
        );
    }
    return (
        <QuestionSequence
            questions={attempt.questions}
            answers={attempt.answers}
            introduction={localizeRecord(resource, language).description}
            introductionLanguage={getTextLanguage(resource, 'description', { language, sourceLanguage })}
            getSourceLanguage={() => sourceLanguage}
            hasPoints={!isCalmMode}
            finishLabel={t('quiz.seeScore')}
            save={save}
            onAnswer={addAnswer}
            onFinish={() => setFinishedAttemptId(attempt.id)}
        />
    );
}
