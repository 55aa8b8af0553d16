// How a missed question opens a point, leads the next visit's review, and closes.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { buildPointOutcome } from '@/domain/teachBack/pointChanges';
import { listOpenPoints, needsTeachingAgain } from '@/domain/teachBack/points';
import {
    ALL_CORRECT,
    ALL_WRONG,
    CORRECT_INDEX,
    LAST_WRONG,
    QuizScenario,
    WRONG_INDEX,
} from '@/test/support/quizScenario';

const YEAR_MS = 365 * DAY_MS;

let scenario: QuizScenario;

beforeEach(() => {
    scenario = new QuizScenario();
});

function hasOpenPoint() {
    return needsTeachingAgain(scenario.patient.id, scenario.records);
}

function recordFirstOutcome(outcome, learner?) {
    const [{ point }] = listOpenPoints(scenario.patient.id, scenario.records);
    scenario.records.runBuilder(buildPointOutcome, { pointId: point.id, outcome, learner });
    return scenario.records.getRecord('teachBackPoints', point.id);
}

function listReviewPrompts() {
    return scenario.listReviewPoints().map(({ question }) => question.prompt);
}

test('a quiz with no missed question opens no point', () => {
    scenario.saveAnswers(ALL_CORRECT);
    assert.equal(hasOpenPoint(), false);
});

test('a missed question with no outcome is open', () => {
    scenario.saveAnswers(LAST_WRONG);
    assert.equal(hasOpenPoint(), true);
});

test('a correct retry in the same visit leaves the point open', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.saveAnswers(ALL_CORRECT);
    assert.equal(hasOpenPoint(), true);
});

test('"explained it back" closes the point', () => {
    scenario.saveAnswers(LAST_WRONG);
    recordFirstOutcome('explained_back');
    assert.equal(hasOpenPoint(), false);
});

test('clearing an outcome reopens the point', () => {
    scenario.saveAnswers(LAST_WRONG);
    const point = recordFirstOutcome('explained_back');
    scenario.records.runBuilder(buildPointOutcome, { pointId: point.id, outcome: null });
    assert.equal(hasOpenPoint(), true);
});

test('the learner defaults to the patient', () => {
    scenario.saveAnswers(LAST_WRONG);
    assert.equal(recordFirstOutcome('explained_back').learner, 'patient');
});

test('the learner defaults to the last one recorded in the visit', () => {
    scenario.saveAnswers(ALL_WRONG);
    recordFirstOutcome('explained_back', 'interpreter');
    assert.equal(recordFirstOutcome('needs_retry').learner, 'interpreter');
});

test('a point is not reviewed in the visit that opened it', () => {
    scenario.saveAnswers(LAST_WRONG);
    assert.deepEqual(listReviewPrompts(), []);
});

test('"needs another go" leads the next visit', () => {
    scenario.saveAnswers(LAST_WRONG);
    recordFirstOutcome('needs_retry');
    scenario.startNextVisit();
    assert.deepEqual(listReviewPrompts(), ['Question 4']);
});

test('a review writes only teach-back points', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.startNextVisit();
    assert.deepEqual(
        scenario.saveReviewAnswers([CORRECT_INDEX]).map((change) => change.table),
        ['teachBackPoints'],
    );
});

test('a correct review answer closes the point', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.startNextVisit();
    scenario.saveReviewAnswers([CORRECT_INDEX]);
    assert.equal(hasOpenPoint(), false);
});

test('a correct review answer closes a point made by a device whose clock was a year fast', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.advanceClock(-YEAR_MS);
    scenario.startNextVisit();
    scenario.saveReviewAnswers([CORRECT_INDEX]);
    assert.equal(hasOpenPoint(), false);
});

test('a question missed in a review is asked again only at the following visit', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.startNextVisit();
    scenario.saveReviewAnswers([WRONG_INDEX]);
    assert.deepEqual(listReviewPrompts(), []);
    scenario.startNextVisit();
    assert.deepEqual(listReviewPrompts(), ['Question 4']);
});

test('a correct quiz answer at a later visit closes the point', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.startNextVisit();
    scenario.saveAnswers(ALL_CORRECT);
    assert.equal(hasOpenPoint(), false);
});

test('a visit reviews five questions and leaves the rest for the next', () => {
    [5, 6].forEach((number) => scenario.addQuestion(number));
    scenario.saveAnswers(Array(6).fill(WRONG_INDEX));
    scenario.startNextVisit();
    assert.equal(listReviewPrompts().length, 5);
    scenario.saveReviewAnswers(Array(5).fill(CORRECT_INDEX));
    assert.deepEqual(listReviewPrompts(), []);
    scenario.startNextVisit();
    assert.deepEqual(listReviewPrompts(), ['Question 6']);
});

test('a review asks the question as it has since been corrected', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.updateRecord('questions', scenario.questions[3].id, { prompt: 'Corrected question' });
    scenario.startNextVisit();
    assert.deepEqual(listReviewPrompts(), ['Corrected question']);
});

test('a point whose question was deleted is no longer open', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.updateRecord('questions', scenario.questions[3].id, { deleted: true });
    assert.equal(hasOpenPoint(), false);
});

test('a point whose quiz was deleted is no longer open', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.updateRecord('resources', scenario.quiz.id, { deleted: true });
    assert.equal(hasOpenPoint(), false);
});

test('a result entered in error takes its points with it', () => {
    scenario.markEnteredInError(scenario.saveAnswers(LAST_WRONG).id);
    assert.equal(hasOpenPoint(), false);
});

test('a result that counts again restores its points', () => {
    const result = scenario.saveAnswers(LAST_WRONG);
    scenario.markEnteredInError(result.id);
    scenario.markEnteredInError(result.id, false);
    assert.equal(hasOpenPoint(), true);
});
