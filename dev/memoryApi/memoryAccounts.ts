// The stand-in's accounts, sign-in codes and sessions.

import { randomInt, randomUUID } from 'node:crypto';

import { MemorySync } from '@/dev/memoryApi/memorySync';
import {
    SIGN_IN_CODE_LENGTH,
    type IClinician,
    type IDeviceSession,
    type ISignInRequest,
    type ISignInResponse,
} from '@/domain/api/account';
import { AuthError } from '@/server/auth/authError';
import { HttpError } from '@/server/http/httpError';
import { Listeners } from '@/services/records/listeners';

export interface IMemoryAccount {
    clinician: IClinician;
    /** Each account has its own records, which is the stand-in's owner filter. */
    sync: MemorySync;
    changeListeners: Listeners<number>;
    accountListeners: Listeners;
}

export interface IMemorySession extends Omit<IDeviceSession, 'isCurrent'> {
    account: IMemoryAccount;
    isRevoked: boolean;
}

function normalizeAddress(email: string): string {
    return email.trim().toLowerCase();
}

export class MemoryAccounts {
    private readonly accountsByEmail = new Map<string, IMemoryAccount>();
    private readonly codesByEmail = new Map<string, string>();
    private readonly sessionsByToken = new Map<string, IMemorySession>();

    issueCode(email: string): void {
        const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
        this.codesByEmail.set(normalizeAddress(email), code);
    }

    getCode(email: string): string | undefined {
        return this.codesByEmail.get(normalizeAddress(email));
    }

    exchangeCode({ email, code, deviceName }: ISignInRequest): ISignInResponse {
        if (!code || code !== this.getCode(email)) {
            throw new HttpError(401, 'invalid_code', 'The code is wrong or has been used.');
        }
        this.codesByEmail.delete(normalizeAddress(email));
        return this.createSession(email, deviceName);
    }

    createSession(email: string, deviceName = ''): ISignInResponse {
        const createdAt = new Date().toISOString();
        const account = this.findOrCreateAccount(normalizeAddress(email), createdAt);
        const token = randomUUID();
        const session = { id: randomUUID(), deviceName, createdAt, lastUsedAt: createdAt, account, isRevoked: false };
        this.sessionsByToken.set(token, session);
        return { token, clinician: account.clinician };
    }

    findSession(token: string): IMemorySession | undefined {
        return this.sessionsByToken.get(token);
    }

    authenticateToken(token: string): IMemorySession {
        const session = this.findSession(token);
        if (!session || session.isRevoked) {
            throw new AuthError(session ? 'session_revoked' : 'unauthorized');
        }
        return session;
    }

    listSessions(account: IMemoryAccount): IMemorySession[] {
        return [...this.sessionsByToken.values()].filter(
            (session) => session.account === account && !session.isRevoked,
        );
    }

    private findOrCreateAccount(authUserId: string, createdAt: string): IMemoryAccount {
        const account = this.accountsByEmail.get(authUserId) ?? {
            clinician: {
                id: randomUUID(),
                authUserId,
                displayName: '',
                pinHash: '',
                createdAt,
                deletionRequestedAt: null,
            },
            sync: new MemorySync(),
            changeListeners: new Listeners<number>(),
            accountListeners: new Listeners(),
        };
        this.accountsByEmail.set(authUserId, account);
        return account;
    }
}
