// The store's side of a pull: which page to request, and how a page is stored.

import type { IPullQuery, IPullResponse } from '@/domain/api/sync';
import { isErased } from '@/domain/sync/tableGraph';
import type { TStorageTier } from '@/domain/tables/defineTable';
import type { ICheckpoint } from '@/services/records/checkpoint';
import { listKnownTables } from '@/services/records/recordCache';
import type { StoreCore } from '@/services/records/storeCore';

const TIERS: TStorageTier[] = ['summary', 'bulk'];

export class Inbox {
    constructor(private readonly core: StoreCore) {}

    getCheckpoint(): Readonly<ICheckpoint> {
        return this.core.checkpoint.value;
    }

    /** Returns whether the device has every change up to `stamp`, and every other one that it knows of. */
    isCaughtUp(stamp: number): boolean {
        const { isResyncing, lastSeenStamp } = this.core.checkpoint.value;
        const [{ since, tier }] = this.listNextQueries();
        return tier === undefined && !isResyncing && since >= Math.max(stamp, lastSeenStamp);
    }

    /** A new device pulls one tier after the other. From then on, one pull covers both. */
    listNextQueries(): IPullQuery[] {
        const { cursors, pulledTiers, lastSeenStamp: lastSeen } = this.core.checkpoint.value;
        const remainingTiers = TIERS.filter((tier) => !pulledTiers.includes(tier));
        return remainingTiers.length > 0
            ? remainingTiers.map((tier) => ({ since: cursors[tier], tier, lastSeen }))
            : [{ since: Math.min(cursors.summary, cursors.bulk), lastSeen }];
    }

    /** Shows the page's records at once. `storePages` stores them, so a shard that spans pages is written once. */
    applyPage(tier: TStorageTier | undefined, page: IPullResponse): Promise<void> {
        const { core } = this;
        return core.runExclusive(async () => {
            if (page.lastStamp !== core.checkpoint.value.lastSeenStamp) {
                core.checkpoint.update({ lastSeenStamp: page.lastStamp });
            }
            const erasedPatientIds = core.getErasedPatientIds();
            for (const [table, records] of listKnownTables(page.changes)) {
                records
                    .filter(({ rootId }) => !isErased(table, rootId, erasedPatientIds))
                    .forEach((record) => core.cache.receiveRecord(table, record));
            }
            if (!tier && !page.more) {
                core.cache.removeStaleRecords();
            }
            core.emitChanges();

            await core.erasePatients(
                new Set(page.changes.patientErasures?.map(({ patientId }) => patientId as string)),
            );
            this.advanceCheckpoint(tier, page);
            core.emitChanges();
        });
    }

    storePages(): Promise<void> {
        return this.core.runExclusive(() => this.core.flushRecords());
    }

    /** Schedules the replay of the sent log and a pull of everything. */
    recordServerRestore(): Promise<void> {
        const { core } = this;
        return core.runExclusive(() => {
            core.beginResync();
            core.checkpoint.update({
                lastSeenStamp: 0,
                isReplayPending: true,
                restoreSequence: core.getNextSequence(),
            });
            return core.checkpoint.flush();
        });
    }

    private advanceCheckpoint(tier: TStorageTier | undefined, { next, more }: IPullResponse): void {
        const { checkpoint, options } = this.core;
        const { cursors, pulledTiers } = checkpoint.value;
        checkpoint.stage({ cursors: tier ? { ...cursors, [tier]: next } : { summary: next, bulk: next } });
        if (more) {
            return;
        }
        checkpoint.stage(tier ? { pulledTiers: [...pulledTiers, tier] } : { isResyncing: false });
        if (this.isCaughtUp(next)) {
            checkpoint.stage({ lastSyncedAt: options.clock.getNow().toISOString() });
        }
    }
}
