// Sends a seed's edits to `POST /sync`, as a device would.

import type { AxiosInstance } from 'axios';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import type { IPushResponse } from '@/domain/api/sync';
import { MAX_PUSH_EDIT_COUNT } from '@/domain/limits';

/** Keeps the server's version of each record in `seed`, as the base of later edits. Throws if an edit is refused. */
export async function pushSeed(http: AxiosInstance, seed: ClinicSeed): Promise<void> {
    const allEdits = seed.takeEdits();
    for (let startIndex = 0; startIndex < allEdits.length; startIndex += MAX_PUSH_EDIT_COUNT) {
        const edits = allEdits.slice(startIndex, startIndex + MAX_PUSH_EDIT_COUNT);
        const { data } = await http.post<IPushResponse>('/sync', { sentAt: new Date().toISOString(), edits });
        data.results.forEach(({ ok, record, error }, index) => {
            const { table } = edits[index];
            if (!ok) {
                throw new Error(`The server refused a seeded edit of ${table}: ${JSON.stringify(error)}`);
            }
            if (record) {
                seed.records.setRecord(table, record);
            }
        });
    }
}
