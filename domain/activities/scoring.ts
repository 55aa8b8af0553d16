// Scores a quiz: points, streaks, the percentage, the pass and the badge.

import { sumNumbers } from '@/domain/numbers';
import type { TQuestionSnapshot } from '@/domain/tables/libraryTables';

export const DEFAULT_PASS_MARK_PCT = 70;

const MIN_GOLD_PCT = 90;
const MIN_SILVER_PCT = 70;

export type TBadge = 'gold' | 'silver' | 'keep_going';

interface IQuizScore {
    points: number;
    possiblePoints: number;
    scorePct: number;
    correctCount: number;
    /** The consecutive correct answers that end at the latest answer. */
    streak: number;
    bestStreak: number;
}

/** `answers` holds an option index for each question answered so far. An unanswered question earns nothing. */
export function scoreAnswers(
    questions: Pick<TQuestionSnapshot, 'correctIndex' | 'points'>[],
    answers: number[],
): IQuizScore {
    let points = 0;
    let correctCount = 0;
    let streak = 0;
    let bestStreak = 0;
    for (const [index, answerIndex] of answers.entries()) {
        const question = questions[index];
        if (answerIndex === question.correctIndex) {
            points += question.points;
            correctCount += 1;
            streak += 1;
            bestStreak = Math.max(bestStreak, streak);
        } else {
            streak = 0;
        }
    }
    const possiblePoints = sumNumbers(questions.map((question) => question.points));
    const scorePct = Math.round((100 * points) / possiblePoints);
    return { points, possiblePoints, scorePct, correctCount, streak, bestStreak };
}

export function isPassingScore(scorePct: number, passMarkPct: number): boolean {
    return scorePct >= passMarkPct;
}

export function getBadge(scorePct: number): TBadge {
    if (scorePct >= MIN_GOLD_PCT) {
        return 'gold';
    }
    return scorePct >= MIN_SILVER_PCT ? 'silver' : 'keep_going';
}
