// Changing the account's name and PIN from a device, online and offline.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { PIN, setUpSessionScenario } from '@/test/support/sessionScenario';
import { waitUntil } from '@/test/support/waitUntil';

const NEW_PIN = '1357';

const {
    getScenario,
    openDevice,
    listServerLastNames,
    revokeEverySession,
    removeAccount,
    reconnectDevice,
    endSessionAsUnauthorized,
    enterPatientMode,
} = setUpSessionScenario();
let email, device;

beforeEach(() => {
    ({ email, device } = getScenario());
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

    test('of an ended session are overridden, field by field, by a change made on another device', async () => {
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
