// The short review that leads a visit: the open points of earlier visits, asked again with no score.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionSequence } from '@/components/activities/QuestionSequence';
import { RunnerLayout } from '@/components/activities/RunnerLayout';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import { Page } from '@/components/ui/layout/Page';
import { LanguageFallbackBadge } from '@/components/viewer/LanguageFallbackBadge';
import { scoreAnswers } from '@/domain/activities/scoring';
import { buildReviewAnswers } from '@/domain/teachBack/pointChanges';
import { toSaveState } from '@/hooks/activities/saveState';
import { usePatientSession } from '@/hooks/patientMode/usePatientSession';
import { useReviewPoints } from '@/hooks/patientMode/usePatientTasks';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useGoBack } from '@/hooks/ui/useGoBack';

function ReviewRunner(): ReactNode {
    const { t } = useTranslation('patientMode');
    const { visitId } = usePatientSession();
    const goBack = useGoBack('/patient-mode');
    const mutation = useRecordMutation(buildReviewAnswers);
    // Each saved answer removes its point from the query's result, so the runner keeps the list that it opened with.
    const [openPoints] = useState(useReviewPoints());
    const [answers, setAnswers] = useState<number[]>([]);
    const [isFinished, setIsFinished] = useState(false);
    const questions = openPoints.map(({ question }) => question);
    const save = toSaveState(mutation);

    function addAnswer(answerIndex: number): void {
        const nextAnswers = [...answers, answerIndex];
        setAnswers(nextAnswers);
        mutation.mutate({ visitId, openPoints, answers: nextAnswers });
    }

    function renderFallbackBadge(questionIndex: number): ReactNode {
        const { resource, question } = openPoints[questionIndex];
        return <LanguageFallbackBadge content={{ resource, questions: [question], steps: [], isComplete: true }} />;
    }

    if (questions.length === 0) {
        return (
            <ScrollableState>
                <EmptyState
                    icon={CircleCheck}
                    title={t('review.emptyTitle')}
                    action={{ label: t('backToList'), onPress: goBack }}
                />
            </ScrollableState>
        );
    }
    if (isFinished) {
        const isAllCorrect = scoreAnswers(questions, answers).correctCount === questions.length;
        return (
            <RunnerLayout save={save} primaryAction={save.isSaved && { label: t('backToList'), onPress: goBack }}>
                <EmptyState
                    icon={CircleCheck}
                    title={t('review.finishedTitle')}
                    message={t(isAllCorrect ? 'review.allCorrect' : 'review.someMissed')}
                />
            </RunnerLayout>
        );
    }
    return (
        <QuestionSequence
            questions={questions}
            answers={answers}
            introduction={t('review.description')}
            getSourceLanguage={(questionIndex) => openPoints[questionIndex].resource.language}
            renderNote={renderFallbackBadge}
            hasPoints={false}
            finishLabel={t('review.finish')}
            save={save}
            onAnswer={addAnswer}
            onFinish={() => setIsFinished(true)}
        />
    );
}

export function ReviewScreen(): ReactNode {
    const { t } = useTranslation('patientMode');
    return (
        <Page title={t('review.title')} backHref="/patient-mode" layout="fill" isCompact>
            <ReviewRunner />
        </Page>
    );
}
