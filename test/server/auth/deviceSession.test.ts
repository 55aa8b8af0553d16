import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { startTestServer } from '@/test/support/server';
import { SessionDevice } from '@/test/support/sessionDevice';
import { createContractClient } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

const PIN = '2468';
const NEW_PIN = '1357';

const openDevices = [];
let server, email, device;

async function openDevice() {
    const newDevice = new SessionDevice(server);
    openDevices.push(newDevice);
    await newDevice.restart();
    await newDevice.signIn(email);
    return newDevice;
}

async function listServerLastNames(accountEmail = email) {
    const patients = await createContractClient(await server.signIn(accountEmail)).pullTable('patients');
    return patients.map(({ lastName }) => lastName).sort();
}

async function revokeEverySession() {
    const otherDevice = await server.signIn(email);
    await otherDevice.request('POST', '/account/deletion');
}

async function removeAccount() {
    await revokeEverySession();
    server.clock.advanceTime(15 * DAY_MS);
    await removeDueAccounts(server.context);
}

async function reconnectDevice() {
    device.isOffline = false;
    await device.sync();
}

function waitForSignIn(expectedReason) {
    return waitUntil(() => device.state.status === 'ready' && device.state.lastEndReason === expectedReason);
}

async function endSessionAsUnauthorized() {
    device.hasUnknownToken = true;
    await reconnectDevice();
    await waitForSignIn('unauthorized');
    device.hasUnknownToken = false;
}

function enterPatientMode() {
    return device.services.lockStore.enterPatientMode({ patientId: randomUUID(), visitId: randomUUID() });
}

before(async () => (server = await startTestServer()));
after(() => server.close());

/** Each test starts on an offline device that has one synced patient and one queued patient. */
beforeEach(async () => {
    email = `${randomUUID()}@clinic.example`;
    device = await openDevice();
    await device.services.account.updateAccount({ displayName: 'Dr. Ruiz', pin: PIN });
    await device.addPatient('Synced');
    await Promise.all([device.sync(), device.services.account.syncAccount()]);
    device.isOffline = true;
    await device.addPatient('Queued');
    await device.sync();
});

afterEach(() => Promise.all(openDevices.splice(0).map(({ services }) => services.sessionStore.stop())));

test('a restart with no network keeps the session, the records and the PIN', async () => {
    await device.restart();

    assert.deepEqual(device.listLastNames(), ['Queued', 'Synced']);
    assert.equal(await device.services.account.checkPin(PIN), 'accepted');
});

describe('a 401', () => {
    test('with the code unauthorized erases nothing', async () => {
        await endSessionAsUnauthorized();

        assert.match(await device.readStoredText(), /"Synced"/);
        assert.match(await device.readStoredText(), /"Queued"/);
    });

    test('with the code unauthorized erases nothing later either, if the server accepts the token again', async () => {
        await endSessionAsUnauthorized();
        await device.services.sessionStore.cleanUpEndedSessions();
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.match(await device.readStoredText(), /"Synced"/);
    });

    test('with the code unauthorized leaves a copy that a sign-out from elsewhere removes', async () => {
        await endSessionAsUnauthorized();
        await device.services.sessionStore.cleanUpEndedSessions();
        await revokeEverySession();
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.doesNotMatch(await device.readStoredText(), /"Synced"/);
    });

    test('with the code unauthorized leaves a token that the next sign-in revokes', async () => {
        const { token } = device.state.session;
        await endSessionAsUnauthorized();
        await device.signIn(email);
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.equal((await server.request('GET', '/account', { token })).status, 401);
    });

    test('with the code session_revoked removes the copy and keeps the queue', async () => {
        await revokeEverySession();
        await reconnectDevice();
        await waitForSignIn('session_revoked');

        assert.doesNotMatch(await device.readStoredText(), /"Synced"/);
        assert.match(await device.readStoredText(), /"Queued"/);
    });

    test('with the code account_removed erases the queue and the key too', async () => {
        await removeAccount();
        await reconnectDevice();
        await waitForSignIn('account_removed');

        assert.deepEqual([device.storage.values.size, device.ciphersByKeyId.size], [0, 0]);
    });

    test('in Patient mode lets the patient finish, also across a restart', async () => {
        await enterPatientMode();
        await revokeEverySession();
        await reconnectDevice();
        await device.restart();
        await device.addPatient('Saved later');
        assert.deepEqual(device.listLastNames(), ['Queued', 'Saved later', 'Synced']);

        await device.services.sessionStore.exitPatientMode();
        await waitForSignIn('session_revoked');
        await device.signIn(email);

        assert.deepEqual(await listServerLastNames(), ['Queued', 'Saved later', 'Synced']);
    });
});

