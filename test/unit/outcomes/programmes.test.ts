import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildAssignmentRemoval } from '@/domain/assignments/patientAssignments';
import { isAssignmentAvailable } from '@/domain/assignments/status';
import {
    buildEnrollments,
    buildEnrollmentStop,
    countEnrollmentOutcomes,
    getEnrollmentProgress,
} from '@/domain/programmes/enrollments';
import { buildProgrammeSave, expandSchedule } from '@/domain/programmes/programmes';
import { buildUpdate } from '@/domain/records';
import { MemoryRecords } from '@/test/support/memoryRecords';

const START_DATE = '2026-03-02';
const WEEKLY_ITEM = { resourceId: 'questionnaire', dueAfterDays: 0, repeatEveryDays: 7, occurrenceCount: 6 };

function createProgramme() {
    const records = new MemoryRecords();
    const [questionnaire, article] = [records.addRecord('resources'), records.addRecord('resources')];
    const items = [
        { ...WEEKLY_ITEM, resourceId: questionnaire.id },
        { resourceId: article.id, dueAfterDays: 3 },
    ];
    const programmeId = records.addRecord('programmes', { items }).id;
    const input = { programmeId, patientIds: [records.addRecord('patients').id], startDate: START_DATE };
    return { records, article, input, enrollPatient: () => records.runBuilder(buildEnrollments, input) };
}

describe('expandSchedule', () => {
    it('spaces due dates by the interval', () => {
        const dueDates = expandSchedule([{ ...WEEKLY_ITEM, occurrenceCount: 3 }], START_DATE).map(
            ({ dueDate }) => dueDate,
        );
        assert.deepEqual(dueDates, ['2026-03-02', '2026-03-09', '2026-03-16']);
    });

    for (const repeatEveryDays of [1, 2, 7]) {
        it(`offers one of six occurrences on the first day, at an interval of ${repeatEveryDays}`, () => {
            const schedule = expandSchedule([{ ...WEEKLY_ITEM, repeatEveryDays }], START_DATE);
            assert.equal(schedule.filter((entry) => isAssignmentAvailable(entry, START_DATE)).length, 1);
        });
    }

    it('lists a resource once for each date', () =>
        assert.equal(expandSchedule([WEEKLY_ITEM, WEEKLY_ITEM], START_DATE).length, 6));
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

    it('counts an assignment that was already open with the same due date', () => {
        const { records, article, input, enrollPatient } = createProgramme();
        records.addRecord('assignments', {
            patientId: input.patientIds[0],
            resourceId: article.id,
            dueDate: '2026-03-05',
        });
        assert.deepEqual(countEnrollmentOutcomes(input, enrollPatient(), records), {
            enrolledCount: 1,
            skippedPatientCount: 0,
            skippedAssignmentCount: 1,
        });
    });

    it('makes no enrollment that would have no assignments', () => {
        const { records, input, enrollPatient } = createProgramme();
        enrollPatient();
        const { items } = records.getRecord('programmes', input.programmeId);
        const programmeId = records.addRecord('programmes', { items }).id;
        assert.deepEqual(records.runBuilder(buildEnrollments, { ...input, programmeId }), []);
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

    it('does not count a completed assignment that was removed', () => {
        const records = stopAfterOneCompletion();
        records.runBuilder(buildAssignmentRemoval, records.listRecords('assignments')[0]);
        assert.equal(getEnrollmentProgress(records.listRecords('enrollments')[0], records).completedCount, 0);
    });

    it('keeps the full total in the progress', () => {
        const records = stopAfterOneCompletion();
        const progress = getEnrollmentProgress(records.listRecords('enrollments')[0], records);
        assert.deepEqual(progress, { status: 'stopped', completedCount: 1, totalCount: 7 });
    });
});

describe('buildProgrammeSave', () => {
    function saveWithoutArticle({ records, input }) {
        const original = records.getRecord('programmes', input.programmeId);
        const fields = { name: original.name, disorderId: null, items: [{ ...original.items[0], occurrenceCount: 4 }] };
        records.runBuilder(buildProgrammeSave, { original, fields });
        return records.getRecord('programmes', original.id).items;
    }

    it('removes an item that the clinician removed', () => {
        assert.equal(saveWithoutArticle(createProgramme()).length, 1);
    });

    it('keeps an item that the editor hid because its disorder is deleted', () => {
        const programme = createProgramme();
        const { records, article } = programme;
        records.applyChanges([
            buildUpdate('disorders', records.getRecord('disorders', article.disorderId), { deleted: true }),
        ]);
        assert.equal(saveWithoutArticle(programme)[1].resourceId, article.id);
    });
});
