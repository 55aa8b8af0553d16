// Decides when to sync, and runs one step at a time: pushes first, then pulls.

import type { IChangeFeed } from '@/services/api/changeFeed';
import { getRetryDelayMs } from '@/services/api/retryDelay';
import type { ISyncApi } from '@/services/api/syncApi';
import type { IClock, INetworkMonitor, TUnsubscribe } from '@/services/platform/types';
import { Listeners } from '@/services/records/listeners';
import type { ILocalStore } from '@/services/records/localStore';
import type { IQueuedEdit } from '@/services/records/types';
import { Puller } from '@/services/sync/puller';
import { Pusher } from '@/services/sync/pusher';
import { isServerRestoredError, toSyncFailure, type TSyncFailure } from '@/services/sync/syncFailure';
import type { ISyncEngine, ISyncStatus } from '@/services/sync/types';

export type { ISyncEngine };

const RETRY_DELAY_RANGE = { initialMs: 1_000, maxMs: 60_000 };

interface ISyncEngineOptions {
    store: ILocalStore;
    api: ISyncApi;
    changeFeed: IChangeFeed;
    network: INetworkMonitor;
    clock: IClock;
}

class SyncEngine implements ISyncEngine {
    private readonly listeners = new Listeners();
    private readonly store: ILocalStore;
    private readonly pusher: Pusher;
    private readonly puller: Puller;
    private status: ISyncStatus;
    private queuedEdits: readonly IQueuedEdit[] = [];
    private subscriptions: TUnsubscribe[] | null = null;
    private unsubscribeFromFeed: TUnsubscribe | null = null;
    private abortController = new AbortController();
    private currentRun: Promise<void> | null = null;
    private isRunRequested = false;
    /** The next run pulls even if the device seems to have every change. */
    private isPullRequested = false;
    /** The highest stamp in a `changed` event since the latest pull began. */
    private announcedStamp = 0;
    private isSentLogPruned = false;
    private failureCount = 0;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly options: ISyncEngineOptions) {
        const { store, api, clock, network } = options;
        this.store = store;
        this.pusher = new Pusher(store, api, clock);
        this.puller = new Puller(store, api);
        this.status = {
            isOnline: network.isOnline(),
            isSyncing: false,
            lastSyncedAt: null,
            failure: null,
            pendingEdits: [],
            refusedEdits: [],
            hasUnreadableEdits: false,
        };
        this.readStoreStatus();
        store.subscribe(() => this.readStoreStatus());
    }

    start(): void {
        if (this.subscriptions) {
            return;
        }
        const { network } = this.options;
        this.abortController = new AbortController();
        this.subscriptions = [
            network.subscribe((isOnline) => this.handleNetworkState(isOnline)),
            this.store.outbox.subscribeToSaves(() => this.handleSave()),
        ];
        this.handleNetworkState(network.isOnline());
    }

    async stop(): Promise<void> {
        this.subscriptions?.forEach((unsubscribe) => unsubscribe());
        this.subscriptions = null;
        this.disconnectFeed();
        clearTimeout(this.retryTimer);
        this.abortController.abort();
        await this.currentRun;
    }

    syncNow(): Promise<void> {
        this.isPullRequested = true;
        return this.requestRun();
    }

    waitForFirstPull(): Promise<void> {
        return new Promise((resolve) => {
            const resolveIfSettled = (): void => {
                if (!this.status.isSyncing || this.status.failure !== null || this.store.isTierComplete('bulk')) {
                    subscriptions.forEach((unsubscribe) => unsubscribe());
                    resolve();
                }
            };
            const subscriptions = [this.subscribe(resolveIfSettled), this.store.subscribe(resolveIfSettled)];
            resolveIfSettled();
        });
    }

    getStatus(): ISyncStatus {
        return this.status;
    }

    subscribe(listener: () => void): TUnsubscribe {
        return this.listeners.subscribe(listener);
    }

    async retryEdit(editId: string): Promise<void> {
        await this.store.outbox.retryEdit(editId);
        await this.syncNow();
    }

    discardEdit(editId: string): Promise<void> {
        return this.store.outbox.discardEdit(editId);
    }

    listDependentEdits(editId: string): IQueuedEdit[] {
        return this.store.outbox.listDependentEdits(editId);
    }

    discardUnreadableEdits(): Promise<void> {
        return this.store.outbox.discardUnreadableEdits();
    }

    private handleNetworkState(isOnline: boolean): void {
        this.updateStatus({ isOnline });
        if (isOnline) {
            this.unsubscribeFromFeed ??= this.options.changeFeed.subscribe((stamp) => this.handleServerChange(stamp));
            void this.syncNow();
        } else {
            this.disconnectFeed();
        }
    }

    private disconnectFeed(): void {
        this.unsubscribeFromFeed?.();
        this.unsubscribeFromFeed = null;
    }

    /** A save does not shorten the back-off from a server that is failing or overloaded. */
    private handleSave(): void {
        if (this.status.isOnline && this.status.failure !== 'server') {
            void this.requestRun();
        }
    }

    private handleServerChange(lastStamp: number | null): void {
        if (lastStamp === null) {
            void this.syncNow();
        } else if (!this.store.inbox.isCaughtUp(lastStamp)) {
            this.announcedStamp = Math.max(this.announcedStamp, lastStamp);
            void this.requestRun();
        }
    }

    private requestRun(): Promise<void> {
        if (this.abortController.signal.aborted) {
            return Promise.resolve();
        }
        clearTimeout(this.retryTimer);
        this.isRunRequested = true;
        this.currentRun ??= this.runWhileRequested();
        this.updateStatus({ isSyncing: true });
        return this.currentRun;
    }

    private async runWhileRequested(): Promise<void> {
        let failure: TSyncFailure | null;
        do {
            this.isRunRequested = false;
            failure = await this.runUntilSynced(this.abortController.signal).then(() => null, toSyncFailure);
            this.isPullRequested ||= failure !== null;
        } while (this.isRunRequested && !this.abortController.signal.aborted);

        this.currentRun = null;
        this.failureCount = failure ? this.failureCount + 1 : 0;
        if (failure && failure !== 'unauthorized' && this.subscriptions) {
            const delayMs = getRetryDelayMs(this.failureCount, RETRY_DELAY_RANGE);
            this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
        }
        this.updateStatus({ isSyncing: false, failure });
    }

    private async runUntilSynced(signal: AbortSignal): Promise<void> {
        const { inbox, outbox } = this.store;
        let isSynced = false;
        while (!isSynced && !signal.aborted) {
            try {
                isSynced = await this.runStep(signal);
            } catch (error) {
                if (!isServerRestoredError(error)) {
                    throw error;
                }
                await inbox.recordServerRestore();
            }
        }
        if (!this.isSentLogPruned) {
            await outbox.removeExpiredSentEdits();
            this.isSentLogPruned = true;
        }
    }

    /** Pushes one batch or, when there is none, pulls. Returns whether nothing is left to send or to receive. */
    private async runStep(signal: AbortSignal): Promise<boolean> {
        const { inbox, outbox } = this.store;
        await outbox.replaySentEditsIfPending();
        if (await this.pusher.pushBatch(signal)) {
            return false;
        }
        if (this.isPullRequested || !inbox.isCaughtUp(this.announcedStamp)) {
            this.isPullRequested = false;
            this.announcedStamp = 0;
            await this.puller.pullPages(signal);
            return false;
        }
        await outbox.retryUnblockedEdits();
        return outbox.listSendableEdits().length === 0;
    }

    private readStoreStatus(): void {
        const { inbox, outbox } = this.store;
        const changes: Partial<ISyncStatus> = {
            lastSyncedAt: inbox.getCheckpoint().lastSyncedAt,
            hasUnreadableEdits: outbox.hasUnreadableEdits(),
        };
        if (outbox.listEdits() !== this.queuedEdits) {
            this.queuedEdits = outbox.listEdits();
            changes.pendingEdits = this.queuedEdits.filter(({ error }) => !error);
            changes.refusedEdits = this.queuedEdits.filter(({ error }) => error);
        }
        this.updateStatus(changes);
    }

    private updateStatus(changes: Partial<ISyncStatus>): void {
        const names = Object.keys(changes) as (keyof ISyncStatus)[];
        if (names.some((name) => changes[name] !== this.status[name])) {
            this.status = { ...this.status, ...changes };
            this.listeners.emit();
        }
    }
}

export function createSyncEngine(options: ISyncEngineOptions): ISyncEngine {
    return new SyncEngine(options);
}
