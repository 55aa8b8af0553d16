// The tokens of sessions that have ended on this device. A token is kept until the server has revoked it, and while
// its clinician's queued edits are stored here, since only that token can detect the removal of the account.

import type { TAuthErrorCode } from '@/domain/api/errors';
import { getAuthErrorCode } from '@/services/api/apiError';
import type { ISecureStorage } from '@/services/platform/types';
import { createSecureValue } from '@/services/session/secureValue';

export interface IEndedSession {
    clinicianId: string;
    token: string;
    /** The session ended for a reason that leaves the synced records on the device. */
    hasCopy: boolean;
}

export type TTokenAnswer = TAuthErrorCode | 'accepted';

interface IEndedSessionList {
    list(): Promise<IEndedSession[]>;
    add(endedSession: IEndedSession): Promise<void>;
    remove(token: string): Promise<void>;
}

/** Keeps the stored value under the 2,048 bytes that some versions of iOS accept. */
const MAX_ENDED_SESSION_COUNT = 12;

export function createEndedSessionList(secureStorage: ISecureStorage): IEndedSessionList {
    const storedList = createSecureValue<IEndedSession[]>(secureStorage, 'endedSessions');

    async function listSessions(): Promise<IEndedSession[]> {
        return (await storedList.read()) ?? [];
    }

    async function listOthers(token: string): Promise<IEndedSession[]> {
        return (await listSessions()).filter((endedSession) => endedSession.token !== token);
    }

    return {
        list: listSessions,
        async add(endedSession) {
            const others = await listOthers(endedSession.token);
            await storedList.write([...others, endedSession].slice(-MAX_ENDED_SESSION_COUNT));
        },
        async remove(token) {
            await storedList.write(await listOthers(token));
        },
    };
}

/** Resolves to how the server treated the token of `request`, or to null when it gave no answer. */
export function getTokenAnswer(request: Promise<unknown>): Promise<TTokenAnswer | null> {
    return request.then(() => 'accepted', getAuthErrorCode);
}
