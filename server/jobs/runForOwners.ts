// Row-level security admits one owner at a time, so a job handles accounts one by one.

import type { IServerContext } from '@/server/context';

/** Runs `callback` for each of `owners`. A failure is logged, is retried at the next run, and stops no other owner. */
export async function runForOwners(
    { logger }: IServerContext,
    owners: { id: string }[],
    callback: (ownerId: string) => Promise<void>,
): Promise<void> {
    for (const { id } of owners) {
        try {
            await callback(id);
        } catch (error) {
            logger.error({ err: error, clinicianId: id }, 'job failed for one account');
        }
    }
}
