// One run: three devices of one clinician, with a method for each kind of step.

import assert from 'node:assert/strict';

import { DAY_MS } from '@/domain/durations';
import { deriveId } from '@/domain/ids';
import { buildUpdate, type IChange } from '@/domain/records';
import { ApiError } from '@/services/api/apiError';
import { StorageError } from '@/services/records/encryptedValues';
import { backUpAccount } from '@/test/server/sync/simulation/accountBackup';
import { assertDeviceConverged, assertInvariants } from '@/test/server/sync/simulation/invariants';
import { SaveHistory } from '@/test/server/sync/simulation/saveHistory';
import { SteppedSync } from '@/test/server/sync/simulation/steppedSync';
import * as useCases from '@/test/server/sync/simulation/useCases';
import { createUniqueEmail, type TTestServer, type TTestSession } from '@/test/support/server';
import { SyncDevice } from '@/test/support/syncDevice';
import { createContractClient } from '@/test/support/syncServer';

const SAVE_INTERVAL_MS = 1_000;
/** Under the 30 days for which a device keeps its sent edits. */
const MAX_ELAPSED_DAY_COUNT = 25;
const MAX_SETTLE_ROUND_COUNT = 12;

/** Returns false when `action` failed because the storage is full or the app has crashed. */
async function tryStorageAction(action: Promise<unknown>) {
    try {
        await action;
        return true;
    } catch (error) {
        if (error instanceof StorageError) {
            return false;
        }
        throw error;
    }
}

export class Simulation {
    readonly latePushes = [];
    private readonly devices: SyncDevice[] = [];
    private readonly syncs: SteppedSync[] = [];
    private readonly formRecords = [];
    private readonly history = new SaveHistory();
    private session: TTestSession;
    /** One function for each backup, which restores it. */
    private readonly backups: (() => Promise<void>)[] = [];
    private isProxyFiltering = true;
    private elapsedDayCount = 0;
    private saveCount = 0;
    private idCount = 0;

    /** `time.nowMs` is the true time, which the server's clock shows. */
    constructor(
        private readonly server: TTestServer,
        private readonly time: { nowMs: number },
    ) {}

    async runScenario({ clockOffsetsMs, steps }) {
        await this.setUp(clockOffsetsMs);
        for (const step of steps) {
            await this[step.kind](step);
            for (const [deviceIndex, { storage }] of this.devices.entries()) {
                if (storage.remainingWriteCount < 0) {
                    await this.restartDevice(deviceIndex);
                }
            }
        }
        await this.settleDevices();
        await this.assertOutcome();
    }

    save(step) {
        return this.runUseCase(step, useCases.USE_CASES[step.useCase].buildChanges);
    }

    async saveOnTwoDevices(step) {
        await this.save(step);
        await this.save({
            ...step,
            deviceIndex: (step.deviceIndex + 1) % this.devices.length,
            variant: step.otherVariant,
        });
    }

    openForm({ deviceIndex, choice }) {
        this.formRecords[deviceIndex] = useCases.pickRecord('patients', {
            records: this.devices[deviceIndex].store,
            choice,
        });
    }

    async saveForm(step) {
        const original = this.formRecords[step.deviceIndex];
        this.formRecords[step.deviceIndex] = undefined;
        if (original && this.devices[step.deviceIndex].getRecord('patients', original.id)) {
            await this.runUseCase(step, (context) => [
                buildUpdate('patients', original, useCases.buildEditedFields('patients', context)),
            ]);
        }
    }

    advanceSync({ deviceIndex, pageSize }) {
        return this.syncs[deviceIndex].advance({ pageSize });
    }

    failRequest({ deviceIndex, fault }) {
        return this.syncs[deviceIndex].advance({ fault });
    }

    async finishSync({ deviceIndex, pageSize }) {
        // The first attempt may resume a request that has already met a fault.
        if ((await this.syncs[deviceIndex].finish({ pageSize })) === 'server') {
            assert.notEqual(await this.syncs[deviceIndex].finish({ pageSize }), 'server', 'The queue is blocked.');
        }
    }

    async deliverLateRequest({ choice }) {
        const [request] = this.latePushes.splice(choice % this.latePushes.length, 1);
        const response = request && (await this.session.request('POST', '/sync', request));
        if (response?.status === 200) {
            this.history.recordPush(request, response.body, this.time.nowMs);
        }
    }

    passDays({ dayCount }) {
        if (this.elapsedDayCount + dayCount <= MAX_ELAPSED_DAY_COUNT) {
            this.elapsedDayCount += dayCount;
            this.time.nowMs += dayCount * DAY_MS;
        }
    }

    setClock({ deviceIndex, offsetMs }) {
        this.devices[deviceIndex].clockOffsetMs = offsetMs;
    }

    scheduleCrash({ deviceIndex, writeCount }) {
        this.devices[deviceIndex].storage.remainingWriteCount = writeCount;
        this.devices[deviceIndex].storage.isFull = false;
    }

    setStorageFull({ deviceIndex, isFull }) {
        this.devices[deviceIndex].storage.isFull = isFull;
    }

