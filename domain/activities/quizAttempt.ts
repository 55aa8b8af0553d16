// One attempt at a quiz. It holds its own copy of the questions, so an edit of the quiz does not affect it.

import { buildTaskCompletion, type IAssignmentTarget } from '@/domain/activities/completion';
import { DEFAULT_PASS_MARK_PCT, isPassingScore, scoreAnswers } from '@/domain/activities/scoring';
import { buildProgressUpdate } from '@/domain/assignments/progress';
import { deriveId } from '@/domain/ids';
import type { TLanguage } from '@/domain/languages';
import { buildCreateIfAbsent, type IChange, type IChangeContext } from '@/domain/records';
import type { IResourceContent } from '@/domain/resources/content';
import type { TProgressState } from '@/domain/tables/educationTables';
import { questionSnapshotSchema, type TQuestionSnapshot } from '@/domain/tables/libraryTables';
import { buildQuizPoints } from '@/domain/teachBack/pointChanges';

export interface IQuizAttempt {
    /** Becomes the id of the result. */
    id: string;
    resourceId: string;
    title: string;
    passMarkPct: number;
    questions: TQuestionSnapshot[];
    /** The option index chosen for each question answered so far. */
    answers: number[];
}

interface IQuizSave extends IAssignmentTarget {
    attempt: IQuizAttempt;
    language: TLanguage;
}

/** Changes when an edit could change what an answer to the question means. */
function deriveQuestionKey({ id, prompt, options, correctIndex }: TQuestionSnapshot): string {
    return deriveId('questionKey', id, prompt, correctIndex, ...options);
}

export function createQuizAttempt({ resource, questions }: IResourceContent, id: string): IQuizAttempt {
    return {
        id,
        resourceId: resource.id,
        title: resource.title,
        passMarkPct: resource.passMarkPct ?? DEFAULT_PASS_MARK_PCT,
        questions: questions.map((question) => questionSnapshotSchema.parse(question)),
        answers: [],
    };
}

/** Restores the saved answer of each question that is unchanged. Those questions move to the front. */
export function resumeQuizAttempt(attempt: IQuizAttempt, progress: TProgressState): IQuizAttempt {
    const savedAnswers = new Map(progress.questionKeys?.map((key, index) => [key, progress.answers?.[index]]));
    const answeredQuestions: TQuestionSnapshot[] = [];
    const unansweredQuestions: TQuestionSnapshot[] = [];
    const answers: number[] = [];
    for (const question of attempt.questions) {
        const answerIndex = savedAnswers.get(deriveQuestionKey(question));
        if (typeof answerIndex === 'number') {
            answeredQuestions.push(question);
            answers.push(answerIndex);
        } else {
            unansweredQuestions.push(question);
        }
    }
    // The last answer submits the quiz, so one question stays open even if all the unanswered ones were removed.
    const maxAnswerCount = attempt.questions.length - 1;
    return {
        ...attempt,
        questions: [...answeredQuestions, ...unansweredQuestions],
        answers: answers.slice(0, maxAnswerCount),
    };
}

function buildQuizSubmission(input: IQuizSave, context: IChangeContext): IChange[] {
    const { assignmentId, visitId, attempt, language } = input;
    const { id: resultId, resourceId, title, passMarkPct, questions, answers } = attempt;
    const { scorePct, points } = scoreAnswers(questions, answers);
    return [
        buildCreateIfAbsent('activityResults', resultId, {
            assignmentId,
            scorePct,
            points,
            answers,
            finishedAt: context.now.toISOString(),
            passed: isPassingScore(scorePct, passMarkPct),
            title,
            passMarkPct,
            questions,
            language,
        }),
        ...buildTaskCompletion({ assignmentId, visitId, resultId, scorePct }, context),
        ...buildQuizPoints({ visitId, resourceId, resultId, questions, answers }, context),
        ...buildProgressUpdate({ assignmentId, state: {} }, context),
    ];
}

/** Saves an unfinished attempt as progress, and a fully answered one as a result. */
export function buildQuizSave(input: IQuizSave, context: IChangeContext): IChange[] {
    const { questions, answers } = input.attempt;
    if (answers.length === questions.length) {
        return buildQuizSubmission(input, context);
    }
    const questionKeys = questions.slice(0, answers.length).map(deriveQuestionKey);
    return buildProgressUpdate({ assignmentId: input.assignmentId, state: { answers, questionKeys } }, context);
}
