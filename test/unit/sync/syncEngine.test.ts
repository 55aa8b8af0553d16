// When the engine syncs, and what it does with each kind of response.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getResourceContent } from '@/domain/resources/content';
import { ApiError } from '@/services/api/apiError';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { waitUntil } from '@/test/support/waitUntil';
import { openDevicePair, openMemoryDevice } from '@/test/unit/sync/memoryDevices';

/** The API and the storage are in memory, so a sync finishes within one turn of the event loop. */
function waitForIdle() {
    return new Promise(setImmediate);
}

test('a save on a running device costs one request, and reaches the other device', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    device.engine.start();
    otherDevice.engine.start();
    await waitForIdle();
    device.requests.length = 0;

    const id = await device.createRecord('patients');
    await waitForIdle();

    assert.equal(device.requests.length, 1);
    assert.deepEqual(otherDevice.getRecord('patients', id), device.getRecord('patients', id));
});

test('a save made offline is sent on reconnection', async (context) => {
    const { device } = await openDevicePair(context);
    device.engine.start();
    await waitForIdle();
    device.networkListeners.emit(false);
    await device.createRecord('patients');
    await waitForIdle();
    assert.equal(device.engine.getStatus().pendingEdits.length, 1);

    device.networkListeners.emit(true);
    await waitForIdle();

    assert.equal(device.engine.getStatus().pendingEdits.length, 0);
});

test('the change feed is connected only while the device is online', async (context) => {
    const { device } = await openDevicePair(context);
    const events = [];
    device.options.changeFeed = {
        subscribe() {
            events.push('connect');
            return () => events.push('disconnect');
        },
    };
    await device.restart();
    device.engine.start();

    [true, false, true].forEach((isOnline) => device.networkListeners.emit(isOnline));

    assert.deepEqual(events, ['connect', 'disconnect', 'connect']);
});

for (const error of [new ApiError('timeout'), new ApiError('refused', 429), new ApiError('refused', 503)]) {
    test(`after a ${error.status ?? error.kind} edits stay pending, and retries back off`, async (context) => {
        const { device } = await openDevicePair(context);
        context.mock.timers.enable({ apis: ['setTimeout'] });
        context.mock.method(Math, 'random', () => 1);
        const id = await device.createRecord('patients');
        const attemptSeconds = [];
        let elapsedSeconds = 0;
        device.interceptor = () => {
            attemptSeconds.push(elapsedSeconds);
            return Promise.reject(error);
        };

        device.engine.start();
        while (elapsedSeconds < 200) {
            await waitForIdle();
            elapsedSeconds += 1;
            context.mock.timers.tick(1_000);
        }

        assert.deepEqual(attemptSeconds, [0, 1, 3, 7, 15, 31, 63, 123, 183]);
        assert.equal(device.store.getSyncState('patients', id).state, 'pending');
    });
}

for (const [switchName, expectedFailure] of [
    ['isOffline', 'offline'],
    ['isUnauthorized', 'unauthorized'],
]) {
    test(`while the API's ${switchName} switch is on, a sync fails and keeps the queue`, async (context) => {
        const { api, device } = await openDevicePair(context);
        await device.createRecord('patients');
        api[switchName] = true;

        await device.engine.syncNow();

        const { failure, pendingEdits, lastSyncedAt } = device.engine.getStatus();
        assert.deepEqual([failure, pendingEdits.length, lastSyncedAt], [expectedFailure, 1, null]);
    });
}

test("a firewall's 403 for one text refuses that edit, and the others sync", async (context) => {
    const { device } = await openDevicePair(context);
    const ids = [];
    for (const notes of ['First', '<script>', 'Third']) {
        ids.push(await device.createRecord('patients', { notes }));
    }
    device.interceptor = (request, send) =>
        JSON.stringify(request).includes('<script>') ? Promise.reject(new ApiError('refused', 403)) : send();

    await device.sync();

    assert.deepEqual(
        ids.map((id) => device.store.getSyncState('patients', id).state),
        ['synced', 'error', 'synced'],
    );
    assert.equal(device.store.getSyncState('patients', ids[1]).lastError.code, 'blocked');
});