describe('signing out', () => {
    test('leaves only the queue, which syncs at the next sign-in', async () => {
        await device.state.clinicianServices.queryCacheStorage.setItem('client', '"Cached"');
        await device.services.sessionStore.endSession('signed_out');
        assert.doesNotMatch(await device.readStoredText(), /"Synced"|"Cached"/);

        await reconnectDevice();
        await device.signIn(email);

        assert.deepEqual(await listServerLastNames(), ['Queued', 'Synced']);
    });

    test('with an empty queue leaves no data, key or token', async () => {
        const { token } = device.state.session;
        await reconnectDevice();
        await device.services.sessionStore.endSession('signed_out');
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.deepEqual([device.storage.values.size, device.ciphersByKeyId.size], [0, 0]);
        assert.equal([...device.secureStorage.values.values()].join().includes(token), false);
    });

    test('while offline revokes the token once the connection returns', async () => {
        const { token } = device.state.session;
        await device.services.sessionStore.endSession('signed_out');
        await device.services.sessionStore.cleanUpEndedSessions();
        await reconnectDevice();
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.equal((await server.request('GET', '/account', { token })).status, 401);
    });

    test('keeps the queue from the next clinician, who neither sees nor sends it', async () => {
        const nextEmail = `${randomUUID()}@clinic.example`;
        await createContractClient(await server.signIn(nextEmail)).createRecord('patients', { lastName: 'Own' });
        await device.services.sessionStore.endSession('signed_out');
        await reconnectDevice();
        await device.signIn(nextEmail);

        assert.deepEqual(device.listLastNames(), ['Own']);
        assert.deepEqual(await listServerLastNames(nextEmail), ['Own']);
        assert.deepEqual(await listServerLastNames(), ['Synced']);
    });

    test('keeps the queue only until the account is removed', async () => {
        await device.services.sessionStore.endSession('signed_out');
        await reconnectDevice();
        await device.services.sessionStore.cleanUpEndedSessions();
        await removeAccount();
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.deepEqual([device.storage.values.size, device.ciphersByKeyId.size], [0, 0]);
    });

    test('resumes its removal after a crash', async () => {
        device.storage.remainingWriteCount = 1;
        await device.services.sessionStore.endSession('signed_out');
        assert.equal(device.state.status, 'failed');

        device.storage.remainingWriteCount = Infinity;
        await device.restart();

        assert.equal(device.state.session, null);
        assert.doesNotMatch(await device.readStoredText(), /"Synced"/);
    });
});

describe('the name and PIN', () => {
    test('change at once while offline', async () => {
        await device.services.account.updateAccount({ pin: NEW_PIN });
        await device.restart();

        assert.equal(await device.services.account.checkPin(PIN), 'wrong');
        assert.equal(await device.services.account.checkPin(NEW_PIN), 'accepted');
    });

    test('reach another device once the connection returns', async () => {
        const otherDevice = await openDevice();
        await device.services.account.updateAccount({ displayName: 'Dr. Costa', pin: NEW_PIN });
        await reconnectDevice();
        await device.services.account.syncAccount();
        await waitUntil(() => otherDevice.state.session.clinician.displayName === 'Dr. Costa');

        assert.equal(await otherDevice.services.account.checkPin(NEW_PIN), 'accepted');
    });

    test('sync at the next sign-in when a 401 ends the session first', async () => {
        await device.services.account.updateAccount({ displayName: 'Dr. Costa', pin: NEW_PIN });
        await endSessionAsUnauthorized();
        await device.restart();
        await device.signIn(email);
        await device.services.account.syncAccount();

        const otherDevice = await openDevice();
        assert.equal(otherDevice.state.session.clinician.displayName, 'Dr. Costa');
        assert.equal(await otherDevice.services.account.checkPin(NEW_PIN), 'accepted');
    });

    test('of an ended session give way, field by field, to a change made on another device', async () => {
        await device.services.account.updateAccount({ displayName: 'Dr. Costa', pin: '9999' });
        await endSessionAsUnauthorized();
        const otherDevice = await openDevice();
        await otherDevice.services.account.updateAccount({ pin: NEW_PIN });
        await otherDevice.services.account.syncAccount();

        await device.signIn(email);

        assert.equal(device.state.session.clinician.displayName, 'Dr. Costa');
        assert.equal(await device.services.account.checkPin(NEW_PIN), 'accepted');
    });

    test('of an ended session do not reach the next clinician', async () => {
        await device.services.account.updateAccount({ displayName: 'Dr. Costa' });
        await endSessionAsUnauthorized();

        await device.signIn(`${randomUUID()}@clinic.example`);

        assert.equal(device.state.session.clinician.displayName, '');
    });

    test('of an ended session leave the device when the account is removed', async () => {
        await reconnectDevice();
        device.isOffline = true;
        await device.services.account.updateAccount({ displayName: 'Dr. Costa' });
        await device.services.sessionStore.endSession('signed_out');
        await reconnectDevice();
        await device.services.sessionStore.cleanUpEndedSessions();
        await removeAccount();
        await device.services.sessionStore.cleanUpEndedSessions();

        assert.doesNotMatch([...device.secureStorage.values.values()].join(), /Dr\. Costa/);
    });
});

describe('a forgotten PIN', () => {
    beforeEach(() => (device.isOffline = false));

    test('is replaced with a fresh code, even after a 401 in Patient mode', async () => {
        await enterPatientMode();
        await revokeEverySession();
        await device.sync();
        await device.services.account.resetPin({ code: await device.requestCode(email), pin: NEW_PIN });
        await device.services.sessionStore.exitPatientMode();
        await device.signIn(email);

        assert.equal(await device.services.account.checkPin(NEW_PIN), 'accepted');
        assert.deepEqual(await listServerLastNames(), ['Queued', 'Synced']);
    });

    test('is kept, with the session, when the code is wrong', async () => {
        await assert.rejects(device.services.account.resetPin({ code: '00000000', pin: NEW_PIN }), { status: 401 });

        assert.equal(await device.services.account.checkPin(PIN), 'accepted');
    });

    test('cannot be replaced during the lockout', async () => {
        const code = await device.requestCode(email);
        for (let attempt = 0; attempt < 5; attempt += 1) {
            await device.services.account.checkPin('0000');
        }

        await assert.rejects(device.services.account.resetPin({ code, pin: NEW_PIN }), /lockoutSecondsLeft/);
    });
});

test('the fifteenth wrong PIN signs the device out and keeps the queue', async () => {
    device.services.lockStore.state.setState({ isIdleLocked: true, wrongPinCount: 14 });

    await device.services.account.checkPin('0000');

    assert.equal(device.state.lastEndReason, 'too_many_wrong_pins');
    assert.match(await device.readStoredText(), /"Queued"/);
});
