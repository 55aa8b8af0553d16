// Writes a whole account as a zip. docs/developer/account-archive.md describes the format.

import { getClinician } from '@/server/account/clinicians';
import { addMedia } from '@/server/archive/archiveMedia';
import { addTables } from '@/server/archive/archiveTables';
import type { IZipWriter } from '@/server/archive/zipWriter';
import type { IServerContext } from '@/server/context';
import { media } from '@/server/db/schema/mediaSchema';

const ARCHIVE_FORMAT = { format: 'kenwell-account-archive', version: 1 };

function addJsonEntry(zip: IZipWriter, path: string, value: object): Promise<void> {
    return zip.addEntry(path, [`${JSON.stringify(value, null, 2)}\n`]);
}

/** All rows come from one snapshot. It is released before the media files, which take longest to send. */
export async function writeArchive(
    zip: IZipWriter,
    ownerId: string,
    { database, mediaStore, clock }: IServerContext,
): Promise<void> {
    const exportedAt = clock.getNow().toISOString();
    const { rowCounts, mediaRows } = await database.withOwner(
        ownerId,
        async (transaction) => {
            // The transaction waits for a slow client. It holds no row lock, and the response has its own timeout.
            await transaction.$client.query('set local idle_in_transaction_session_timeout = 0');
            // A 4-digit PIN is easily recovered from its hash.
            const { pinHash, ...account } = await getClinician(transaction, ownerId);
            await addJsonEntry(zip, 'account.json', account);
            return {
                rowCounts: await addTables(zip, transaction),
                mediaRows: await transaction.select().from(media).orderBy(media.id),
            };
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    const archivedMedia = await addMedia(zip, mediaStore, ownerId, mediaRows);
    await addJsonEntry(zip, 'manifest.json', { ...ARCHIVE_FORMAT, exportedAt, rowCounts, media: archivedMedia });
    await zip.finalize();
}
