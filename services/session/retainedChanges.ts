// A name or PIN that had not synced when its session ended. Like a queued edit, it waits for the next sign-in.

import type { ISignInResponse } from '@/domain/api/account';
import type { TAccountChanges } from '@/services/api/accountApi';
import type { ISecureStorage } from '@/services/platform/types';
import { createSecureValue, type ISecureValue } from '@/services/session/secureValue';
import { applyLocalChanges, createSession, type ISession } from '@/services/session/session';

type TRetainedChanges = Pick<ISession, 'pendingChanges' | 'serverValues'>;

export function createRetainedChangesValue(
    secureStorage: ISecureStorage,
    clinicianId: string,
): ISecureValue<TRetainedChanges> {
    return createSecureValue(secureStorage, `accountChanges.${clinicianId}`);
}

/** Drops the retained change of a field that another device has changed since, so that an old PIN never returns. */
export function createSessionWithChanges(response: ISignInResponse, retained: TRetainedChanges | null): ISession {
    const session = createSession(response);
    const entries = Object.entries(retained?.pendingChanges ?? {}) as [keyof TAccountChanges, string][];
    const validEntries = entries.filter(([field]) => retained?.serverValues[field] === session.serverValues[field]);
    return validEntries.length > 0 ? applyLocalChanges(session, Object.fromEntries(validEntries)) : session;
}
