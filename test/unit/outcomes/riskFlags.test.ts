import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { buildAssessmentInvalidation, buildAssessmentReinstatement } from '@/domain/assessments/assessmentChanges';
import { buildWithdrawals } from '@/domain/assignments/assign';
import { getProgressState } from '@/domain/assignments/progress';
import { addDays, toCalendarDate } from '@/domain/dates';
import { findInstrument } from '@/domain/instruments/instruments';
import {
    buildQuestionnaireEntry,
    buildQuestionnaireProgress,
    getResumableAnswers,
} from '@/domain/instruments/questionnaireAttempt';
import { buildRiskFlagActions, listOpenRiskFlags } from '@/domain/instruments/riskFlags';
import { buildUpdate } from '@/domain/records';
import { MemoryRecords } from '@/test/support/memoryRecords';

const instrument = findInstrument('phq-9');
const EIGHT_ZEROS = Array(8).fill(0);

function createAttempt() {
    const records = new MemoryRecords();
    const resource = records.addRecord('resources', {
        type: 'activity',
        activityKind: 'questionnaire',
        instrumentId: 'phq-9',
    });
    const assignment = records.addRecord('assignments', { resourceId: resource.id });
    const attempt = { assignmentId: assignment.id, instrument, attemptId: randomUUID() };
    return {
        records,
        assignment,
        saveAnswers: (answers, isFinished = false) =>
            records.runBuilder(buildQuestionnaireProgress, { ...attempt, answers, isFinished }),
        listOpenFlags: () => listOpenRiskFlags(assignment.patientId, records),
    };
}

describe('PHQ-9 item 9', () => {
    for (const [answer, expectedCount] of [
        [0, 0],
        [1, 1],
        [3, 1],
        [null, 1],
    ]) {
        it(`raises ${expectedCount} flags as soon as it is answered ${answer}`, () => {
            const { saveAnswers, listOpenFlags } = createAttempt();
            saveAnswers([...EIGHT_ZEROS, answer]);
            assert.equal(listOpenFlags().length, expectedCount);
        });
    }

    it('raises no flag before it is reached', () => {
        const { saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([3, 3, null]);
        assert.deepEqual(listOpenFlags(), []);
    });

    it('keeps the flag when the answer is changed to 0', () => {
        const { saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([...EIGHT_ZEROS, 2]);
        saveAnswers([...EIGHT_ZEROS, 0, 0], true);
        assert.deepEqual(
            listOpenFlags().map(({ answerIndex }) => answerIndex),
            [2],
        );
    });

    it('keeps the flag when the assignment is withdrawn', () => {
        const { records, assignment, saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([...EIGHT_ZEROS, 1]);
        records.runBuilder(buildWithdrawals, [assignment]);
        assert.equal(listOpenFlags().length, 1);
    });

    it('keeps one flag when the finished assessment is marked as entered in error', () => {
        const { records, saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([...EIGHT_ZEROS, 1]);
        saveAnswers([...EIGHT_ZEROS, 1, 0], true);
        records.runBuilder(buildAssessmentInvalidation, records.listRecords('assessments')[0]);
        assert.equal(listOpenFlags().length, 1);
    });

    it('raises a flag when a clinician leaves it blank', () => {
        const { records, assignment, listOpenFlags } = createAttempt();
        const entry = { patientId: assignment.patientId, instrument, attemptId: randomUUID(), date: '2026-03-01' };
        records.runBuilder(buildQuestionnaireEntry, { ...entry, answers: EIGHT_ZEROS });
        assert.deepEqual(
            listOpenFlags().map(({ answerIndex }) => answerIndex),
            [null],
        );
    });

    it('closes only the flags that an action was recorded for', () => {
        const { records, saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([...EIGHT_ZEROS, 1]);
        const flags = listOpenFlags();
        saveAnswers([...EIGHT_ZEROS, 3]);
        records.runBuilder(buildRiskFlagActions, { flags, note: 'Made a safety plan' });
        assert.deepEqual(
            listOpenFlags().map(({ answerIndex }) => answerIndex),
            [3],
        );
    });

    it('refuses to delete a flag', () => {
        const { records, saveAnswers, listOpenFlags } = createAttempt();
        saveAnswers([...EIGHT_ZEROS, 1]);
        assert.throws(
            () => records.applyChanges([buildUpdate('riskFlags', listOpenFlags()[0], { deleted: true })]),
            /deleted/,
        );
    });
});

describe('an unfinished questionnaire', () => {
    for (const [dayCount, expectedAnswers] of [
        [0, [3, 2]],
        [1, []],
    ]) {
        it(`resumes with ${JSON.stringify(expectedAnswers)} after ${dayCount} days`, () => {
            const { records, assignment, saveAnswers } = createAttempt();
            saveAnswers([3, 2]);
            const today = addDays(toCalendarDate(records.now), dayCount);
            assert.deepEqual(getResumableAnswers(getProgressState(assignment.id, records), today), expectedAnswers);
        });
    }
});

describe('a finished questionnaire', () => {
    it('keeps its answers, and does not score the closing question', () => {
        const { records, saveAnswers } = createAttempt();
        saveAnswers([2, ...EIGHT_ZEROS, 3], true);
        const [{ score, answers, difficultyAnswer }] = records.listRecords('assessments');
        assert.deepEqual(
            { score, answers, difficultyAnswer },
            { score: 2, answers: [2, ...EIGHT_ZEROS], difficultyAnswer: 3 },
        );
    });

    it('gets both of its history events back when it is reinstated', () => {
        const { records, saveAnswers } = createAttempt();
        saveAnswers([0, ...EIGHT_ZEROS, 0], true);
        records.runBuilder(buildAssessmentInvalidation, records.listRecords('assessments')[0]);
        records.runBuilder(buildAssessmentReinstatement, records.listRecords('assessments')[0]);
        assert.deepEqual(
            records.listRecords('historyEvents').map(({ enteredInError }) => enteredInError),
            [false, false],
        );
    });

    it('completes its assignment', () => {
        const { records, assignment, saveAnswers } = createAttempt();
        saveAnswers([0, ...EIGHT_ZEROS, 0], true);
        assert.equal(records.getRecord('assignments', assignment.id).status, 'completed');
    });
});
