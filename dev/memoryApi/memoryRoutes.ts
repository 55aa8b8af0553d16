// The endpoints of the stand-in. A handler returns the response body, or throws an HttpError.

import type { IMemoryAccount, IMemorySession, MemoryAccounts } from '@/dev/memoryApi/memoryAccounts';
import type { IClinician, ICodeRequest, IDeviceSession, ISignInRequest } from '@/domain/api/account';
import { pullQuerySchema, pushRequestSchema } from '@/domain/sync/requests';
import { parseInput } from '@/server/http/parseInput';
import { loadReferenceIndex } from '@/server/reference/referenceIndex';
import { loadStarterCatalog } from '@/server/starter/starterCatalog';
import type { TAccountChanges } from '@/services/api/accountApi';

export interface IMemoryRequest {
    query: Record<string, string>;
    body: unknown;
    /** The last segment of the path, for a route that ends in `/:id`. */
    id: string;
}

/** Keyed by method and path, such as `GET /account`. */
type TPublicRoutes = Record<string, (request: IMemoryRequest) => unknown>;
type TClinicianRoutes = Record<string, (request: IMemoryRequest, session: IMemorySession) => unknown>;

function updateClinician(account: IMemoryAccount, changes: Partial<IClinician>): IClinician {
    account.clinician = { ...account.clinician, ...changes };
    account.accountListeners.emit();
    return account.clinician;
}

function revokeSession(session: IMemorySession): void {
    session.isRevoked = true;
    session.account.accountListeners.emit();
}

function describeSession({ id, deviceName, createdAt, lastUsedAt }: IMemorySession, currentId: string): IDeviceSession {
    return { id, deviceName, createdAt, lastUsedAt, isCurrent: id === currentId };
}

export function createPublicRoutes(accounts: MemoryAccounts): TPublicRoutes {
    return {
        'GET /health': () => ({ status: 'ok' }),
        'POST /auth/code': ({ body }) => accounts.issueCode((body as ICodeRequest).email),
        'POST /auth/signin': ({ body }) => accounts.exchangeCode(body as ISignInRequest),
    };
}

export function createClinicianRoutes(accounts: MemoryAccounts): TClinicianRoutes {
    return {
        'POST /auth/signout': (_request, session) => revokeSession(session),
        'GET /account': (_request, { account }) => account.clinician,
        'PATCH /account': ({ body }, { account }) => updateClinician(account, body as TAccountChanges),
        'POST /account/deletion': (_request, { account }) => {
            accounts.listSessions(account).forEach(revokeSession);
            return updateClinician(account, { deletionRequestedAt: new Date().toISOString() });
        },
        'DELETE /account/deletion': (_request, { account }) => updateClinician(account, { deletionRequestedAt: null }),
        'GET /account/sessions': (_request, { account, id }) => ({
            sessions: accounts.listSessions(account).map((session) => describeSession(session, id)),
        }),
        'DELETE /account/sessions/:id': ({ id }, { account }) =>
            accounts
                .listSessions(account)
                .filter((session) => session.id === id)
                .forEach(revokeSession),
        'GET /reference': ({ query }) => loadReferenceIndex().getInfo(query.code),
        'GET /reference/suggestions': ({ query }) => ({ suggestions: loadReferenceIndex().suggestCodes(query.name) }),
        'GET /starter': () => ({ topics: loadStarterCatalog().summaries }),
        'GET /starter/:id': ({ id }) => loadStarterCatalog().getTopic(id),
        // The stand-in stores no media files.
        'POST /starter/videos': () => undefined,
        'GET /sync': ({ query }, { account }) => account.sync.pullPage(parseInput(pullQuerySchema, query)),
        'POST /sync': async ({ body }, { account, id }) => {
            const context = { ownerId: account.clinician.id, sessionId: id, now: new Date() };
            const response = await account.sync.pushEdits(parseInput(pushRequestSchema, body), context);
            if (response.results.some(({ ok }) => ok)) {
                account.changeListeners.emit(response.lastStamp);
            }
            return response;
        },
    };
}