test("a firewall's 403 for every request leaves the edits pending", async (context) => {
    const { device } = await openDevicePair(context);
    const id = await device.createRecord('patients');
    device.interceptor = () => Promise.reject(new ApiError('refused', 403));

    await device.engine.syncNow();

    assert.equal(device.store.getSyncState('patients', id).state, 'pending');
});

test("a captive portal's 200 response counts as offline", async (context) => {
    const { device } = await openDevicePair(context);
    await device.createRecord('patients');
    device.http.defaults.adapter = async (config) => ({
        status: 200,
        statusText: '',
        headers: {},
        config,
        data: '<html>',
    });

    await device.engine.syncNow();

    assert.deepEqual([device.engine.getStatus().failure, device.store.getQueuedEditCount()], ['offline', 1]);
});

test("the in-memory API gives a clinician none of another's records", async (context) => {
    const { api, device } = await openDevicePair(context);
    await device.createRecord('patients');
    await device.sync();
    const otherClinicianDevice = await openMemoryDevice(api, 'other@clinic.example');

    await otherClinicianDevice.sync();

    assert.deepEqual(otherClinicianDevice.getSnapshot(), {});
});

test('a new device completes the summary tier first, and `waitForFirstPull` waits for the bulk tier', async (context) => {
    const { api, device, otherDevice } = await openDevicePair(context);
    await otherDevice.createRecord('historyEvents', { patientId: await otherDevice.createRecord('patients') });
    await otherDevice.sync();
    const { store, engine } = device;
    const completedStates = new Set();
    store.subscribe(() => {
        if (store.isTierComplete('summary')) {
            completedStates.add(
                `${Object.keys(device.getSnapshot()).length} records, bulk ${store.isTierComplete('bulk')}`,
            );
        }
    });
    api.delayMs = 5;

    engine.start();
    await engine.waitForFirstPull();

    assert.deepEqual([...completedStates], ['1 records, bulk false', '2 records, bulk false', '2 records, bulk true']);
    await waitUntil(() => engine.getStatus().lastSyncedAt !== null);
});

test('a quiz is incomplete until the page with its last question has arrived', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    const quiz = buildTestCreate('resources', { disorderId: await otherDevice.createRecord('disorders') });
    const questions = [0, 1].map((order) => buildTestCreate('questions', { resourceId: quiz.id, order }));
    quiz.fields.itemIds = questions.map(({ id }) => id);
    await otherDevice.store.saveChanges([quiz, ...questions]);
    await otherDevice.sync();
    const completenessByQuestionCount = [];
    device.interceptor = (request, send) => send({ ...request, limit: 1 });
    device.store.subscribe(() => {
        for (const resource of device.store.listRecords('resources')) {
            const content = getResourceContent(resource, device.store);
            completenessByQuestionCount[content.questions.length] = content.isComplete;
        }
    });

    await device.sync();

    assert.deepEqual(completenessByQuestionCount, [false, false, true]);
});

test('tables and fields that the device does not know are ignored and never sent back', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    const id = await otherDevice.createRecord('patients');
    await otherDevice.sync();
    device.interceptor = async (_request, send) => {
        const page = await send();
        page.changes.patients?.forEach((record) => (record.pronouns = 'they'));
        return { ...page, changes: { ...page.changes, invoices: [{ id, rootId: id }] } };
    };
    await device.sync();

    await device.updateRecord('patients', id, { ...device.getRecord('patients', id), notes: 'New' });

    assert.deepEqual(
        device.engine.getStatus().pendingEdits.map(({ fields }) => fields),
        [{ notes: 'New' }],
    );
});

test('a record that a pull repeats keeps its identity', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    const id = await otherDevice.createRecord('patients');
    await otherDevice.sync();
    await device.sync();
    const expectedRecord = device.getRecord('patients', id);
    device.interceptor = (request, send) => send({ ...request, since: 0 });

    await device.sync();

    assert.equal(device.getRecord('patients', id), expectedRecord);
});
