// The edits that the server accepted in the last 30 days, kept so that they can be replayed to a restored server.
// Each push is stored under `sent/<stamp>/<id>`. A stamp is a server time, so the device's clock expires nothing.

import { DAY_MS, MICROSECONDS_PER_MILLISECOND } from '@/domain/durations';
import type { EncryptedValues } from '@/services/records/encryptedValues';
import { SENT_PREFIX } from '@/services/records/storageFormat';
import type { IQueuedEdit } from '@/services/records/types';

const RETENTION_MICROSECONDS = 30 * DAY_MS * MICROSECONDS_PER_MILLISECOND;

function parseStamp(key: string): number {
    return Number(key.slice(SENT_PREFIX.length).split('/')[0]);
}

export class SentLog {
    constructor(
        private readonly values: EncryptedValues,
        private readonly createId: () => string,
    ) {}

    async append(edits: IQueuedEdit[], stamp: number): Promise<void> {
        if (edits.length > 0) {
            await this.values.writeMany([[`${SENT_PREFIX}${stamp}/${this.createId()}`, edits]]);
        }
    }

    /** Lists each readable edit once, in the order of acceptance. */
    async readEdits(): Promise<IQueuedEdit[]> {
        const { entries } = await this.values.readByPrefix<IQueuedEdit[]>(SENT_PREFIX);
        const editsById = new Map<string, IQueuedEdit>();
        for (const [, edits] of entries.sort(([first], [second]) => parseStamp(first) - parseStamp(second))) {
            edits.filter(({ editId }) => !editsById.has(editId)).forEach((edit) => editsById.set(edit.editId, edit));
        }
        return [...editsById.values()];
    }

    async clear(): Promise<void> {
        await this.values.removeMany(await this.values.listKeys(SENT_PREFIX));
    }

    async removeExpired(latestStamp: number): Promise<void> {
        const keys = await this.values.listKeys(SENT_PREFIX);
        await this.values.removeMany(keys.filter((key) => parseStamp(key) < latestStamp - RETENTION_MICROSECONDS));
    }

    async removeMatching(isMatch: (edit: IQueuedEdit) => boolean): Promise<void> {
        const { entries } = await this.values.readByPrefix<IQueuedEdit[]>(SENT_PREFIX);
        await this.values.writeMany(
            entries
                .filter(([, edits]) => edits.some(isMatch))
                .map(([key, edits]) => [key, edits.filter((edit) => !isMatch(edit))]),
        );
    }
}
