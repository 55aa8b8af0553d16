// Two devices that perform the same action before either has synced.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { buildAppointmentStatus } from '@/domain/appointments/appointmentChanges';
import { buildPatientImport } from '@/domain/transfer/importChanges';
import { parseContent } from '@/test/support/importFiles';
import { openDevicePair } from '@/test/unit/sync/memoryDevices';

const CSV = 'Name,DOB,Allergies\nAna Ruiz,04/07/1979,Peanut';

function runBuilder({ store, clock }, buildChanges, input) {
    return store.saveChanges(buildChanges(input, { records: store, now: clock.getNow(), createId: randomUUID }));
}

async function syncBoth(device, otherDevice) {
    await device.sync();
    await otherDevice.sync();
    await device.sync();
}

async function importCsv(device, dateOrder) {
    const { rows } = await parseContent(CSV, { dateOrder });
    await runBuilder(device, buildPatientImport, rows);
}

function listValues(device, table, field) {
    return device.store
        .listRecords(table)
        .map((record) => record[field])
        .sort();
}

test('the same file imported on two devices adds each patient once', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    await importCsv(device, 'dayFirst');
    await importCsv(otherDevice, 'dayFirst');
    await syncBoth(device, otherDevice);
    assert.deepEqual(listValues(device, 'patients', 'lastName'), ['Ruiz']);
});

test('the second import does not overwrite an edit made after the first', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    await importCsv(device, 'dayFirst');
    await device.updateRecord('patients', listValues(device, 'patients', 'id')[0], { allergies: 'Peanut, latex' });
    await importCsv(otherDevice, 'dayFirst');
    await syncBoth(device, otherDevice);
    assert.deepEqual(listValues(otherDevice, 'patients', 'allergies'), ['Peanut, latex']);
});

test('a row that two devices read differently keeps both readings', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    await importCsv(device, 'dayFirst');
    await importCsv(otherDevice, 'monthFirst');
    await syncBoth(device, otherDevice);
    assert.deepEqual(listValues(device, 'patients', 'dob'), ['1979-04-07', '1979-07-04']);
});

test('an appointment marked done on two devices has one history event', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    const id = await device.createRecord('appointments', { patientId: await device.createRecord('patients') });
    await syncBoth(device, otherDevice);
    const input = { appointment: device.getRecord('appointments', id), status: 'done' };
    await runBuilder(device, buildAppointmentStatus, input);
    await runBuilder(otherDevice, buildAppointmentStatus, input);
    await syncBoth(device, otherDevice);
    assert.deepEqual(listValues(device, 'historyEvents', 'kind'), ['appointment']);
});
