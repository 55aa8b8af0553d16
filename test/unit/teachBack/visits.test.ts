// A visit's card, its summary and its education note.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { buildTaskCompletion } from '@/domain/activities/completion';
import { buildAssignmentRemoval } from '@/domain/assignments/patientAssignments';
import { buildAssignmentCompletion } from '@/domain/assignments/progress';
import { buildPointOutcome } from '@/domain/teachBack/pointChanges';
import { buildVisitDismissal, buildVisitEnd } from '@/domain/teachBack/visits';
import { getVisitSummary, listUnreviewedVisits } from '@/domain/teachBack/visitSummary';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';
import { createFormatters } from '@/services/formatting/formatters';
import { formatEducationNote, NOTE_NAMESPACES } from '@/services/teachBack/educationNote';
import { ALL_CORRECT, CORRECT_INDEX, LAST_WRONG, QuizScenario } from '@/test/support/quizScenario';

let scenario: QuizScenario;

beforeEach(() => {
    process.env.TZ = 'UTC';
    scenario = new QuizScenario();
});

function getSummary() {
    return getVisitSummary(scenario.visitId, scenario.records);
}

function listAnswerStatuses() {
    return getSummary().points.map((point) => point.answerStatus);
}

function formatEnglishNote() {
    return formatEducationNote(getSummary(), {
        clinicianName: 'Dr. Ada Reyes',
        language: 'en',
        t: I18N_BY_LANGUAGE.en.getFixedT(null, NOTE_NAMESPACES),
        formatters: createFormatters('en-GB', I18N_BY_LANGUAGE.en.t),
    });
}

test('a visit in which nothing was finished has no card', () => {
    scenario.records.runBuilder(buildVisitEnd, scenario.visitId);
    assert.deepEqual(listUnreviewedVisits(scenario.records), []);
});

test('a card counts a retried quiz and a twice-missed question once each', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.saveAnswers(LAST_WRONG);
    const [{ finishedCount, missedCount }] = listUnreviewedVisits(scenario.records);
    assert.deepEqual({ finishedCount, missedCount }, { finishedCount: 1, missedCount: 1 });
});

test('a dismissed visit has no card', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.records.runBuilder(buildVisitDismissal, scenario.visitId);
    assert.deepEqual(listUnreviewedVisits(scenario.records), []);
});

test('a dismissed visit gets its card back when the patient finishes more', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.records.runBuilder(buildVisitDismissal, scenario.visitId);
    scenario.saveAnswers(ALL_CORRECT);
    assert.equal(listUnreviewedVisits(scenario.records).length, 1);
});

test("a deleted patient's visit has no card and no summary", () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.updateRecord('patients', scenario.patient.id, { deleted: true });
    assert.deepEqual(listUnreviewedVisits(scenario.records), []);
    assert.equal(getSummary(), undefined);
});

test('a questionnaire completed during the visit is listed once the visit ends', () => {
    const resource = scenario.addResource({ activityKind: 'questionnaire', instrumentId: 'gad-7', title: 'GAD-7' });
    scenario.advanceClock();
    scenario.records.runBuilder(buildAssignmentCompletion, { assignment: scenario.assignResource(resource), resource });
    scenario.records.runBuilder(buildVisitEnd, scenario.visitId);
    assert.deepEqual(
        getSummary().finishedItems.map((item) => item.resource.title),
        ['GAD-7'],
    );
});

test('the summary says when a missed question was correct on a retry', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.saveAnswers(ALL_CORRECT);
    assert.deepEqual(listAnswerStatuses(), ['correct_on_retry']);
});

test('the summary lists a review answer', () => {
    scenario.saveAnswers(LAST_WRONG);
    scenario.startNextVisit();
    scenario.saveReviewAnswers([CORRECT_INDEX]);
    assert.deepEqual(listAnswerStatuses(), ['correct_in_review']);
});

test('the education note reports the visit as plain text', () => {
    scenario.updateRecord('patients', scenario.patient.id, { lastName: "D'Arcy-Núñez", preferredLanguage: 'es' });
    scenario.saveAnswers(LAST_WRONG);
    const pointId = getSummary().points[0].point.id;
    scenario.records.runBuilder(buildPointOutcome, { pointId, outcome: 'needs_retry', learner: 'interpreter' });

    assert.deepEqual(formatEnglishNote().split('\n'), [
        'Patient education note',
        "Patient: Rui D'Arcy-Núñez, born 17 May 1980",
        'Date: 2 Mar 2026, 12:00',
        'Clinician: Dr. Ada Reyes',
        'Preferred language: Spanish',
        'Topics: Generalized anxiety',
        '',
        'Completed:',
        '- Quiz: Anxiety basics; 75%, passed',
        '',
        'Teach-back:',
        '- Question 4 (Missed)',
        '  Answered: Second',
        '  Correct answer: First',
        '  Outcome: Needs another go',
        '  Taught: Through an interpreter',
        '',
        'Plan: review 1 open point.',
    ]);
});

test('the education note leaves out a result entered in error', () => {
    scenario.markEnteredInError(scenario.saveAnswers(LAST_WRONG).id);
    assert.doesNotMatch(formatEnglishNote(), /anxiety|Question 4/i);
});

function completeResource(fields) {
    const assignmentId = scenario.assignResource(scenario.addResource(fields)).id;
    scenario.records.runBuilder(buildTaskCompletion, { assignmentId, visitId: scenario.visitId });
    return scenario.records.getRecord('assignments', assignmentId);
}

test('the education note leaves out a video whose assignment was removed as a mistake', () => {
    const assignment = completeResource({ type: 'video', activityKind: null, title: 'Inhaler video' });
    assert.match(formatEnglishNote(), /Inhaler video/);
    scenario.records.runBuilder(buildAssignmentRemoval, assignment);
    assert.doesNotMatch(formatEnglishNote(), /Inhaler video/);
});

test('the education note leaves out a questionnaire whose assessment was entered in error', () => {
    const { id, patientId } = completeResource({
        activityKind: 'questionnaire',
        instrumentId: 'gad-7',
        title: 'GAD-7',
    });
    const assessment = scenario.records.addRecord('assessments', { patientId, assignmentId: id });
    assert.match(formatEnglishNote(), /GAD-7/);
    scenario.updateRecord('assessments', assessment.id, { enteredInError: true });
    assert.doesNotMatch(formatEnglishNote(), /GAD-7/);
});
