import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
    buildAppointmentRemoval,
    buildAppointmentStatus,
    buildAppointmentUpdate,
    buildBooking,
    buildSeriesCancellation,
} from '@/domain/appointments/appointmentChanges';
import { findOverlaps, listPatientAppointments, listSeriesStarts } from '@/domain/appointments/schedule';
import { buildUndo } from '@/domain/undo';
import { MemoryRecords } from '@/test/support/memoryRecords';

// The clocks go forward here on 8 March 2026.
process.env.TZ = 'America/New_York';

const BOOKING = {
    date: '2026-03-03',
    time: '09:00',
    durationMin: 30,
    purpose: 'Review',
    repeatEveryDays: 0,
    occurrenceCount: 3,
};

function createBooking(overrides = {}) {
    const records = new MemoryRecords();
    const patientId = records.addRecord('patients').id;
    records.runBuilder(buildBooking, { ...BOOKING, ...overrides, patientId });
    return {
        records,
        listAppointments: () => listPatientAppointments(patientId, records),
        listValidActions: () =>
            records
                .listByRoot('historyEvents', patientId)
                .filter(({ enteredInError }) => !enteredInError)
                .map(({ detail }) => detail.action),
    };
}

describe('listSeriesStarts', () => {
    it('keeps the local time of a weekly series across a clock change', () => {
        assert.deepEqual(listSeriesStarts({ ...BOOKING, repeatEveryDays: 7, occurrenceCount: 2 }), [
            '2026-03-03T14:00:00.000Z',
            '2026-03-10T13:00:00.000Z',
        ]);
    });

    it('ignores occurrenceCount for a single appointment', () => {
        assert.deepEqual(listSeriesStarts(BOOKING), ['2026-03-03T14:00:00.000Z']);
    });
});

describe('findOverlaps', () => {
    const cases = { '13:30': 0, '13:31': 1, '14:29': 1, '14:30': 0 };
    for (const [time, expectedCount] of Object.entries(cases)) {
        it(`finds ${expectedCount} for 30 minutes from ${time}, beside 14:00 to 14:30`, () => {
            const slot = { startsAt: `2026-03-03T${time}:00.000Z`, durationMin: 30 };
            assert.equal(findOverlaps([slot], createBooking().records).length, expectedCount);
        });
    }

    it('ignores the appointment that is being moved', () => {
        const { records, listAppointments } = createBooking();
        const [appointment] = listAppointments();
        assert.deepEqual(findOverlaps([appointment], records, appointment.id), []);
    });
});

describe('appointment changes', () => {
    it('records a move in the history', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        records.runBuilder(buildAppointmentUpdate, { ...BOOKING, time: '10:00', original: listAppointments()[0] });
        assert.deepEqual(listValidActions(), ['appointment_scheduled', 'appointment_moved']);
    });

    it('records no move when only the purpose changes', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        records.runBuilder(buildAppointmentUpdate, { ...BOOKING, purpose: 'Intake', original: listAppointments()[0] });
        assert.deepEqual(listValidActions(), ['appointment_scheduled']);
    });

    it('marks the event of a corrected outcome as entered in error', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        records.runBuilder(buildAppointmentStatus, { appointment: listAppointments()[0], status: 'missed' });
        records.runBuilder(buildAppointmentStatus, { appointment: listAppointments()[0], status: 'done' });
        assert.deepEqual(listValidActions(), ['appointment_scheduled', 'appointment_done']);
    });

    it('records one event when the same outcome is saved twice', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        const input = { appointment: listAppointments()[0], status: 'done' };
        records.runBuilder(buildAppointmentStatus, input);
        records.runBuilder(buildAppointmentStatus, input);
        assert.deepEqual(listValidActions(), ['appointment_scheduled', 'appointment_done']);
    });

    for (const [status, date, expectedStatus] of [
        ['missed', '2026-03-10', 'scheduled'],
        ['cancelled', '2026-03-10', 'scheduled'],
        ['missed', '2026-02-21', 'missed'],
    ]) {
        it(`leaves a ${status} appointment that moves to ${date} ${expectedStatus}`, () => {
            const { records, listAppointments } = createBooking({ date: '2026-02-20' });
            records.runBuilder(buildAppointmentStatus, { appointment: listAppointments()[0], status });
            records.runBuilder(buildAppointmentUpdate, { ...BOOKING, date, original: listAppointments()[0] });
            assert.equal(listAppointments()[0].status, expectedStatus);
        });
    }

    it('cancels a series from the chosen appointment on', () => {
        const { records, listAppointments } = createBooking({ repeatEveryDays: 14 });
        records.runBuilder(buildSeriesCancellation, listAppointments()[1]);
        assert.deepEqual(
            listAppointments().map(({ startsAt, status }) => `${startsAt.slice(0, 10)} ${status}`),
            ['2026-03-03 scheduled', '2026-03-31 cancelled', '2026-03-17 cancelled'],
        );
    });

    it('marks the events of a removed appointment as entered in error', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        records.runBuilder(buildAppointmentRemoval, listAppointments()[0]);
        assert.deepEqual([listAppointments(), listValidActions()], [[], []]);
    });

    it('keeps a later outcome when an earlier one is undone', () => {
        const { records, listAppointments } = createBooking();
        const [appointment] = listAppointments();
        const changes = records.runBuilder(buildAppointmentStatus, { appointment, status: 'missed' });
        records.runBuilder(buildAppointmentStatus, { appointment, status: 'done' });
        records.runBuilder(buildUndo, changes);
        assert.equal(listAppointments()[0].status, 'done');
    });

    it('undoes an outcome together with its event', () => {
        const { records, listAppointments, listValidActions } = createBooking();
        const changes = records.runBuilder(buildAppointmentStatus, {
            appointment: listAppointments()[0],
            status: 'done',
        });
        records.runBuilder(buildUndo, changes);
        assert.deepEqual([listAppointments()[0].status, listValidActions()], ['scheduled', ['appointment_scheduled']]);
    });
});
