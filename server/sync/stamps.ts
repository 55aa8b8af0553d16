// Reads a clinician's latest stamps, and detects a restore from a stamp that this database never issued.

import { and, eq, sql, type SQL } from 'drizzle-orm';

import { UNKNOWN_STAMP_CODE } from '@/domain/api/sync';
import type { TTableName } from '@/domain/tables';
import { AuthError } from '@/server/auth/authError';
import type { TTransaction } from '@/server/db/database';
import { clinicians } from '@/server/db/schema/authSchema';
import { stampRanges } from '@/server/db/schema/syncSchema';
import { HttpError } from '@/server/http/httpError';

interface IStampQuery {
    ownerId: string;
    /** Stamps that the client has received from the server. 0 stands for none. */
    clientStamps: number[];
    /** Holds the clinician's row until the transaction ends, so that pushes commit in the order of their stamps. */
    shouldLock: boolean;
}

interface IStamps {
    lastStamp: number;
    tableStamps: Partial<Record<TTableName, number>>;
}

function buildIssuedCondition(ownerId: string, stamp: number): SQL {
    return sql`(
        select first_stamp <= ${stamp} from ${stampRanges}
        where owner_id = ${ownerId} and last_stamp >= ${stamp}
        order by last_stamp limit 1
    )`;
}

export async function readStamps(transaction: TTransaction, query: IStampQuery): Promise<IStamps> {
    const { ownerId, clientStamps, shouldLock } = query;
    const conditions = [...new Set(clientStamps)]
        .filter((stamp) => stamp > 0)
        .map((stamp) => buildIssuedCondition(ownerId, stamp));
    const select = transaction
        .select({
            lastStamp: clinicians.lastStamp,
            tableStamps: clinicians.tableStamps,
            isIssued: sql<boolean | null>`${and(...conditions) ?? sql`true`}`,
        })
        .from(clinicians)
        .where(eq(clinicians.id, ownerId));

    const [clinician] = await (shouldLock ? select.for('no key update') : select);
    if (!clinician) {
        throw new AuthError('account_removed');
    }
    if (!clinician.isIssued) {
        throw new HttpError(
            409,
            UNKNOWN_STAMP_CODE,
            'This server did not issue the stamp. Replay sent edits and pull from 0.',
        );
    }
    return clinician;
}
