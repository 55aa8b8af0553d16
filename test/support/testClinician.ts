// A new account, set up and seeded through the HTTP API. The browser tests and the phone tests both use it.

import { randomUUID } from 'node:crypto';

import { openApiSession, setUpAccount, type IApiConnection } from '@/dev/seed/apiSession';
import { ClinicSeed } from '@/dev/seed/clinicSeed';
import { pushSeed } from '@/dev/seed/pushSeed';
import type { TRecord, TTableName } from '@/domain/tables';

export type TTestClinician = Awaited<ReturnType<typeof createTestClinician>>;

export async function createTestClinician(api: IApiConnection) {
    const login = { email: `${randomUUID().slice(0, 8)}@clinic.example`, displayName: 'Dr. Ada Reyes', pin: '2580' };
    const { http, token, clinician } = await openApiSession(api, login.email);
    await setUpAccount(http, login);
    const seed = new ClinicSeed();

    /** Pushes what `addRecords` adds, as another device of the clinician would, and returns its result. */
    async function seedRecords<TResult>(addRecords: (seed: ClinicSeed) => TResult) {
        seed.now = new Date();
        const result = addRecords(seed);
        await pushSeed(http, seed);
        return result;
    }

    /** Returns the server's records of `table`, including deleted ones. */
    async function fetchRecords<TName extends TTableName>(table: TName) {
        const records: TRecord<TName>[] = [];
        let page = { changes: {} as Record<string, TRecord<TName>[]>, next: 0, more: true };
        while (page.more) {
            page = (await http.get('/sync', { params: { since: page.next } })).data;
            records.push(...(page.changes[table] ?? []));
        }
        return records;
    }

    return { ...login, id: clinician.id, http, token, seedRecords, fetchRecords };
}
