// What a clinician does with the account: sign in, prove the PIN, and change the name, the PIN or a deletion request.

import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';

import type { IClinician, ISignInResponse } from '@/domain/api/account';
import { hashPin } from '@/domain/pin';
import {
    cancelAccountDeletion,
    fetchAccount,
    patchAccount,
    requestAccountDeletion,
    type TAccountChanges,
} from '@/services/api/accountApi';
import { exchangeSignInCode, revokeToken } from '@/services/api/authApi';
import type { IPlatform } from '@/services/platform/types';
import { applyLocalChanges, applyServerAccount, type ISession } from '@/services/session/session';
import type { LockStore, TPinResult } from '@/stores/lockStore';
import type { SessionStore } from '@/stores/sessionStore';

export interface IAccountUpdate {
    displayName?: string;
    pin?: string;
}

export interface IAccountActions {
    signIn: (credentials: { email: string; code: string }) => Promise<void>;
    checkPin: (pin: string) => Promise<TPinResult>;
    /** Takes effect on this device at once, with or without a network. */
    updateAccount: (update: IAccountUpdate) => Promise<void>;
    /** Sets a new PIN after verifying a new sign-in code, with the effect of a correct PIN. */
    resetPin: (request: { code: string; pin: string }) => Promise<void>;
    requestDeletion: () => Promise<void>;
    cancelDeletion: () => Promise<void>;
    /** Sends pending account changes, or else fetches the account. Never rejects: the next call retries. */
    syncAccount: () => Promise<void>;
}

interface IAccountActionsOptions {
    platform: Pick<IPlatform, 'createId' | 'deviceName' | 'network'>;
    http: AxiosInstance;
    sessionStore: SessionStore;
    lockStore: LockStore;
}

export function createAccountActions(options: IAccountActionsOptions): IAccountActions {
    const { platform, http, sessionStore, lockStore } = options;
    /** Runs one account request at a time, so that a late response never replaces a newer one. */
    const runInOrder = pLimit(1);

    function getSession(): ISession {
        const { session } = sessionStore.state.getState();
        if (session === null) {
            throw new Error('This account action requires a signed-in session.');
        }
        return session;
    }

    function saveAccount(token: string, account: IClinician, sentChanges: TAccountChanges | null): Promise<void> {
        return sessionStore.updateSession(token, (session) => applyServerAccount(session, account, sentChanges));
    }

    async function exchangeAccount(): Promise<void> {
        const { session } = sessionStore.state.getState();
        if (session === null || session.endReason !== null || !platform.network.isOnline()) {
            return;
        }
        const { token, pendingChanges } = session;
        const account = pendingChanges === null ? await fetchAccount(http) : await patchAccount(http, pendingChanges);
        await saveAccount(token, account, pendingChanges);
    }

    function syncAccount(): Promise<void> {
        return runInOrder(exchangeAccount).catch(() => undefined);
    }

    async function saveChanges(changes: TAccountChanges): Promise<void> {
        await sessionStore.updateSession(getSession().token, (session) => applyLocalChanges(session, changes));
        void syncAccount();
    }

    /** Uses `reauthentication.token`, since the session's token may already have been refused in Patient mode. */
    async function replacePin(reauthentication: ISignInResponse, pin: string): Promise<void> {
        if (reauthentication.clinician.id !== getSession().clinician.id) {
            // The address signed in to a new account, so the account on this device has been removed.
            await sessionStore.endSession('account_removed');
            return;
        }
        const changes = { pinHash: await hashPin(pin, platform.createId()) };
        await patchAccount(http, changes, reauthentication.token);
        await saveChanges(changes);
    }

    return {
        syncAccount,
        async updateAccount({ pin, ...changes }) {
            const pinChanges = pin === undefined ? {} : { pinHash: await hashPin(pin, platform.createId()) };
            await saveChanges({ ...changes, ...pinChanges });
        },
        async signIn(credentials) {
            const response = await exchangeSignInCode(http, { ...credentials, deviceName: platform.deviceName });
            await sessionStore.beginSession(response);
        },
        async checkPin(pin) {
            const result = await lockStore.checkPin(pin, getSession().clinician.pinHash);
            if (lockStore.requiresSignIn()) {
                await sessionStore.endSession('too_many_wrong_pins');
            }
            return result;
        },
        async resetPin({ code, pin }) {
            if (lockStore.state.getState().lockoutSecondsLeft > 0) {
                throw new Error('resetPin is not allowed while lockoutSecondsLeft is above 0.');
            }
            const reauthentication = await exchangeSignInCode(http, { email: getSession().clinician.authUserId, code });
            try {
                await replacePin(reauthentication, pin);
            } finally {
                // If this fails, the token is stored nowhere and expires unused.
                revokeToken(http, reauthentication.token).catch(() => undefined);
            }
            await lockStore.acceptIdentity();
        },
        requestDeletion: () =>
            runInOrder(async () => {
                await requestAccountDeletion(http);
                await sessionStore.endSession('deletion_requested');
                // Another request's 401 can end the session first, with a less specific reason.
                sessionStore.state.setState({ lastEndReason: 'deletion_requested' });
            }),
        cancelDeletion: () =>
            runInOrder(async () => {
                const { token } = getSession();
                await saveAccount(token, await cancelAccountDeletion(http), null);
            }),
    };
}
