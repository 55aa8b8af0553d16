// The app's services, built from the device's real parts.

import type { IServices } from '@/hooks/useServices';
import { createPlatform } from '@/native/platform';
import { createServices } from '@/providers/createServices';
import { loadSignedInModule } from '@/providers/signedInRoute';

let deviceServices: IServices | undefined;

/** Builds the services once, since they hold the instance lock and outlive a remount of the root layout. */
export function getDeviceServices(): IServices {
    deviceServices ??= createServices({
        platform: createPlatform(),
        async createClinicianServices(context) {
            const { createClinicianServices } = await loadSignedInModule();
            return createClinicianServices(context);
        },
    });
    return deviceServices;
}