    async corruptRecords({ deviceIndex, choice }) {
        const { storage } = this.devices[deviceIndex];
        const key = useCases.pickItem(
            [...storage.values.keys()].filter((name) => /\/(summary|bulk)\//.test(name)),
            choice,
        );
        if (key) {
            storage.values.set(key, new Uint8Array(32));
            this.history.lastDisruptionTimeMs = this.time.nowMs;
            await this.restartDevice(deviceIndex);
        }
    }

    async resolveRefusedEdit({ deviceIndex, choice, shouldDiscard }) {
        const { engine, store } = this.devices[deviceIndex];
        const edit = useCases.pickItem(engine.getStatus().refusedEdits, choice);
        if (edit && shouldDiscard) {
            [edit, ...engine.listDependentEdits(edit.editId)].forEach(({ editId }) =>
                this.history.discardedEditIds.add(editId),
            );
            await tryStorageAction(engine.discardEdit(edit.editId));
        } else if (edit) {
            await tryStorageAction(store.outbox.retryEdit(edit.editId));
        }
    }

    async signOutAndIn({ deviceIndex }) {
        this.history.lastDisruptionTimeMs = this.time.nowMs;
        await this.syncs[deviceIndex].abort();
        await tryStorageAction(this.devices[deviceIndex].store.removeCopy());
        this.devices[deviceIndex].options.token = (await this.server.signIn(this.session.email)).token;
        await this.restartDevice(deviceIndex);
    }

    async backUpServer() {
        const restoreRows = await backUpAccount(this.server.context.database, this.session.ownerId);
        const appliedEditIds = [...this.history.appliedEditIds];
        this.backups.push(async () => {
            await restoreRows();
            this.history.appliedEditIds = new Set(appliedEditIds);
        });
    }

    restoreServer({ choice }) {
        this.time.nowMs += SAVE_INTERVAL_MS;
        this.history.lastDisruptionTimeMs = this.time.nowMs;
        return useCases.pickItem(this.backups, choice)();
    }

    async deliverPush(request, send) {
        if (this.isProxyFiltering && JSON.stringify(request).includes(useCases.REFUSED_TEXT)) {
            throw new ApiError('refused', 413);
        }
        const response = await send();
        this.history.recordPush(request, response, this.time.nowMs);
        return response;
    }

    private readonly createId = () => deriveId('simulation', (this.idCount += 1));

    private async setUp(clockOffsetsMs: number[]) {
        this.session = await this.server.signIn(createUniqueEmail());
        const getNow = () => new Date(this.time.nowMs);
        for (const offsetMs of clockOffsetsMs) {
            const { ownerId, token } = await this.server.signIn(this.session.email);
            const device = new SyncDevice({
                ownerId,
                token,
                baseUrl: this.server.url,
                getNow,
                createId: this.createId,
            });
            device.clockOffsetMs = offsetMs;
            this.devices.push(await device.restart());
            this.syncs.push(new SteppedSync(device, this));
        }
        for (const buildChanges of useCases.SEED_USE_CASES) {
            await this.runUseCase({ deviceIndex: 0, choice: 0, variant: 0 }, buildChanges);
        }
        await this.syncDevices();
        await this.backUpServer();
    }

    private async runUseCase({ deviceIndex, choice, variant }, buildChanges: (context) => IChange[]) {
        this.time.nowMs += SAVE_INTERVAL_MS;
        this.saveCount += 1;
        const { store, clock } = this.devices[deviceIndex];
        const { createId, saveCount: serial } = this;
        const changes = buildChanges({ records: store, now: clock.getNow(), createId, choice, variant, serial });
        await tryStorageAction(this.history.recordSave(store, changes, deviceIndex, this.time.nowMs));
    }

    private async restartDevice(deviceIndex: number) {
        await this.syncs[deviceIndex].abort();
        this.formRecords[deviceIndex] = undefined;
        await this.devices[deviceIndex].restart();
    }

    /** Syncs every device until all have seen the same stamp and none has anything left that it can send. */
    private async syncDevices() {
        for (let roundCount = 0; roundCount < MAX_SETTLE_ROUND_COUNT; roundCount += 1) {
            for (const sync of this.syncs) {
                assert.equal(await sync.finish({}), null, 'A sync failed with no fault.');
            }
            if (new Set(this.devices.map(({ store }) => store.inbox.getCheckpoint().lastSeenStamp)).size === 1) {
                return;
            }
        }
        assert.fail('The devices keep changing the server.');
    }

    /** Ends the faults. The person retries what the proxy refused, and discards what the server still refuses. */
    private async settleDevices() {
        this.isProxyFiltering = false;
        for (const [deviceIndex, { storage, store, engine }] of this.devices.entries()) {
            Object.assign(storage, { isFull: false, remainingWriteCount: Infinity });
            await this.syncs[deviceIndex].abort();
            for (const { editId, error } of engine.getStatus().refusedEdits) {
                if (error.code === 'payload_too_large') {
                    await store.outbox.retryEdit(editId);
                }
            }
        }
        await this.syncDevices();
        for (const [deviceIndex, { engine }] of this.devices.entries()) {
            while (engine.getStatus().refusedEdits[0]?.error.issue?.reason === 'date_in_future') {
                await this.resolveRefusedEdit({ deviceIndex, choice: 0, shouldDiscard: true });
            }
        }
    }

    private async assertOutcome() {
        const snapshot = await createContractClient(this.session).pullSnapshot();
        for (const device of this.devices) {
            await assertDeviceConverged(device, snapshot);
        }
        assertInvariants(snapshot, this.history);
    }
}
