// Holds the current attempt at an exercise and saves it after each change. With no target, it saves nothing.

import { useState } from 'react';

import type { IAssignmentTarget } from '@/domain/activities/completion';
import {
    buildExerciseSave,
    createExerciseAttempt,
    resumeExerciseAttempt,
    toggleStep,
    type IExerciseAttempt,
} from '@/domain/activities/exerciseAttempt';
import type { IResourceContent } from '@/domain/resources/content';
import { toSaveState, type ISaveState } from '@/hooks/activities/saveState';
import { useInitialProgress } from '@/hooks/activities/useInitialProgress';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';

interface IExerciseAttemptState {
    attempt: IExerciseAttempt;
    save: ISaveState;
    toggleChecked: (stepId: string) => void;
    restartExercise: () => void;
}

export function useExerciseAttempt(content: IResourceContent, target: IAssignmentTarget | null): IExerciseAttemptState {
    const { createId } = useServices();
    const { store } = useClinicianServices();
    const language = useLanguage();
    const progress = useInitialProgress(target);
    const mutation = useRecordMutation(buildExerciseSave);
    const [attempt, setAttempt] = useState(() =>
        resumeExerciseAttempt(createExerciseAttempt(content, createId()), progress, store),
    );

    function saveAttempt(nextAttempt: IExerciseAttempt): void {
        setAttempt(nextAttempt);
        if (target) {
            mutation.mutate({ ...target, attempt: nextAttempt, language });
        }
    }

    return {
        attempt,
        save: toSaveState(mutation),
        toggleChecked: (stepId) => saveAttempt(toggleStep(attempt, stepId)),
        restartExercise: () => saveAttempt(createExerciseAttempt(content, createId())),
    };
}
