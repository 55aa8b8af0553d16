// Points, streaks, percentages and badges.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBadge, isPassingScore, scoreAnswers } from '@/domain/activities/scoring';
import { CORRECT_INDEX, LAST_WRONG, WRONG_INDEX } from '@/test/support/quizScenario';

function createQuestions(pointValues) {
    return pointValues.map((points) => ({ points, correctIndex: CORRECT_INDEX }));
}

test('three of four one-point questions score 75%', () => {
    assert.equal(scoreAnswers(createQuestions([1, 1, 1, 1]), LAST_WRONG).scorePct, 75);
});

test('the score is weighted by points', () => {
    const { points, possiblePoints, scorePct } = scoreAnswers(createQuestions([9, 1]), [CORRECT_INDEX, WRONG_INDEX]);
    assert.deepEqual({ points, possiblePoints, scorePct }, { points: 9, possiblePoints: 10, scorePct: 90 });
});

test('half a percent rounds up', () => {
    assert.equal(scoreAnswers(createQuestions([7, 1]), [CORRECT_INDEX, WRONG_INDEX]).scorePct, 88);
});

test('a wrong answer resets the streak and keeps the best streak', () => {
    const { streak, bestStreak } = scoreAnswers(createQuestions([1, 1, 1, 1]), [
        CORRECT_INDEX,
        CORRECT_INDEX,
        WRONG_INDEX,
        CORRECT_INDEX,
    ]);
    assert.deepEqual({ streak, bestStreak }, { streak: 1, bestStreak: 2 });
});

test('an unanswered question does not reset the streak', () => {
    assert.equal(scoreAnswers(createQuestions([1, 1, 1]), [CORRECT_INDEX, CORRECT_INDEX]).streak, 2);
});

test('Gold starts at 90 and Silver at 70', () => {
    assert.deepEqual([100, 90, 89, 70, 69, 0].map(getBadge), [
        'gold',
        'gold',
        'silver',
        'silver',
        'keep_going',
        'keep_going',
    ]);
});

test('a score passes from the pass mark upwards', () => {
    assert.deepEqual(
        [69, 70].map((scorePct) => isPassingScore(scorePct, 70)),
        [false, true],
    );
});
