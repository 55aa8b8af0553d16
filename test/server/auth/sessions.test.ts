// Sessions: the list of devices, signing one out, and the expiry of unused tokens.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { SESSION_IDLE_DAYS } from '@/server/auth/sessions';
import { startTestServer, type TTestServer } from '@/test/support/server';
import { waitForSocketEvent } from '@/test/support/serverClient';

describe('sessions', () => {
    let server: TTestServer;
    before(async () => {
        server = await startTestServer();
    });
    after(() => server.close());

    async function signInTwoDevices() {
        const phone = await server.signIn(undefined, 'Phone');
        const tablet = await server.signIn(phone.email, 'Tablet');
        const { body } = await phone.request('GET', '/account/sessions');
        return { phone, tablet, tabletSessionId: body.sessions.find((session) => !session.isCurrent).id };
    }

    async function listDeviceNames(device) {
        const { body } = await device.request('GET', '/account/sessions');
        return body.sessions.map((session) => session.deviceName);
    }

    it('lists each device and marks the current one', async () => {
        const { phone } = await signInTwoDevices();

        const { body } = await phone.request('GET', '/account/sessions');

        const isCurrentByName = Object.fromEntries(
            body.sessions.map((session) => [session.deviceName, session.isCurrent]),
        );
        assert.deepEqual(isCurrentByName, { Phone: true, Tablet: false });
        assert.deepEqual(Object.keys(body.sessions[0]), ['id', 'deviceName', 'createdAt', 'lastUsedAt', 'isCurrent']);
    });

    it('ends only the current session on sign-out', async () => {
        const { phone, tablet } = await signInTwoDevices();

        const response = await phone.request('POST', '/auth/signout');

        assert.equal(response.status, 204);
        assert.deepEqual(await listDeviceNames(tablet), ['Tablet']);
    });

    it('answers session_revoked to a device that was signed out from another', async () => {
        const { phone, tablet, tabletSessionId } = await signInTwoDevices();

        await phone.request('DELETE', `/account/sessions/${tabletSessionId}`);

        const response = await tablet.request('GET', '/account');
        assert.deepEqual([response.status, response.body.error.code], [401, 'session_revoked']);
    });

    it('closes only the socket of the device that was signed out', async () => {
        const { phone, tablet, tabletSessionId } = await signInTwoDevices();
        const phoneSocket = await phone.connectSocket();
        const disconnection = waitForSocketEvent(await tablet.connectSocket(), 'disconnect');

        await phone.request('DELETE', `/account/sessions/${tabletSessionId}`);

        assert.equal(await disconnection, 'io server disconnect');
        assert.equal(phoneSocket.connected, true);
    });

    it('answers 404 to a malformed session id', async () => {
        const device = await server.signIn();

        const response = await device.request('DELETE', '/account/sessions/not-a-uuid');

        assert.equal(response.status, 404);
    });

    it('expires an unused token and keeps one that is in use', async () => {
        const { phone, tablet } = await signInTwoDevices();

        server.clock.advanceTime((SESSION_IDLE_DAYS - 1) * DAY_MS);
        await phone.request('GET', '/account');
        server.clock.advanceTime(DAY_MS);

        const response = await tablet.request('GET', '/account');
        assert.deepEqual([response.status, response.body.error.code], [401, 'unauthorized']);
        assert.deepEqual(await listDeviceNames(phone), ['Phone']);
    });
});
