// Who is signed in on this device, and the lifecycle of that clinician's services and local data.

import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ISignInResponse } from '@/domain/api/account';
import { fetchAccount } from '@/services/api/accountApi';
import { revokeToken } from '@/services/api/authApi';
import type { IPlatform } from '@/services/platform/types';
import type { IClinicianData } from '@/services/session/clinicianData';
import type { IClinicianServices } from '@/services/session/clinicianServices';
import {
    createEndedSessionList,
    getTokenAnswer,
    type IEndedSession,
    type TTokenAnswer,
} from '@/services/session/endedSessions';
import { createRetainedChangesValue, createSessionWithChanges } from '@/services/session/retainedChanges';
import { createSecureValue } from '@/services/session/secureValue';
import {
    type ISession,
    mergeEndReasons,
    REMOVAL_SCOPES,
    REVOKED_END_REASONS,
    type TSessionEndReason,
} from '@/services/session/session';
import type { LockStore } from '@/stores/lockStore';

export interface ISessionState {
    /** `inactive` means that another browser tab holds the instance lock, and `failed` that storage is unusable. */
    status: 'loading' | 'ready' | 'inactive' | 'failed';
    session: ISession | null;
    clinicianServices: IClinicianServices | null;
    /** Why the previous session ended, for Sign-in to explain. */
    lastEndReason: TSessionEndReason | null;
}

interface ISessionStoreOptions {
    platform: Pick<IPlatform, 'secureStorage' | 'instanceLock'>;
    http: AxiosInstance;
    lockStore: LockStore;
    clinicianData: IClinicianData;
}

const SIGNED_OUT = { session: null, clinicianServices: null, lastEndReason: null };

export class SessionStore {
    readonly state = createStore<ISessionState>(() => ({ ...SIGNED_OUT, status: 'loading' }));

    private readonly options: ISessionStoreOptions;
    private readonly storedSession;
    private readonly endedSessions;
    /** Runs one transition at a time. A transition never waits for the server. */
    private readonly runInOrder = pLimit(1);
    private hasInstanceLock = false;

    constructor(options: ISessionStoreOptions) {
        this.options = options;
        this.storedSession = createSecureValue<ISession>(options.platform.secureStorage, 'session');
        this.endedSessions = createEndedSessionList(options.platform.secureStorage);
    }

    getToken(): string | null {
        return this.state.getState().session?.token ?? null;
    }

    /** Reads the stored session and locks, and starts the clinician's services. Needs no network. */
    start(): Promise<void> {
        return this.runTransition(async () => {
            if (this.state.getState().status === 'ready') {
                return;
            }
            this.hasInstanceLock ||= await this.options.platform.instanceLock.tryAcquire(() => this.stop());
            if (this.hasInstanceLock) {
                await this.loadSession();
            } else {
                this.state.setState({ status: 'inactive' });
            }
        });
    }

    async takeOver(): Promise<void> {
        this.state.setState({ status: 'loading' });
        await this.options.platform.instanceLock.takeOver(() => this.stop());
        this.hasInstanceLock = true;
        await this.start();
    }

    /** Stops all use of storage and discards what was read from it, for another instance to take over. */
    stop(): Promise<void> {
        return this.runInOrder(async () => {
            this.hasInstanceLock = false;
            await this.unloadSession('inactive');
            await this.options.lockStore.stop();
        });
    }

    /** Rejects if the session cannot be stored. */
    async beginSession(response: ISignInResponse): Promise<void> {
        await this.runInOrder(async () => {
            if (!this.hasInstanceLock || this.state.getState().session !== null) {
                throw new Error('beginSession requires the instance lock and no current session.');
            }
            const { platform, lockStore } = this.options;
            const retainedChanges = createRetainedChangesValue(platform.secureStorage, response.clinician.id);
            await lockStore.clearLocks();
            await this.storedSession.write(createSessionWithChanges(response, await retainedChanges.read()));
            await retainedChanges.remove();
        });
        await this.runTransition(() => this.loadSession());
    }

    /** Does nothing once the session of `token` is no longer the current one. */
    updateSession(token: string, update: (session: ISession) => ISession): Promise<void> {
        return this.runInOrder(async () => {
            const { session } = this.state.getState();
            if (session?.token === token) {
                await this.saveSession(update(session));
            }
        });
    }

    /** In Patient mode the services keep running, so that the patient can finish, until `exitPatientMode`. */
    endSession(reason: TSessionEndReason): Promise<void> {
        return this.runTransition(async () => {
            const { session } = this.state.getState();
            if (session === null) {
                return;
            }
            const endedSession = { ...session, endReason: mergeEndReasons(session.endReason, reason) };
            this.state.setState({ session: endedSession });
            // Full storage must not prevent a sign-out, which is one way to free space.
            await this.storedSession.write(endedSession).catch(() => undefined);
            await this.closeSessionIfEnded();
        });
    }

