// Pages download concurrently, so the server can read them in any order.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_LOOKAHEAD_PAGE_COUNT, MAX_PAGE_RECORD_COUNT } from '@/domain/sync/requests';
import { ApiError } from '@/services/api/apiError';
import { openDevicePair } from '@/test/unit/sync/memoryDevices';

const PAGE_SIZE = 2;

/** `device` has yet to pull three pages of patients. */
async function prepareThreePages(context) {
    const { device, otherDevice } = await openDevicePair(context);
    await device.sync();
    const ids = [];
    while (ids.length < 3 * PAGE_SIZE) {
        ids.push(await otherDevice.createRecord('patients'));
    }
    await otherDevice.sync();
    const secondPageCursor = otherDevice.getRecord('patients', ids[PAGE_SIZE - 1]).stamp;

    /** Runs `action` before the server first reads the second page, and after it has read the third. */
    function delaySecondPage(action) {
        let pendingAction = action;
        device.interceptor = async (request, send) => {
            if (request.since === secondPageCursor && pendingAction) {
                pendingAction = null;
                await new Promise(setImmediate);
                await action();
            }
            return send({ ...request, limit: PAGE_SIZE });
        };
    }
    device.requests.length = 0;
    return { device, otherDevice, ids, secondPageCursor, delaySecondPage };
}

test('the third page is requested before the second has arrived', async (context) => {
    const { device, otherDevice, delaySecondPage } = await prepareThreePages(context);
    let earlyRequestCount;
    delaySecondPage(() => (earlyRequestCount = device.requests.length));

    await device.sync();

    assert.deepEqual([earlyRequestCount, device.requests.length], [3, 3]);
    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
});

test('a record that leaves the second page after the third was read still arrives in the same sync', async (context) => {
    const { device, otherDevice, ids, delaySecondPage } = await prepareThreePages(context);
    delaySecondPage(async () => {
        await otherDevice.updateRecord('patients', ids[PAGE_SIZE], { notes: 'Changed during the pull' });
        await otherDevice.sync();
    });

    await device.sync();

    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
});

test('the stored cursor stays before a page that failed, although a later page arrived', async (context) => {
    const { device, secondPageCursor, delaySecondPage } = await prepareThreePages(context);
    delaySecondPage(() => Promise.reject(new ApiError('timeout')));

    await device.engine.syncNow();
    await device.restart();

    assert.equal(device.store.inbox.listNextQueries()[0].since, secondPageCursor);
    assert.equal(device.store.listRecords('patients').length, PAGE_SIZE);
});

test('a timeout halves the page size, although a concurrent page arrives after it', async (context) => {
    const { device, secondPageCursor } = await prepareThreePages(context);
    device.interceptor = async (request, send) => {
        if (request.since === secondPageCursor) {
            throw new ApiError('timeout');
        }
        return send({ ...request, limit: PAGE_SIZE });
    };
    await device.engine.syncNow();
    await new Promise(setImmediate);
    device.interceptor = null;

    await device.sync();

    assert.equal(device.requests.at(-1).limit, MAX_PAGE_RECORD_COUNT / 2);
});

test('a pull of several pages doubles the page size once', async (context) => {
    const { device } = await prepareThreePages(context);
    device.interceptor = () => Promise.reject(new ApiError('timeout'));
    for (let timeoutCount = 0; timeoutCount < 3; timeoutCount += 1) {
        await device.engine.syncNow();
    }
    device.interceptor = (request, send) => send({ ...request, limit: PAGE_SIZE });
    await device.sync();
    const reducedLimit = device.requests.at(-1).limit;

    await device.sync();

    assert.equal(device.requests.at(-1).limit, 2 * reducedLimit);
});

test('a save during a pull cancels the downloads that the pull discards', async (context) => {
    const { device, secondPageCursor } = await prepareThreePages(context);
    let sendThirdPageRequest;
    device.interceptor = async (request, send) => {
        if (request.since === secondPageCursor) {
            await device.createRecord('patients');
        } else if (request.since > secondPageCursor && !sendThirdPageRequest) {
            sendThirdPageRequest = send;
            return new Promise(() => {});
        }
        return send({ ...request, limit: PAGE_SIZE });
    };

    await device.sync();

    await assert.rejects(sendThirdPageRequest(), { kind: 'cancelled' });
});

test('a first pull requests the bulk tier once, also after more pages than one lookahead names', async (context) => {
    const { device, otherDevice } = await openDevicePair(context);
    for (let index = 0; index < MAX_LOOKAHEAD_PAGE_COUNT + 2; index += 1) {
        await otherDevice.createRecord('patients');
    }
    await otherDevice.sync();
    device.interceptor = (request, send) => send({ ...request, limit: 1 });

    await device.sync();

    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
    assert.equal(device.requests.filter(({ tier }) => tier === 'bulk').length, 1);
});
