// Reading and changing the account, and requesting and cancelling its deletion.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { startTestServer, type TTestServer } from '@/test/support/server';
import { waitForSocketEvent } from '@/test/support/serverClient';

describe('account', () => {
    let server: TTestServer;
    before(async () => {
        server = await startTestServer();
    });
    after(() => server.close());

    it('changes only the fields in the request', async () => {
        const device = await server.signIn();
        await device.request('PATCH', '/account', { displayName: ' Ana Núñez ', pinHash: 'first-hash' });

        await device.request('PATCH', '/account', { pinHash: 'second-hash' });

        const { body } = await device.request('GET', '/account');
        assert.deepEqual(body, { ...device.clinician, displayName: 'Ana Núñez', pinHash: 'second-hash' });
    });

    it('ignores fields that a clinician may not set', async () => {
        const device = await server.signIn();

        const { body } = await device.request('PATCH', '/account', {
            authUserId: 'other@clinic.example',
            deletionRequestedAt: '2020-01-01T00:00:00.000Z',
        });

        assert.deepEqual(body, device.clinician);
    });

    for (const [displayName, reason] of [
        ['A', 'name_too_short'],
        ['A'.repeat(81), 'too_long'],
        ['A\0a', 'unsupported_character'],
        [null, 'required'],
    ]) {
        it(`refuses a displayName with reason ${reason}`, async () => {
            const device = await server.signIn();

            const { status, body } = await device.request('PATCH', '/account', { displayName });

            assert.deepEqual([status, body.error.issue.field, body.error.issue.reason], [400, 'displayName', reason]);
        });
    }

    it("announces a change to the clinician's own devices only", async () => {
        const device = await server.signIn();
        const otherClinician = await server.signIn();
        const ownSocket = await (await server.signIn(device.email)).connectSocket();
        const otherSocket = await otherClinician.connectSocket();
        const otherEvents = [];
        otherSocket.onAny((eventName) => otherEvents.push(eventName));

        await Promise.all([
            waitForSocketEvent(ownSocket, 'accountChanged'),
            device.request('PATCH', '/account', { pinHash: 'new-hash' }),
        ]);

        // Events arrive in order, so a misdirected one would precede this disconnection.
        await Promise.all([
            waitForSocketEvent(otherSocket, 'disconnect'),
            otherClinician.request('POST', '/auth/signout'),
        ]);
        assert.deepEqual(otherEvents, []);
    });

    it('signs out every device on a deletion request', async () => {
        const phone = await server.signIn();
        const tablet = await server.signIn(phone.email);
        const disconnection = waitForSocketEvent(await tablet.connectSocket(), 'disconnect');

        await phone.request('POST', '/account/deletion');

        assert.equal(await disconnection, 'io server disconnect');
        assert.equal((await phone.request('GET', '/account')).body.error.code, 'session_revoked');
        assert.equal((await tablet.request('GET', '/account')).body.error.code, 'session_revoked');
    });

    it('keeps the date of a deletion request after a new sign-in and a repeated request', async () => {
        const device = await server.signIn();
        const { deletionRequestedAt } = (await device.request('POST', '/account/deletion')).body;
        server.clock.advanceTime(DAY_MS);

        const newSession = await server.signIn(device.email);
        const { body } = await newSession.request('POST', '/account/deletion');

        assert.notEqual(deletionRequestedAt, null);
        assert.equal(newSession.clinician.deletionRequestedAt, deletionRequestedAt);
        assert.equal(body.deletionRequestedAt, deletionRequestedAt);
    });

    it('cancels a deletion request', async () => {
        const device = await server.signIn();
        await device.request('POST', '/account/deletion');
        const newSession = await server.signIn(device.email);

        const { body } = await newSession.request('DELETE', '/account/deletion');

        assert.deepEqual(body, device.clinician);
    });
});
