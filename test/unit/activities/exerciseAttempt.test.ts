// Checking the steps of an exercise, resuming it and finishing it.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import {
    buildExerciseSave,
    createExerciseAttempt,
    isExerciseFinished,
    resumeExerciseAttempt,
    toggleStep,
} from '@/domain/activities/exerciseAttempt';
import { listResults } from '@/domain/activities/results';
import { getProgressState } from '@/domain/assignments/progress';
import { getResourceContent } from '@/domain/resources/content';
import { QuizScenario } from '@/test/support/quizScenario';

let scenario: QuizScenario;
let exercise;
let stepIds: string[];

beforeEach(() => {
    scenario = new QuizScenario();
    exercise = scenario.addResource({ activityKind: 'exercise', title: 'Slow breathing' });
    stepIds = [0, 1].map((order) => scenario.records.addRecord('exerciseSteps', { resourceId: exercise.id, order }).id);
    scenario.assignment = scenario.assignResource(exercise);
});

function openExercise() {
    const { records, assignment } = scenario;
    const attempt = createExerciseAttempt(getResourceContent(exercise, records), randomUUID());
    return resumeExerciseAttempt(attempt, getProgressState(assignment.id, records), records);
}

function toggleSteps(toggledStepIds) {
    for (const stepId of toggledStepIds) {
        const attempt = toggleStep(openExercise(), stepId);
        scenario.records.runBuilder(buildExerciseSave, { ...scenario.target, language: 'en', attempt });
    }
}

function listScores() {
    return listResults(scenario.assignment.id, scenario.records).map((result) => result.scorePct);
}

test('checked steps persist between openings', () => {
    toggleSteps([stepIds[1]]);
    assert.deepEqual(openExercise().checkedStepIds, [stepIds[1]]);
});

test('a step that was checked and then unchecked does not count', () => {
    toggleSteps([stepIds[0], stepIds[0], stepIds[1]]);
    assert.deepEqual(listScores(), []);
});

test('checking every step completes the assignment with 100%', () => {
    toggleSteps(stepIds);
    assert.deepEqual(listScores(), [100]);
    assert.equal(scenario.records.getRecord('assignments', scenario.assignment.id).status, 'completed');
});

test('a finished exercise reopens as finished', () => {
    toggleSteps(stepIds);
    assert.equal(isExerciseFinished(openExercise()), true);
});

test('an exercise can be finished after its only unchecked step was removed', () => {
    toggleSteps([stepIds[0]]);
    scenario.updateRecord('exerciseSteps', stepIds[1], { deleted: true });
    toggleSteps([stepIds[0]]);
    assert.deepEqual(listScores(), [100]);
});