    /** The caller has checked the PIN. */
    async exitPatientMode(): Promise<void> {
        await this.options.lockStore.clearLocks();
        await this.runTransition(() => this.closeSessionIfEnded());
    }

    /** Revokes the tokens of ended sessions, and removes the local data that each response requires. */
    async cleanUpEndedSessions(): Promise<void> {
        for (const endedSession of await this.endedSessions.list()) {
            const { clinicianId, token, hasCopy } = endedSession;
            // Revoking would turn the next answer into `session_revoked`, and so let `unauthorized` remove the copy.
            const sendRequest = hasCopy && !this.isSignedIn(clinicianId) ? fetchAccount : revokeToken;
            const answer = await getTokenAnswer(sendRequest(this.options.http, token));
            if (answer !== null) {
                await this.runInOrder(() => this.cleanUpEndedSession(endedSession, answer));
            }
        }
    }

    private async cleanUpEndedSession({ clinicianId, token }: IEndedSession, answer: TTokenAnswer): Promise<void> {
        if (this.state.getState().status !== 'ready') {
            return;
        }
        const { clinicianData } = this.options;
        const isSignedInAgain = this.isSignedIn(clinicianId);
        const scope = answer === 'accepted' ? null : REMOVAL_SCOPES[answer];
        if (!isSignedInAgain && scope !== null) {
            await clinicianData.removeData(clinicianId, scope);
        }
        if (isSignedInAgain || !(await clinicianData.hasData(clinicianId))) {
            await this.endedSessions.remove(token);
        }
    }

    /** A transition that fails leaves the status `failed`, from which `start` reads storage again. */
    private runTransition(transition: () => Promise<void>): Promise<void> {
        return this.runInOrder(async () => {
            try {
                await transition();
            } catch {
                await this.unloadSession('failed');
            }
        });
    }

    private async saveSession(session: ISession): Promise<void> {
        await this.storedSession.write(session);
        this.state.setState({ session });
    }

    private async loadSession(): Promise<void> {
        const { lockStore, clinicianData } = this.options;
        const [session] = await Promise.all([this.storedSession.read(), lockStore.start()]);
        if (session === null) {
            this.state.setState({ status: 'ready' });
            return;
        }
        const endReason = session.endReason ?? (lockStore.requiresSignIn() ? 'too_many_wrong_pins' : null);
        if (endReason !== null && !this.isPatientModeOn()) {
            await this.closeSession(session, endReason);
            return;
        }
        // The services read the token as they start.
        this.state.setState({ status: 'loading', session, lastEndReason: null });
        const clinicianServices = await clinicianData.startServices(session.clinician.id);
        this.state.setState({ status: 'ready', clinicianServices });
    }

    private async unloadSession(status: ISessionState['status']): Promise<void> {
        const { clinicianServices } = this.state.getState();
        this.state.setState({ ...SIGNED_OUT, status });
        if (clinicianServices !== null) {
            await this.options.clinicianData.stopServices(clinicianServices);
        }
    }

    private isSignedIn(clinicianId: string): boolean {
        return this.state.getState().session?.clinician.id === clinicianId;
    }

    private isPatientModeOn(): boolean {
        return this.options.lockStore.state.getState().patientMode !== null;
    }

    private async closeSessionIfEnded(): Promise<void> {
        const { session } = this.state.getState();
        if (session?.endReason && !this.isPatientModeOn()) {
            await this.closeSession(session, session.endReason);
        }
    }

    private async closeSession(session: ISession, reason: TSessionEndReason): Promise<void> {
        const { token, clinician, pendingChanges, serverValues } = session;
        await this.unloadSession('loading');
        const scope = REMOVAL_SCOPES[reason];
        if (scope !== null) {
            await this.options.clinicianData.removeData(clinician.id, scope);
        }
        if (pendingChanges !== null && scope !== 'all') {
            const retainedChanges = createRetainedChangesValue(this.options.platform.secureStorage, clinician.id);
            await retainedChanges.write({ pendingChanges, serverValues });
        }
        // A revoked token is needed only to detect the account's removal, which erases the remaining data.
        if (!REVOKED_END_REASONS.includes(reason) || (await this.options.clinicianData.hasData(clinician.id))) {
            await this.endedSessions.add({ clinicianId: clinician.id, token, hasCopy: scope === null });
        }
        await this.storedSession.remove();
        this.state.setState({ status: 'ready', lastEndReason: reason });
    }
}
