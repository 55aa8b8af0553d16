// Holds a patient's answers to a questionnaire and saves each one at once. With no target, it saves nothing.

import { useState } from 'react';

import type { IAssignmentTarget } from '@/domain/activities/completion';
import { toCalendarDate } from '@/domain/dates';
import type { IInstrument } from '@/domain/instruments/instruments';
import { buildQuestionnaireProgress, getResumableAnswers } from '@/domain/instruments/questionnaireAttempt';
import { isFlaggedAnswer } from '@/domain/instruments/riskFlags';
import type { TItemAnswers } from '@/domain/instruments/scoring';
import { toSaveState, type ISaveState } from '@/hooks/activities/saveState';
import { useInitialProgress } from '@/hooks/activities/useInitialProgress';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useServices } from '@/hooks/useServices';

interface IAttemptState {
    answers: TItemAnswers;
    /** Equals the question count once the questionnaire is finished. */
    questionIndex: number;
    /** Stays true if a flagged answer is changed afterwards. */
    hasRaisedFlag: boolean;
}

interface IQuestionnaireAttempt extends IAttemptState {
    save: ISaveState;
    selectAnswer: (optionIndex: number) => void;
    /** Skips the current question if it has no answer. */
    goToNext: () => void;
    goToPrevious: () => void;
}

export function useQuestionnaireAttempt(
    instrument: IInstrument,
    questionCount: number,
    target: IAssignmentTarget | null,
): IQuestionnaireAttempt {
    const { clock, createId } = useServices();
    const progress = useInitialProgress(target);
    const mutation = useRecordMutation(buildQuestionnaireProgress);
    const hasFlaggedAnswer = (answers: TItemAnswers): boolean =>
        answers.some((answer, index) => isFlaggedAnswer(instrument, index, answer));
    // Each opening is a new attempt, so an answer that is kept at a later visit raises a new flag.
    const [attemptId] = useState(createId);
    const [state, setState] = useState((): IAttemptState => {
        const answers = getResumableAnswers(progress, toCalendarDate(clock.getNow()));
        return {
            answers,
            questionIndex: Math.min(answers.length, questionCount - 1),
            hasRaisedFlag: hasFlaggedAnswer(answers),
        };
    });

    function saveAnswer(answer: number | null, questionIndex: number): void {
        const answers = [...state.answers];
        answers[state.questionIndex] = answer;
        setState({ answers, questionIndex, hasRaisedFlag: state.hasRaisedFlag || hasFlaggedAnswer(answers) });
        if (target) {
            const isFinished = questionIndex === questionCount;
            mutation.mutate({ assignmentId: target.assignmentId, instrument, attemptId, answers, isFinished });
        }
    }

    return {
        ...state,
        save: toSaveState(mutation),
        selectAnswer: (optionIndex) => saveAnswer(optionIndex, state.questionIndex),
        goToNext: () => saveAnswer(state.answers[state.questionIndex] ?? null, state.questionIndex + 1),
        goToPrevious: () => setState({ ...state, questionIndex: state.questionIndex - 1 }),
    };
}
