// Submitting, retrying and resuming a quiz, and what a result keeps.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { findBestResult, listResults } from '@/domain/activities/results';
import { getBadge } from '@/domain/activities/scoring';
import {
    ALL_CORRECT,
    ALL_WRONG,
    CORRECT_INDEX,
    LAST_WRONG,
    QuizScenario,
    WRONG_INDEX,
} from '@/test/support/quizScenario';

let scenario: QuizScenario;

beforeEach(() => {
    scenario = new QuizScenario();
});

function getAssignment() {
    return scenario.records.getRecord('assignments', scenario.assignment.id);
}

function listHistoryEvents() {
    return scenario.records.listByRoot('historyEvents', scenario.patient.id);
}

test('a quiz with no pass mark is passed at 70', () => {
    const { passMarkPct, passed } = scenario.saveAnswers(LAST_WRONG);
    assert.deepEqual({ passMarkPct, passed }, { passMarkPct: 70, passed: true });
});

test('75% against a pass mark of 80 is Silver and not passed', () => {
    scenario.updateRecord('resources', scenario.quiz.id, { passMarkPct: 80 });
    const result = scenario.saveAnswers(LAST_WRONG);
    assert.deepEqual([getBadge(result.scorePct), result.passed], ['silver', false]);
});

test('a pass mark of 0 is not replaced by the default', () => {
    scenario.updateRecord('resources', scenario.quiz.id, { passMarkPct: 0 });
    assert.equal(scenario.saveAnswers(ALL_WRONG).passed, true);
});

test('a failed quiz completes its assignment', () => {
    scenario.saveAnswers(ALL_WRONG);
    assert.equal(getAssignment().status, 'completed');
});

test('an unfinished attempt writes no result', () => {
    scenario.saveAnswers([CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX]);
    assert.deepEqual(listResults(scenario.assignment.id, scenario.records), []);
});

test('each attempt has its own history event', () => {
    scenario.saveAnswers(ALL_WRONG);
    scenario.saveAnswers(LAST_WRONG);
    assert.deepEqual(
        listHistoryEvents().map((event) => event.summary),
        ['Completed quiz: Anxiety basics (0%)', 'Completed quiz: Anxiety basics (75%)'],
    );
});

test('the best result counts after a worse retry', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.saveAnswers(ALL_WRONG);
    assert.equal(findBestResult(scenario.assignment.id, scenario.records).scorePct, 75);
});

test('saving the same attempt twice writes one result and one history event', () => {
    const attempt = scenario.openQuiz();
    scenario.saveAnswers(LAST_WRONG, attempt);
    scenario.saveAnswers(LAST_WRONG, attempt);
    assert.equal(listResults(scenario.assignment.id, scenario.records).length, 1);
    assert.equal(listHistoryEvents().length, 1);
});

test('a result keeps its score and chosen answers after the options are reordered', () => {
    scenario.saveAnswers(LAST_WRONG);
    for (const question of scenario.questions) {
        scenario.updateRecord('questions', question.id, { options: ['Second', 'First'], correctIndex: 1 });
    }
    const { scorePct, questions, answers } = findBestResult(scenario.assignment.id, scenario.records);
    assert.equal(scorePct, 75);
    assert.deepEqual(
        questions.map(({ options }, index) => options[answers[index]]),
        ['First', 'First', 'First', 'Second'],
    );
});

test('a quiz edited during an attempt is scored as the patient saw it', () => {
    const attempt = scenario.openQuiz();
    scenario.updateRecord('questions', scenario.questions[0].id, { correctIndex: 1 });
    assert.equal(scenario.saveAnswers(ALL_CORRECT, attempt).scorePct, 100);
});

test('an assignment withdrawn during an attempt is restored by its completion', () => {
    const attempt = scenario.openQuiz();
    scenario.updateRecord('assignments', scenario.assignment.id, { deleted: true });
    scenario.updateRecord('resources', scenario.quiz.id, { deleted: true });
    scenario.saveAnswers(ALL_CORRECT, attempt);
    assert.deepEqual([getAssignment().status, getAssignment().deleted], ['completed', false]);
});

test('an unfinished attempt resumes with its answers', () => {
    scenario.saveAnswers([CORRECT_INDEX, WRONG_INDEX]);
    assert.deepEqual(scenario.openQuiz().answers, [CORRECT_INDEX, WRONG_INDEX]);
});

test('a finished quiz reopens with no answers', () => {
    scenario.saveAnswers([CORRECT_INDEX, WRONG_INDEX]);
    scenario.saveAnswers(ALL_CORRECT);
    assert.deepEqual(scenario.openQuiz().answers, []);
});

test('a resumed attempt asks again only the answered question that was edited', () => {
    scenario.saveAnswers([CORRECT_INDEX, CORRECT_INDEX, WRONG_INDEX]);
    scenario.updateRecord('questions', scenario.questions[0].id, { options: ['Second', 'First'], correctIndex: 1 });
    const { questions, answers } = scenario.openQuiz();
    assert.deepEqual(
        questions.map((question) => question.prompt),
        ['Question 2', 'Question 3', 'Question 1', 'Question 4'],
    );
    assert.deepEqual(answers, [CORRECT_INDEX, WRONG_INDEX]);
});

test('a resumed attempt can be submitted after its only unanswered question was removed', () => {
    scenario.saveAnswers([CORRECT_INDEX, CORRECT_INDEX, WRONG_INDEX]);
    scenario.updateRecord('questions', scenario.questions[3].id, { deleted: true });
    const { questions, answers } = scenario.openQuiz();
    assert.deepEqual([questions.length, answers.length], [3, 2]);
});

test('a result entered in error stays listed and no longer counts', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.markEnteredInError(scenario.saveAnswers(ALL_CORRECT).id);
    assert.equal(listResults(scenario.assignment.id, scenario.records).length, 2);
    assert.equal(findBestResult(scenario.assignment.id, scenario.records).scorePct, 75);
});

test('marking a result as entered in error marks only its own history event', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.markEnteredInError(scenario.saveAnswers(ALL_CORRECT).id);
    assert.deepEqual(
        listHistoryEvents().map((event) => event.enteredInError),
        [false, true],
    );
});
