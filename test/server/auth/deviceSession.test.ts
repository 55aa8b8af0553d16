// What a device keeps and removes when its session ends.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { PIN, setUpSessionScenario } from '@/test/support/sessionScenario';
import { createContractClient } from '@/test/support/syncServer';

const {
    getScenario,
    listServerLastNames,
    revokeEverySession,
    removeAccount,
    reconnectDevice,
    waitForSignIn,
    endSessionAsUnauthorized,
    enterPatientMode,
} = setUpSessionScenario();
let server, email, device;

beforeEach(() => {
    ({ server, email, device } = getScenario());
});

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

test('the fifteenth wrong PIN signs the device out and keeps the queue', async () => {
    device.services.lockStore.state.setState({ isIdleLocked: true, wrongPinCount: 14 });

    await device.services.account.checkPin('0000');

    assert.equal(device.state.lastEndReason, 'too_many_wrong_pins');
    assert.match(await device.readStoredText(), /"Queued"/);
});
