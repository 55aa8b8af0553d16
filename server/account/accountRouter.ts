// The signed-in clinician's account, and the request to delete it.

import { Router } from 'express';
import { z } from 'zod';

import { lineField, personNameField } from '@/domain/validation/fields';
import { getClinician, requestDeletion, updateClinician } from '@/server/account/clinicians';
import { getSession } from '@/server/auth/sessionGuard';
import type { IServerContext } from '@/server/context';
import { parseInput } from '@/server/http/parseInput';

/** The PIN is checked on the device, so the server treats `pinHash` as opaque text. */
const accountChangesSchema = z.object({ displayName: personNameField, pinHash: lineField.min(1) }).partial();

export function createAccountRouter({ database, clock, realtime, logger }: IServerContext): Router {
    const router = Router();

    router.get('/account', async (request, response) => {
        const { ownerId } = getSession(request);
        response.json(await database.withOwner(ownerId, (transaction) => getClinician(transaction, ownerId)));
    });

    router.patch('/account', async (request, response) => {
        const { ownerId } = getSession(request);
        const changes = parseInput(accountChangesSchema, request.body);
        const clinician = await database.withOwner(ownerId, (transaction) =>
            updateClinician(transaction, ownerId, changes),
        );
        realtime.notifyAccountChanged(ownerId);
        response.json(clinician);
    });

    router.post('/account/deletion', async (request, response) => {
        const { ownerId } = getSession(request);
        const clinician = await database.withOwner(ownerId, (transaction) =>
            requestDeletion(transaction, ownerId, clock.getNow()),
        );
        // After restoring an older backup, an operator repeats the requests and cancellations that the log records.
        logger.info({ clinicianId: ownerId }, 'deletion requested');
        realtime.disconnectOwner(ownerId);
        response.json(clinician);
    });

    router.delete('/account/deletion', async (request, response) => {
        const { ownerId } = getSession(request);
        const clinician = await database.withOwner(ownerId, (transaction) =>
            updateClinician(transaction, ownerId, { deletionRequestedAt: null }),
        );
        logger.info({ clinicianId: ownerId }, 'deletion cancelled');
        realtime.notifyAccountChanged(ownerId);
        response.json(clinician);
    });

    return router;
}
