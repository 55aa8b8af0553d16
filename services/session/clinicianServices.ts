// The services that exist while a clinician is signed in. `providers/createClinicianServices.ts` builds them.

import type { IMediaService } from '@/services/media/types';
import type { ILocalStore } from '@/services/records/localStore';
import type { IQueryCacheStorage } from '@/services/session/queryCacheStorage';
import type { IClinicianService } from '@/services/session/types';
import type { ISyncEngine } from '@/services/sync/types';

export interface IClinicianServices {
    clinicianId: string;
    store: ILocalStore;
    syncEngine: ISyncEngine;
    media: IMediaService;
    queryCacheStorage: IQueryCacheStorage;
    /** Started in this order, and stopped in reverse. */
    lifecycles: IClinicianService[];
}
