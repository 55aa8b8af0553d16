import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { isAssignmentAvailable } from '@/domain/assignments/status';
import { buildEnrollments, buildEnrollmentStop, getEnrollmentProgress } from '@/domain/programmes/enrollments';
import { expandSchedule } from '@/domain/programmes/programmes';
import { buildUpdate } from '@/domain/records';
import { MemoryRecords } from '@/test/support/memoryRecords';

const START_DATE = '2026-03-02';
const WEEKLY = { resourceId: 'questionnaire', dueAfterDays: 0, repeatEveryDays: 7, occurrenceCount: 6 };

function createProgramme() {
    const records = new MemoryRecords();
    const [questionnaire, article] = [records.addRecord('resources'), records.addRecord('resources')];
    const items = [
        { ...WEEKLY, resourceId: questionnaire.id },
        { resourceId: article.id, dueAfterDays: 3 },
    ];
    const programmeId = records.addRecord('programmes', { items }).id;
    const input = { programmeId, patientIds: [records.addRecord('patients').id], startDate: START_DATE };
    return { records, article, enrollPatient: () => records.runBuilder(buildEnrollments, input) };
}

describe('expandSchedule', () => {
    it('spaces due dates by the interval', () => {
        const dueDates = expandSchedule([{ ...WEEKLY, occurrenceCount: 3 }], START_DATE).map(({ dueDate }) => dueDate);
        assert.deepEqual(dueDates, ['2026-03-02', '2026-03-09', '2026-03-16']);
    });

    for (const repeatEveryDays of [1, 2, 7]) {
        it(`offers one of six occurrences on the first day, at an interval of ${repeatEveryDays}`, () => {
            const schedule = expandSchedule([{ ...WEEKLY, repeatEveryDays }], START_DATE);
            assert.equal(schedule.filter((entry) => isAssignmentAvailable(entry, START_DATE)).length, 1);
        });
    }

    it('lists a resource once for each date', () =>
        assert.equal(expandSchedule([WEEKLY, WEEKLY], START_DATE).length, 6));
});

describe('buildEnrollments', () => {
    it('makes an ordinary assignment for each occurrence', () => {
        const { records, enrollPatient } = createProgramme();
        enrollPatient();
        assert.equal(records.listRecords('assignments').length, 7);
    });

    it('skips a patient who is already on the programme', () => {
        const { enrollPatient } = createProgramme();
        enrollPatient();
        assert.deepEqual(enrollPatient(), []);
    });

    it('leaves out a deleted resource', () => {
        const { records, article, enrollPatient } = createProgramme();
        records.applyChanges([buildUpdate('resources', article, { deleted: true })]);
        enrollPatient();
        assert.equal(records.listRecords('assignments').length, 6);
    });

    it('starts a stopped programme again on the same date', () => {
        const { records, enrollPatient } = createProgramme();
        enrollPatient();
        records.runBuilder(buildEnrollmentStop, records.listRecords('enrollments')[0]);
        enrollPatient();
        assert.equal(records.listRecords('assignments').length, 7);
    });
});

describe('buildEnrollmentStop', () => {
    function stopAfterOneCompletion() {
        const { records, enrollPatient } = createProgramme();
        enrollPatient();
        const completion = { status: 'completed', completedAt: records.now.toISOString() };
        records.applyChanges([buildUpdate('assignments', records.listRecords('assignments')[0], completion)]);
        records.runBuilder(buildEnrollmentStop, records.listRecords('enrollments')[0]);
        return records;
    }

    it('withdraws only the open assignments', () => {
        assert.deepEqual(
            stopAfterOneCompletion()
                .listRecords('assignments')
                .map(({ status }) => status),
            ['completed'],
        );
    });

    it('keeps the full total in the progress', () => {
        const records = stopAfterOneCompletion();
        const progress = getEnrollmentProgress(records.listRecords('enrollments')[0], records);
        assert.deepEqual(progress, { status: 'stopped', completedCount: 1, totalCount: 7 });
    });
});
