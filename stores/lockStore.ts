// The device's locks: Patient mode, the idle lock, and the wrong-PIN lockout that both share.
// All of it is kept in secure storage, so that a restart lifts nothing.

import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/durations';
import type { TLanguage } from '@/domain/languages';
import {
    DEFAULT_IDLE_TIMEOUT_MINUTES,
    hasIdleTimeoutElapsed,
    type IClockReading,
    LOCKOUT_SECONDS,
    MAX_WRONG_PIN_COUNT,
    PIN_ATTEMPTS_PER_LOCKOUT,
} from '@/domain/locks';
import { verifyPin } from '@/domain/pin';
import type { IClock, ISecureStorage } from '@/services/platform/types';
import { createSecureValue } from '@/services/session/secureValue';

export interface IPatientMode {
    patientId: string;
    visitId: string;
    /** The language that the patient chose for this session. Their record's preferred language is the default. */
    language?: TLanguage;
}

export interface ILockState {
    patientMode: IPatientMode | null;
    isIdleLocked: boolean;
    idleTimeoutMinutes: number;
    /** Wrong PINs since the last correct one. */
    wrongPinCount: number;
    lockoutSecondsLeft: number;
}

export type TPinResult = 'accepted' | 'wrong' | 'lockedOut';

interface IStoredLock {
    state: ILockState;
    lastActivity: IClockReading;
}

const AFTER_CORRECT_PIN = { isIdleLocked: false, wrongPinCount: 0, lockoutSecondsLeft: 0 };
/** Locked, so that a session whose stored lock is missing asks for the PIN. */
const INITIAL_STATE: ILockState = {
    ...AFTER_CORRECT_PIN,
    isIdleLocked: true,
    patientMode: null,
    idleTimeoutMinutes: DEFAULT_IDLE_TIMEOUT_MINUTES,
};

/** A periodic write may fail, because the value that stays in storage is then the stricter one. */
function ignoreWriteError(): void {}

export class LockStore {
    readonly state = createStore<ILockState>(() => INITIAL_STATE);

    private readonly clock: IClock;
    private readonly storedLock;
    private readonly runInOrder = pLimit(1);
    private lastActivity: IClockReading;
    private hasUnsavedActivity = false;
    private countdownTimer: ReturnType<typeof setInterval> | undefined;

    constructor(secureStorage: ISecureStorage, clock: IClock) {
        this.clock = clock;
        this.storedLock = createSecureValue<IStoredLock>(secureStorage, 'lock');
        this.lastActivity = this.readClocks();
    }

    async start(): Promise<void> {
        const storedLock = await this.storedLock.read();
        this.lastActivity = storedLock?.lastActivity ?? this.readClocks();
        this.state.setState(storedLock?.state ?? INITIAL_STATE);
        this.lockIfIdle();
        this.restartCountdown();
    }

    /** Resolves once pending writes have finished. */
    async stop(): Promise<void> {
        await this.saveActivity();
        await this.runInOrder(() => clearInterval(this.countdownTimer));
    }

    /** Lifts every lock, Patient mode included. The caller has checked a sign-in code or the PIN. */
    clearLocks(): Promise<void> {
        return this.runInOrder(() => this.unlock({ patientMode: null }));
    }

    /** Has the effect of a correct PIN, for a clinician who has just entered a sign-in code. */
    acceptIdentity(): Promise<void> {
        return this.runInOrder(() => this.unlock());
    }

    /** A correct PIN lifts the idle lock. It leaves Patient mode on, for `clearLocks` to end. */
    checkPin(pin: string, pinHash: string): Promise<TPinResult> {
        return this.runInOrder(async () => {
            const current = this.state.getState();
            if (current.lockoutSecondsLeft > 0) {
                return 'lockedOut';
            }
            const wrongPinCount = current.wrongPinCount + 1;
            const lockoutSecondsLeft = wrongPinCount % PIN_ATTEMPTS_PER_LOCKOUT === 0 ? LOCKOUT_SECONDS : 0;

            // The attempt is stored as wrong before it is checked, so that killing the app cannot undo it.
            await this.write({ wrongPinCount, lockoutSecondsLeft });
            if (await verifyPin(pin, pinHash)) {
                await this.unlock();
                return 'accepted';
            }
            this.state.setState({ wrongPinCount, lockoutSecondsLeft });
            this.restartCountdown();
            return 'wrong';
        });
    }

