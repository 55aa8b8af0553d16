// Starts and stops the services that hold one clinician's data, and removes that data from the device.

import { createScopedStorage } from '@/services/platform/scopedStorage';
import type { IKeyValueStorage, IPlatform } from '@/services/platform/types';
import type { IClinicianServices } from '@/services/session/clinicianServices';
import { createRetainedChangesValue } from '@/services/session/retainedChanges';
import type { IClinicianContext, TRemovalScope } from '@/services/session/types';

export interface IClinicianData {
    startServices(clinicianId: string): Promise<IClinicianServices>;
    stopServices(services: IClinicianServices): Promise<void>;
    /** The clinician's services must not be running. */
    removeData(clinicianId: string, scope: TRemovalScope): Promise<void>;
    hasData(clinicianId: string): Promise<boolean>;
}

interface IClinicianDataOptions extends Pick<IClinicianContext, 'http' | 'getToken' | 'refreshAccount'> {
    platform: IPlatform;
    createClinicianServices: (context: IClinicianContext) => Promise<IClinicianServices>;
}

async function stopServices(services: IClinicianServices): Promise<void> {
    for (const service of [...services.lifecycles].reverse()) {
        await service.stop();
    }
}

export function createClinicianData(options: IClinicianDataOptions): IClinicianData {
    const { platform, createClinicianServices, ...apiAccess } = options;
    const { apiBaseUrl, clock, network, appState, createId, cipherKeys, secureStorage } = platform;

    function getStorage(clinicianId: string): IKeyValueStorage<Uint8Array> {
        return createScopedStorage(platform.storage, `clinician/${clinicianId}/`);
    }

    async function buildServices(clinicianId: string): Promise<IClinicianServices> {
        const storage = getStorage(clinicianId);
        const cipher = await cipherKeys.openCipher(clinicianId);
        const device = { apiBaseUrl, clock, network, appState, createId };
        return createClinicianServices({ clinicianId, storage, cipher, ...device, ...apiAccess });
    }

    async function hasStoredValues(clinicianId: string): Promise<boolean> {
        const keys = await getStorage(clinicianId).listKeys('');
        return keys.length > 0;
    }

    return {
        stopServices,

        async hasData(clinicianId) {
            const retainedChanges = await createRetainedChangesValue(secureStorage, clinicianId).read();
            return retainedChanges !== null || hasStoredValues(clinicianId);
        },
        async startServices(clinicianId) {
            const services = await buildServices(clinicianId);
            try {
                for (const service of services.lifecycles) {
                    await service.start();
                }
            } catch (error) {
                await stopServices(services);
                throw error;
            }
            return services;
        },
        async removeData(clinicianId, scope) {
            const services = await buildServices(clinicianId);
            await stopServices(services);
            for (const service of services.lifecycles) {
                await service.removeLocalData?.(scope);
            }
            if (scope === 'all') {
                const storage = getStorage(clinicianId);
                await storage.removeMany(await storage.listKeys(''));
                await createRetainedChangesValue(secureStorage, clinicianId).remove();
            }
            if (!(await hasStoredValues(clinicianId))) {
                await cipherKeys.removeKey(clinicianId);
            }
        },
    };
}
