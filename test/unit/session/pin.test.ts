import assert from 'node:assert/strict';
import { pbkdf2Sync } from 'node:crypto';
import { test } from 'node:test';

import { hashPin, verifyPin } from '@/domain/pin';

test('a hash matches its own PIN and no other', async () => {
    const pinHash = await hashPin('0420', 'salt');

    assert.equal(await verifyPin('0420', pinHash), true);
    assert.equal(await verifyPin('0421', pinHash), false);
});

test("the digest equals OpenSSL's PBKDF2 for the stated salt and iteration count", async () => {
    const [, iterationCount, salt, digest] = (await hashPin('0420', 'salt')).split('$');

    assert.equal(digest, pbkdf2Sync('0420', salt, Number(iterationCount), 32, 'sha256').toString('hex'));
});

test('a hash is verified with the iteration count that it states', async () => {
    assert.equal(await verifyPin('0420', await hashPin('0420', 'salt', 7)), true);
});

test('no PIN matches a malformed hash', async () => {
    for (const pinHash of ['', '0420', 'pbkdf2-sha256$0$salt$00', `pbkdf2-sha256$999999999$salt$${'0'.repeat(64)}`]) {
        assert.equal(await verifyPin('0420', pinHash), false);
    }
});
