// The routers that are mounted behind the session guard. Each declares its routes by their full paths.

import type { Router } from 'express';

import { createAccountRouter } from '@/server/account/accountRouter';
import { createArchiveRouter } from '@/server/archive/archiveRouter';
import { createSessionRouter } from '@/server/auth/sessionRouter';
import type { IServerContext } from '@/server/context';
import { createMediaRouter } from '@/server/media/mediaRouter';
import { createReferenceRouter } from '@/server/reference/referenceRouter';
import { createStarterRouter } from '@/server/starter/starterRouter';
import { createSyncRouter } from '@/server/sync/syncRouter';

export const CLINICIAN_ROUTER_FACTORIES: ((context: IServerContext) => Router)[] = [
    createSessionRouter,
    createAccountRouter,
    createArchiveRouter,
    createSyncRouter,
    createMediaRouter,
    createReferenceRouter,
    createStarterRouter,
];
