// A device for session tests: the real session, locks, record store and sync engine, on storage in memory.

import { randomUUID } from 'node:crypto';

import { AxiosError, getAdapter } from 'axios';

import { createServices } from '@/providers/createServices';
import { requestSignInCode } from '@/services/api/authApi';
import { createChangeFeed } from '@/services/api/changeFeed';
import { createQueryCacheStorage } from '@/services/session/queryCacheStorage';
import { createRecordServices } from '@/services/session/recordServices';
import { createNodeCipher, FaultyStorage } from '@/test/support/faultyStorage';
import { createMemorySecureStorage } from '@/test/support/memorySecureStorage';
import { buildTestCreate } from '@/test/support/recordBuilders';

async function createClinicianServices(context) {
    const records = await createRecordServices(context, { createChangeFeed });
    const queryCacheStorage = createQueryCacheStorage(context);
    return { ...records, queryCacheStorage, lifecycles: [records, queryCacheStorage] };
}

export class SessionDevice {
    readonly storage = new FaultyStorage();
    readonly secureStorage = createMemorySecureStorage();
    readonly ciphersByKeyId = new Map();
    /** Every HTTP request fails. */
    isOffline = false;
    /** Every HTTP request carries a token that the server never issued. */
    hasUnknownToken = false;
    services;

    constructor(readonly server) {}

    get state() {
        return this.services.sessionStore.state.getState();
    }

    /** Starts the app, or starts it again on the same storage. */
    async restart() {
        await this.services?.sessionStore.stop();
        this.services = createServices({
            platform: this.createPlatform(),
            createClinicianServices,
            httpAdapter: (config) => this.sendRequest(config),
        });
        await this.services.sessionStore.start();
    }

    async requestCode(email) {
        await requestSignInCode(this.services.http, { email });
        return this.server.sentMails.findLast(({ to }) => to === email).text.match(/^\d{8}$/m)[0];
    }

    async signIn(email) {
        await this.services.account.signIn({ email, code: await this.requestCode(email) });
        await this.sync();
    }

    sync() {
        return this.state.clinicianServices?.syncEngine.syncNow();
    }

    addPatient(lastName) {
        return this.state.clinicianServices.store.saveChanges([buildTestCreate('patients', { lastName })]);
    }

    listLastNames() {
        const patients = this.state.clinicianServices.store.listRecords('patients');
        return patients.map(({ lastName }) => lastName).sort();
    }

    /** Returns the decrypted text of everything in storage. */
    async readStoredText() {
        const texts = [...this.storage.values].map(([key, value]) =>
            this.ciphersByKeyId.get(key.split('/')[1]).decrypt(value),
        );
        return (await Promise.all(texts)).join('\n');
    }

    private async sendRequest(config) {
        if (this.isOffline) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const headers = config.headers.concat(this.hasUnknownToken ? { Authorization: 'Bearer unknown' } : {});
        return getAdapter('http')({ ...config, headers }).catch((error) => {
            throw Object.assign(error, { config });
        });
    }

    private createPlatform() {
        const addListener = () => () => {};
        return {
            apiBaseUrl: this.server.url,
            deviceName: 'Test device',
            storage: this.storage,
            secureStorage: this.secureStorage,
            cipherKeys: {
                openCipher: async (keyId) => {
                    this.ciphersByKeyId.set(keyId, this.ciphersByKeyId.get(keyId) ?? createNodeCipher());
                    return this.ciphersByKeyId.get(keyId);
                },
                removeKey: async (keyId) => void this.ciphersByKeyId.delete(keyId),
            },
            clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
            network: { isOnline: () => true, subscribe: addListener },
            appState: { subscribe: addListener },
            instanceLock: { tryAcquire: async () => true, takeOver: async () => {} },
            createId: randomUUID,
        };
    }
}
