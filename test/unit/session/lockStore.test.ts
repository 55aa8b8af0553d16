import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@/domain/durations';
import { hashPin } from '@/domain/pin';
import { LockStore } from '@/stores/lockStore';
import { createMemorySecureStorage } from '@/test/support/memorySecureStorage';

const PIN = '2468';
const PATIENT_MODE = { patientId: 'patient-1', visitId: 'visit-1' };

let secureStorage, wallMs, monotonicMs, lockStore, pinHash;

/** Starts a new store on the same storage without stopping the old one, as when the app is killed. */
async function restartApp() {
    await setImmediate();
    mock.timers.reset();
    mock.timers.enable({ apis: ['setInterval'] });
    monotonicMs = 0;
    lockStore = new LockStore(secureStorage, { getNow: () => new Date(wallMs), getMonotonicMs: () => monotonicMs });
    await lockStore.start();
}

function advanceTime(durationMs) {
    wallMs += durationMs;
    monotonicMs += durationMs;
    mock.timers.tick(1_000);
    lockStore.lockIfIdle();
}

async function enterWrongPins(count) {
    for (let index = 0; index < count; index += 1) {
        assert.equal(await lockStore.checkPin('0000', pinHash), 'wrong');
    }
}

async function enterFifteenWrongPins() {
    for (let round = 0; round < 3; round += 1) {
        assert.equal(lockStore.requiresSignIn(), false);
        await enterWrongPins(5);
        advanceTime(MINUTE_MS);
    }
}

function getState() {
    return lockStore.state.getState();
}

beforeEach(async () => {
    secureStorage = createMemorySecureStorage();
    wallMs = Date.UTC(2026, 0, 1);
    pinHash = await hashPin(PIN, 'salt', 1);
    await restartApp();
    await lockStore.clearLocks();
});

afterEach(() => mock.timers.reset());

describe('Patient mode', () => {
    beforeEach(() => lockStore.enterPatientMode(PATIENT_MODE));

    test('survives a restart', async () => {
        await restartApp();

        assert.deepEqual(getState().patientMode, PATIENT_MODE);
    });

    test('a language chosen after the exit does not restore the lock', async () => {
        await lockStore.clearLocks();

        await lockStore.setPatientModeLanguage('es');

        assert.equal(getState().patientMode, null);
    });

    test('four wrong PINs, a restart and one more lock the exit for 60 s', async () => {
        await enterWrongPins(4);
        await restartApp();
        await enterWrongPins(1);

        assert.equal(getState().lockoutSecondsLeft, 60);
    });

    test('has no idle lock', () => {
        advanceTime(60 * MINUTE_MS);

        assert.equal(getState().isIdleLocked, false);
    });

    test('fifteen wrong PINs do not require a sign-in', async () => {
        await enterFifteenWrongPins();

        assert.equal(lockStore.requiresSignIn(), false);
    });
});

describe('the lockout', () => {
    beforeEach(() => enterWrongPins(5));

    test('refuses the correct PIN until 60 s have passed', async () => {
        advanceTime(59_000);
        assert.equal(await lockStore.checkPin(PIN, pinHash), 'lockedOut');

        advanceTime(1_000);
        assert.equal(await lockStore.checkPin(PIN, pinHash), 'accepted');
    });

    test('ignores a wall clock that is moved forward', () => {
        wallMs += 60 * MINUTE_MS;
        advanceTime(1_000);

        assert.equal(getState().lockoutSecondsLeft, 59);
    });

    test('resumes from the seconds left after a restart', async () => {
        advanceTime(20_000);
        wallMs += 60 * MINUTE_MS;
        await restartApp();
        advanceTime(1_000);

        assert.equal(getState().lockoutSecondsLeft, 39);
    });

    test('starts again after five more wrong PINs', async () => {
        advanceTime(MINUTE_MS);
        await enterWrongPins(5);

        assert.equal(getState().lockoutSecondsLeft, 60);
    });
});

describe('a PIN attempt', () => {
    test('that is correct on the fifth try leaves no count and no lockout', async () => {
        await enterWrongPins(4);
        await lockStore.checkPin(PIN, pinHash);
        await restartApp();

        assert.deepEqual([getState().wrongPinCount, getState().lockoutSecondsLeft], [0, 0]);
    });

    test('is not checked when it cannot be counted', async () => {
        secureStorage.setItem = () => Promise.reject(new Error('Storage is full.'));

        await assert.rejects(lockStore.checkPin(PIN, pinHash), /Storage is full/);
    });

    test('is counted when others run concurrently', async () => {
        const results = await Promise.all(Array.from({ length: 6 }, () => lockStore.checkPin('0000', pinHash)));

        assert.deepEqual(results, ['wrong', 'wrong', 'wrong', 'wrong', 'wrong', 'lockedOut']);
    });
});

describe('the idle lock', () => {
    test('engages after 15 minutes without activity', () => {
        advanceTime(10 * MINUTE_MS);
        lockStore.recordActivity();
        advanceTime(15 * MINUTE_MS - 1);
        assert.equal(getState().isIdleLocked, false);

        advanceTime(1);
        assert.equal(getState().isIdleLocked, true);
    });

    test('uses the chosen timeout after a restart', async () => {
        await lockStore.setIdleTimeout(1);
        await restartApp();
        advanceTime(MINUTE_MS);

        assert.equal(getState().isIdleLocked, true);
    });

    test('engages on the first touch after the device has slept', () => {
        wallMs += 16 * MINUTE_MS;
        lockStore.recordActivity();

        assert.equal(getState().isIdleLocked, true);
    });

    test('engages when the wall clock is held back', () => {
        monotonicMs += 15 * MINUTE_MS;
        lockStore.lockIfIdle();

        assert.equal(getState().isIdleLocked, true);
    });

    for (const [elapsedMinutes, expectedIsLocked] of [
        [14, false],
        [15, true],
        [-1, true],
    ]) {
        test(`isIdleLocked is ${expectedIsLocked} after a restart ${elapsedMinutes} minutes later`, async () => {
            advanceTime(10 * MINUTE_MS);
            lockStore.recordActivity();
            await lockStore.saveActivity();
            wallMs += elapsedMinutes * MINUTE_MS;
            await restartApp();

            assert.equal(getState().isIdleLocked, expectedIsLocked);
        });
    }

    test('stays engaged after the clock is set back and the app restarts', async () => {
        advanceTime(15 * MINUTE_MS);
        wallMs -= 15 * MINUTE_MS;
        await restartApp();

        assert.equal(getState().isIdleLocked, true);
    });

    test('engages when the stored lock is missing', async () => {
        secureStorage.values.clear();
        await restartApp();

        assert.equal(getState().isIdleLocked, true);
    });

    test('requires a sign-in after fifteen wrong PINs', async () => {
        lockStore.lockNow();
        await enterFifteenWrongPins();

        assert.equal(lockStore.requiresSignIn(), true);
    });
});
