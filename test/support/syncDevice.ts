// A device for tests: the real store, sync engine and HTTP client, with a storage, clock and link that a test controls.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, AxiosInstance } from 'axios';

import type { IPullQuery, IPushRequest } from '@/domain/api/sync';
import { buildUpdate } from '@/domain/records';
import { TABLE_NAMES, type TRecord, type TTableName } from '@/domain/tables';
import type { IChangeFeed } from '@/services/api/changeFeed';
import { createHttpClient } from '@/services/api/httpClient';
import { createSyncApi } from '@/services/api/syncApi';
import { Listeners } from '@/services/records/listeners';
import { openLocalStore, type ILocalStore } from '@/services/records/localStore';
import { createSyncEngine, type ISyncEngine } from '@/services/sync/syncEngine';
import { isServerRestoredError } from '@/services/sync/syncFailure';
import { createNodeCipher, FaultyStorage } from '@/test/support/faultyStorage';
import { buildTestCreate, type TTestFields } from '@/test/support/recordBuilders';

interface IDeviceOptions {
    ownerId: string;
    token: string;
    baseUrl: string;
    adapter?: AxiosAdapter;
    changeFeed?: IChangeFeed;
    getNow?: () => Date;
    createId?: () => string;
}

type TSyncRequest = Partial<IPushRequest & IPullQuery>;

/** Wraps each request from the engine to the server. It may change, delay or fail a request, or its response. */
type TInterceptor = (request: TSyncRequest, sendRequest: (request?: object) => Promise<any>) => Promise<any>;

export class SyncDevice {
    readonly storage = new FaultyStorage();
    readonly cipher = createNodeCipher();
    readonly networkListeners = new Listeners<boolean>();
    readonly clock = {
        getNow: () => new Date((this.options.getNow?.() ?? new Date()).getTime() + this.clockOffsetMs),
        getMonotonicMs: () => performance.now(),
    };
    /** The query or body of each request that the engine has made. */
    readonly requests: TSyncRequest[] = [];
    clockOffsetMs = 0;
    restoreCount = 0;
    interceptor: TInterceptor | null = null;
    http!: AxiosInstance;
    store!: ILocalStore;
    /** Not started, so it syncs only when a test asks. */
    engine!: ISyncEngine;

    constructor(readonly options: IDeviceOptions) {}

    /** Starts the app, or starts it again on the same storage. */
    async restart() {
        await this.close();
        this.storage.remainingWriteCount = Infinity;
        const { ownerId, baseUrl, adapter, changeFeed, createId = randomUUID } = this.options;
        const { storage, cipher, clock } = this;
        this.http = createHttpClient({ baseUrl, adapter, getToken: () => this.options.token, onUnauthorized() {} });
        this.http.interceptors.response.use(undefined, (error) => {
            this.restoreCount += isServerRestoredError(error) ? 1 : 0;
            throw error;
        });
        const api = createSyncApi(this.http);
        const interceptCall = (call) => (request, signal) => {
            this.requests.push(request);
            const sendRequest = (sentRequest = request) => call(sentRequest, signal);
            return this.interceptor ? this.interceptor(request, sendRequest) : sendRequest();
        };

        this.store = await openLocalStore({ ownerId, storage, cipher, clock, createId });
        this.engine = createSyncEngine({
            store: this.store,
            api: { pullPage: interceptCall(api.pullPage), pushEdits: interceptCall(api.pushEdits) },
            changeFeed: changeFeed ?? { subscribe: () => () => {} },
            network: { isOnline: () => true, subscribe: (listener) => this.networkListeners.subscribe(listener) },
            clock,
        });
        await this.store.waitUntilLoaded();
        return this;
    }

    async close() {
        await this.engine?.stop();
        await this.store?.close();
    }

    /** Syncs, and asserts that it succeeded. */
    async sync() {
        await this.engine.syncNow();
        assert.equal(this.engine.getStatus().failure, null);
    }

    getRecord<TName extends TTableName>(table: TName, id: string) {
        return this.store.getRecord(table, id) as TRecord<TName>;
    }

    /** Returns the id of the new record. */
    async createRecord<TName extends TTableName>(table: TName, fields: TTestFields<TName> = {}) {
        const change = buildTestCreate(table, fields);
        await this.store.saveChanges([change]);
        return change.id;
    }

    updateRecord<TName extends TTableName>(table: TName, id: string, fields: TTestFields<TName>) {
        return this.store.saveChanges([buildUpdate(table, this.getRecord(table, id), fields as object)]);
    }

    /** Returns every record, deleted ones included, by `<table>/<id>`. */
    getSnapshot() {
        return Object.fromEntries(
            TABLE_NAMES.flatMap((table) =>
                this.store
                    .listRecords(table, { includeDeleted: true })
                    .map((record) => [`${table}/${record.id}`, record]),
            ),
        );
    }

    /** Returns the decrypted text of everything in storage. */
    async readStoredText() {
        const texts = await Promise.all([...this.storage.values.values()].map((value) => this.cipher.decrypt(value)));
        return texts.join('\n');
    }
}
