// The health check for load balancers, and for devices that test whether the server is reachable.

import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { IServerContext } from '@/server/context';

export function createHealthRouter({ database }: IServerContext): Router {
    const router = Router();

    router.get('/health', async (_request, response) => {
        await database.unscoped.execute(sql`select 1`);
        response.json({ status: 'ok' });
    });

    return router;
}
