// Holds the current attempt at a quiz and saves it after each answer. With no target, it saves nothing.

import { useState } from 'react';

import type { IAssignmentTarget } from '@/domain/activities/completion';
import {
    buildQuizSave,
    createQuizAttempt,
    resumeQuizAttempt,
    type IQuizAttempt,
} from '@/domain/activities/quizAttempt';
import type { IResourceContent } from '@/domain/resources/content';
import { toSaveState, type ISaveState } from '@/hooks/activities/saveState';
import { useInitialProgress } from '@/hooks/activities/useInitialProgress';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useServices } from '@/hooks/useServices';

interface IQuizAttemptState {
    attempt: IQuizAttempt;
    save: ISaveState;
    addAnswer: (answerIndex: number) => void;
    restartQuiz: () => void;
}

export function useQuizAttempt(content: IResourceContent, target: IAssignmentTarget | null): IQuizAttemptState {
    const { createId } = useServices();
    const language = useLanguage();
    const progress = useInitialProgress(target);
    const mutation = useRecordMutation(buildQuizSave);
    const [attempt, setAttempt] = useState(() => resumeQuizAttempt(createQuizAttempt(content, createId()), progress));

    function addAnswer(answerIndex: number): void {
        const nextAttempt = { ...attempt, answers: [...attempt.answers, answerIndex] };
        setAttempt(nextAttempt);
        if (target) {
            mutation.mutate({ ...target, attempt: nextAttempt, language });
        }
    }

    return {
        attempt,
        save: toSaveState(mutation),
        addAnswer,
        restartQuiz: () => setAttempt(createQuizAttempt(content, createId())),
    };
}
