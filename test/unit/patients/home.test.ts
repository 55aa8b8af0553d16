import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getAgenda } from '@/domain/home/agenda';
import { getCaseload } from '@/domain/home/caseload';
import { buildPatientDeletion } from '@/domain/patients/patientChanges';
import { buildUndo } from '@/domain/undo';
import { MemoryRecords } from '@/test/support/memoryRecords';

process.env.TZ = 'America/New_York';

const TODAY = '2026-03-02';
const NOW = new Date('2026-03-02T12:00:00-05:00');

function createCaseload() {
    const records = new MemoryRecords(NOW);
    const [ana, ben, zoe] = ['Ána', 'Ben', 'Zoe'].map((firstName) => records.addRecord('patients', { firstName }));
    records.addRecord('assignments', { patientId: ana.id, status: 'completed', completedAt: NOW.toISOString() });
    records.addRecord('assignments', { patientId: ben.id, status: 'in_progress', dueDate: TODAY });
    records.addRecord('assignments', { patientId: zoe.id, status: 'assigned', dueDate: '2026-03-01' });
    return { records, zoe };
}

function getCounts(records) {
    const { patientCount, activeCount, completedCount } = getCaseload(TODAY, records);
    return [patientCount, activeCount, completedCount];
}

describe('getCaseload', () => {
    it('counts patients, active assignments and completed assignments', () => {
        assert.deepEqual(getCounts(createCaseload().records), [3, 2, 1]);
    });

    const expectedNames = { all: ['Zoe', 'Ána', 'Ben'], hasActive: ['Zoe', 'Ben'], overdue: ['Zoe'] };
    for (const [filter, expected] of Object.entries(expectedNames)) {
        it(`lists ${expected.join(', ')} under the ${filter} filter`, () => {
            const entries = getCaseload(TODAY, createCaseload().records).entriesByFilter[filter];
            assert.deepEqual(
                entries.map(({ patient }) => patient.firstName),
                expected,
            );
        });
    }

    it('leaves out a deleted patient and their assignments', () => {
        const { records, zoe } = createCaseload();
        records.runBuilder(buildPatientDeletion, zoe);
        assert.deepEqual(getCounts(records), [2, 1, 1]);
    });

    it('counts them again after the deletion is undone', () => {
        const { records, zoe } = createCaseload();
        records.runBuilder(buildUndo, records.runBuilder(buildPatientDeletion, zoe));
        assert.deepEqual(getCounts(records), [3, 2, 1]);
    });
});

describe('getAgenda', () => {
    function getAgendaOf(appointments) {
        const records = new MemoryRecords(NOW);
        appointments.forEach((fields) => records.addRecord('appointments', { status: 'scheduled', ...fields }));
        return getAgenda(NOW, records);
    }

    const listPurposes = (appointments) => appointments.map(({ purpose }) => purpose);

    it('lists the appointments of the local day that are not cancelled', () => {
        const { todaysAppointments } = getAgendaOf([
            { purpose: 'late', startsAt: '2026-03-02T23:59:00-05:00' },
            { purpose: 'early', startsAt: '2026-03-02T00:00:00-05:00', status: 'done' },
            { purpose: 'cancelled', startsAt: '2026-03-02T09:00:00-05:00', status: 'cancelled' },
            { purpose: 'yesterday', startsAt: '2026-03-01T23:59:00-05:00' },
            { purpose: 'tomorrow', startsAt: '2026-03-03T00:00:00-05:00' },
        ]);
        assert.deepEqual(listPurposes(todaysAppointments), ['early', 'late']);
    });

    it('asks for an outcome from 24 hours after a scheduled start', () => {
        const { appointmentsWithoutOutcome } = getAgendaOf([
            { purpose: '24 hours', startsAt: '2026-03-01T12:00:00-05:00' },
            { purpose: 'a minute less', startsAt: '2026-03-01T12:01:00-05:00' },
            { purpose: 'missed', startsAt: '2026-02-01T12:00:00-05:00', status: 'missed' },
        ]);
        assert.deepEqual(listPurposes(appointmentsWithoutOutcome), ['24 hours']);
    });

    it('lists plans whose review date is today or earlier', () => {
        const records = new MemoryRecords(NOW);
        for (const reviewDate of [TODAY, '2026-02-01', '2026-03-03', null]) {
            records.addRecord('treatmentPlans', { reviewDate });
        }
        const reviewDates = getAgenda(NOW, records).plansDueForReview.map(({ reviewDate }) => reviewDate);
        assert.deepEqual(reviewDates, ['2026-02-01', TODAY]);
    });
});
