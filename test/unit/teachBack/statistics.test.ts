// First against best score for each disorder, and the questions that patients miss most.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { listMissedQuestions } from '@/domain/teachBack/missedQuestions';
import { listDisorderScores } from '@/domain/teachBack/understanding';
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

function getScores() {
    const [{ firstScorePct, bestScorePct }] = listDisorderScores(scenario.patient.id, scenario.records);
    return { firstScorePct, bestScorePct };
}

function addResult(resourceFields, scorePct) {
    const assignment = scenario.assignResource(scenario.addResource(resourceFields));
    scenario.records.addRecord('activityResults', { assignmentId: assignment.id, scorePct });
}

function listMissedCounts() {
    return listMissedQuestions(scenario.quiz.id, scenario.records).map(
        ({ question, missedCount, patientCount }) => `${question.prompt}: ${missedCount} of ${patientCount}`,
    );
}

test('a disorder shows the first and the best score of its quiz', () => {
    [LAST_WRONG, ALL_CORRECT, ALL_WRONG].forEach((answers) => scenario.saveAnswers(answers));
    assert.deepEqual(getScores(), { firstScorePct: 75, bestScorePct: 100 });
});

test('a disorder with two quizzes shows their mean', () => {
    scenario.saveAnswers(ALL_CORRECT);
    addResult({ title: 'Second quiz' }, 50);
    assert.deepEqual(getScores(), { firstScorePct: 75, bestScorePct: 75 });
});

test("an exercise's 100% is not a measure of understanding", () => {
    scenario.saveAnswers(ALL_WRONG);
    addResult({ activityKind: 'exercise' }, 100);
    assert.deepEqual(getScores(), { firstScorePct: 0, bestScorePct: 0 });
});

test('a result entered in error is not the first score', () => {
    scenario.markEnteredInError(scenario.saveAnswers(ALL_WRONG).id);
    scenario.saveAnswers(LAST_WRONG);
    assert.equal(getScores().firstScorePct, 75);
});

test('questions are ordered by how many patients missed them', () => {
    scenario.saveAnswers([WRONG_INDEX, CORRECT_INDEX, CORRECT_INDEX, WRONG_INDEX]);
    scenario.switchToNewPatient();
    scenario.saveAnswers(LAST_WRONG);
    assert.deepEqual(listMissedCounts(), ['Question 4: 2 of 2', 'Question 1: 1 of 2']);
});

test("only a patient's first answer counts towards most missed", () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.saveAnswers(ALL_WRONG);
    assert.deepEqual(listMissedCounts(), ['Question 4: 1 of 1']);
});

test('a deleted patient does not count towards most missed', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.updateRecord('patients', scenario.patient.id, { deleted: true });
    assert.deepEqual(listMissedCounts(), []);
});

test('a result entered in error does not count towards most missed', () => {
    scenario.markEnteredInError(scenario.saveAnswers(LAST_WRONG).id);
    assert.deepEqual(listMissedCounts(), []);
});
