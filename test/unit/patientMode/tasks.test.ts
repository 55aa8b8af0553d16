// Which assignments Patient mode offers, in what order, and in what language.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { findPatientTask, listPatientTasks } from '@/domain/patientMode/tasks';
import { getLanguageFallback } from '@/domain/resources/languageFallback';
import { ALL_CORRECT, QuizScenario } from '@/test/support/quizScenario';

const TODAY = '2026-03-02';
const ARTICLE_FIELDS = { type: 'document', activityKind: null, title: 'What is worry?' } as const;

let scenario: QuizScenario;

beforeEach(() => {
    scenario = new QuizScenario();
});

function listOpenTitles(today = TODAY) {
    const { openTasks } = listPatientTasks({ patientId: scenario.patient.id, today }, scenario.records);
    return openTasks.map((task) => task.content.resource.title);
}

function findTask(assignmentId) {
    return findPatientTask(assignmentId, { patientId: scenario.patient.id, today: TODAY }, scenario.records);
}

test('an article comes before a quiz assigned with it', () => {
    scenario.assignResource(scenario.addResource(ARTICLE_FIELDS));
    assert.deepEqual(listOpenTitles(), ['What is worry?', 'Anxiety basics']);
});

test('tasks with the same due date keep the order in which they were assigned', () => {
    scenario.assignResource(scenario.addResource(ARTICLE_FIELDS), { assignedAt: '2026-03-02T10:00:00Z' });
    assert.deepEqual(listOpenTitles(), ['Anxiety basics', 'What is worry?']);
});

test('a task with a due date comes before one without', () => {
    scenario.assignResource(scenario.addResource(ARTICLE_FIELDS));
    scenario.updateRecord('assignments', scenario.assignment.id, { dueDate: '2026-04-01' });
    assert.deepEqual(listOpenTitles(), ['Anxiety basics', 'What is worry?']);
});

test('an assignment is offered from its availableFrom date', () => {
    scenario.updateRecord('assignments', scenario.assignment.id, { availableFrom: '2026-03-03' });
    assert.deepEqual(listOpenTitles('2026-03-02'), []);
    assert.deepEqual(listOpenTitles('2026-03-03'), ['Anxiety basics']);
});

test('an assignment cannot be opened by id before its availableFrom date', () => {
    scenario.updateRecord('assignments', scenario.assignment.id, { availableFrom: '2026-03-03' });
    assert.equal(findTask(scenario.assignment.id), undefined);
});

test("another patient's assignment cannot be opened by id", () => {
    const otherAssignmentId = scenario.assignment.id;
    scenario.switchToNewPatient();
    assert.equal(findTask(otherAssignmentId), undefined);
});

test('a withdrawn assignment is not offered', () => {
    scenario.updateRecord('assignments', scenario.assignment.id, { deleted: true });
    assert.deepEqual(listOpenTitles(), []);
});

test('a deleted patient is offered nothing', () => {
    scenario.updateRecord('patients', scenario.patient.id, { deleted: true });
    assert.deepEqual(listOpenTitles(), []);
});

test('a completed quiz can be opened again', () => {
    scenario.saveAnswers(ALL_CORRECT);
    assert.equal(findTask(scenario.assignment.id).assignment.status, 'completed');
});

test('a completed questionnaire cannot be opened again', () => {
    const questionnaire = scenario.addResource({ activityKind: 'questionnaire', instrumentId: 'phq-9' });
    const assignment = scenario.assignResource(questionnaire, { status: 'completed' });
    assert.equal(findTask(assignment.id), undefined);
});

test('a quiz with no translation falls back whole', () => {
    assert.equal(getLanguageFallback(findTask(scenario.assignment.id).content, 'es'), 'whole');
});

test('a quiz with a translated title and untranslated questions falls back in part', () => {
    scenario.updateRecord('resources', scenario.quiz.id, { translations: { es: { title: 'La ansiedad' } } });
    assert.equal(getLanguageFallback(findTask(scenario.assignment.id).content, 'es'), 'partial');
});
