// The signed-in session as the device stores it, and what each way of ending it removes.

import type { IClinician, ISignInResponse } from '@/domain/api/account';
import type { TAuthErrorCode } from '@/domain/api/errors';
import type { TAccountChanges } from '@/services/api/accountApi';
import type { TRemovalScope } from '@/services/session/types';

export type TSessionEndReason = TAuthErrorCode | 'signed_out' | 'deletion_requested' | 'too_many_wrong_pins';

export interface ISession {
    token: string;
    /** The account as last fetched, with `pendingChanges` applied. */
    clinician: IClinician;
    /** A name or PIN that was changed on this device and has not reached the server. */
    pendingChanges: TAccountChanges | null;
    /** The name and PIN hash as last fetched. */
    serverValues: Required<TAccountChanges>;
    /** Stored before any data is removed, so that the removal resumes after Patient mode or a crash. */
    endReason: TSessionEndReason | null;
}

export const REMOVAL_SCOPES: Record<TSessionEndReason, TRemovalScope | null> = {
    unauthorized: null,
    signed_out: 'synced',
    session_revoked: 'synced',
    deletion_requested: 'synced',
    too_many_wrong_pins: 'synced',
    account_removed: 'all',
};

/** The reasons that imply that the server has already revoked the session's token. */
export const REVOKED_END_REASONS: TSessionEndReason[] = ['session_revoked', 'deletion_requested', 'account_removed'];

const SCOPES_BY_SIZE = [null, 'synced', 'all'];

/** Keeps the first reason, unless `next` removes more data. */
export function mergeEndReasons(current: TSessionEndReason | null, next: TSessionEndReason): TSessionEndReason {
    const getSize = (reason: TSessionEndReason): number => SCOPES_BY_SIZE.indexOf(REMOVAL_SCOPES[reason]);
    return current === null || getSize(next) > getSize(current) ? next : current;
}

function pickServerValues({ displayName, pinHash }: IClinician): ISession['serverValues'] {
    return { displayName, pinHash };
}

export function createSession({ token, clinician }: ISignInResponse): ISession {
    return { token, clinician, pendingChanges: null, serverValues: pickServerValues(clinician), endReason: null };
}

export function applyLocalChanges(session: ISession, changes: TAccountChanges): ISession {
    return {
        ...session,
        clinician: { ...session.clinician, ...changes },
        pendingChanges: { ...session.pendingChanges, ...changes },
    };
}

/** Takes in the server's response to a request that carried `sentChanges`. Changes made since then stay pending. */
export function applyServerAccount(
    session: ISession,
    account: IClinician,
    sentChanges: TAccountChanges | null,
): ISession {
    const pendingChanges = session.pendingChanges === sentChanges ? null : session.pendingChanges;
    const clinician = { ...account, ...pendingChanges };
    return { ...session, clinician, pendingChanges, serverValues: pickServerValues(account) };
}

export function isAccountSetUp({ displayName, pinHash }: IClinician): boolean {
    return displayName !== '' && pinHash !== '';
}