    /** Never true in Patient mode, so that a patient cannot sign the clinician out. */
    requiresSignIn(): boolean {
        const { patientMode, wrongPinCount } = this.state.getState();
        return patientMode === null && wrongPinCount >= MAX_WRONG_PIN_COUNT;
    }

    enterPatientMode(patientMode: IPatientMode): Promise<void> {
        return this.runInOrder(() => this.commit({ patientMode }));
    }

    /** Does nothing if Patient mode has ended. */
    setPatientModeLanguage(language: TLanguage): Promise<void> {
        return this.runInOrder(async () => {
            const { patientMode } = this.state.getState();
            if (patientMode) {
                await this.commit({ patientMode: { ...patientMode, language } });
            }
        });
    }

    setIdleTimeout(idleTimeoutMinutes: number): Promise<void> {
        return this.runInOrder(() => this.commit({ idleTimeoutMinutes }));
    }

    /** Locks at once, without waiting for storage. */
    lockNow(): void {
        this.state.setState({ isIdleLocked: true });
        this.runInOrder(() => this.write()).catch(ignoreWriteError);
    }

    /** Patient mode has no idle lock, since it already shows nothing but that patient's own activities. */
    lockIfIdle(): void {
        const { isIdleLocked, patientMode, idleTimeoutMinutes } = this.state.getState();
        const canLock = !isIdleLocked && patientMode === null;
        if (canLock && hasIdleTimeoutElapsed(this.lastActivity, this.readClocks(), idleTimeoutMinutes)) {
            this.lockNow();
        }
    }

    /** Checks the timeout first, since timers do not run while the device sleeps. */
    recordActivity(): void {
        this.lockIfIdle();
        if (!this.state.getState().isIdleLocked) {
            this.lastActivity = this.readClocks();
            this.hasUnsavedActivity = true;
        }
    }

    async saveActivity(): Promise<void> {
        if (this.hasUnsavedActivity) {
            await this.runInOrder(() => this.write()).catch(ignoreWriteError);
        }
    }

    private readClocks(): IClockReading {
        return { wallMs: this.clock.getNow().getTime(), monotonicMs: this.clock.getMonotonicMs() };
    }

    private write(changes: Partial<ILockState> = {}): Promise<void> {
        this.hasUnsavedActivity = false;
        return this.storedLock.write({
            state: { ...this.state.getState(), ...changes },
            lastActivity: this.lastActivity,
        });
    }

    /** Applies `changes` only once they are stored. */
    private async commit(changes: Partial<ILockState>): Promise<void> {
        await this.write(changes);
        this.state.setState(changes);
    }

    private async unlock(changes: Partial<ILockState> = {}): Promise<void> {
        this.lastActivity = this.readClocks();
        await this.commit({ ...AFTER_CORRECT_PIN, ...changes });
        clearInterval(this.countdownTimer);
    }

    /** Counts on the monotonic clock and stores the seconds left, so time passes only while the app runs. */
    private restartCountdown(): void {
        clearInterval(this.countdownTimer);
        const durationMs = this.state.getState().lockoutSecondsLeft * SECOND_MS;
        if (durationMs === 0) {
            return;
        }
        const deadlineMs = this.clock.getMonotonicMs() + durationMs;
        this.countdownTimer = setInterval(() => {
            const remainingMs = Math.max(0, deadlineMs - this.clock.getMonotonicMs());
            this.state.setState({ lockoutSecondsLeft: Math.ceil(remainingMs / SECOND_MS) });
            this.runInOrder(() => this.write()).catch(ignoreWriteError);
            if (remainingMs === 0) {
                clearInterval(this.countdownTimer);
            }
        }, SECOND_MS);
    }
}
