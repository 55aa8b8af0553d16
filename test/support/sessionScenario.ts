// A signed-in device and the real server, with the steps that end or change the device's session.

import { randomUUID } from 'node:crypto';
import { after, afterEach, before, beforeEach } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { startTestServer } from '@/test/support/server';
import { SessionDevice } from '@/test/support/sessionDevice';
import { createContractClient } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

export const PIN = '2468';

/** Registers the hooks of a test file. Call it before the file's own `beforeEach`. */
export function setUpSessionScenario() {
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

    return {
        getScenario: () => ({ server, email, device }),
        openDevice,
        listServerLastNames,
        revokeEverySession,
        removeAccount,
        reconnectDevice,
        waitForSignIn,
        endSessionAsUnauthorized,
        enterPatientMode,
    };
}
