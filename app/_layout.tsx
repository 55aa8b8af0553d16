// The root of the app: the device's services, the providers and the navigator.

import type { ReactNode } from 'react';

import { RootNavigator } from '@/components/session/RootNavigator';
import { getDeviceServices } from '@/providers/deviceServices';
import { RootProviders } from '@/providers/RootProviders';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/feedback/RouteErrorBoundary';

export default function RootLayout(): ReactNode {
    return (
        <RootProviders services={getDeviceServices()}>
            <RootNavigator />
        </RootProviders>
    );
}
