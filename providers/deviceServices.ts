// The app's services, built from the device's real parts.

import type { IServices } from '@/hooks/useServices';
import { createPlatform } from '@/native/platform';
import { createServices } from '@/providers/createServices';

let deviceServices: IServices | undefined;

/** Builds the services once, since they hold the instance lock and outlive a remount of the root layout. */
export function getDeviceServices(): IServices {
    deviceServices ??= createServices({
        platform: createPlatform(),
        async createClinicianServices(context) {
            // Imported on demand, so that a browser shows Sign-in without first loading the record store and sync.
            const { createClinicianServices } = await import('@/providers/createClinicianServices');
            return createClinicianServices(context);
        },
    });
    return deviceServices;
}
