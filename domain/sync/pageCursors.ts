// Divides the changed records of a pull into pages.

import type { IPullResponse } from '@/domain/api/sync';
import { MAX_PAGE_BYTES, type TParsedPullQuery } from '@/domain/sync/requests';

/** The changed records in the order of their stamps, as two arrays of the same length. */
export type TChangeSizes = {
    stamps: number[];
    byteCounts: number[];
};

/** Lists the last stamp of each page that another page follows. */
function listPageEnds({ stamps, byteCounts }: TChangeSizes, maxRecordCount: number): number[] {
    const endStamps: number[] = [];
    let recordCount = 0;
    let byteCount = 0;
    for (let index = 0; index < stamps.length - 1; index += 1) {
        recordCount += 1;
        byteCount += byteCounts[index];
        if (recordCount === maxRecordCount || byteCount >= MAX_PAGE_BYTES) {
            endStamps.push(stamps[index]);
            recordCount = 0;
            byteCount = 0;
        }
    }
    return endStamps;
}

export function findPageCursors(
    sizes: TChangeSizes,
    { limit, lookahead }: TParsedPullQuery,
    lastStamp: number,
): Omit<IPullResponse, 'changes'> {
    const endStamps = listPageEnds(sizes, limit);
    const more = endStamps.length > 0;
    const cursors = { next: more ? endStamps[0] : lastStamp, more, lastStamp };
    return lookahead > 0 ? { ...cursors, upcoming: endStamps.slice(0, lookahead) } : cursors;
}
