// Loads the signed-in module, and turns its screens into route components.
// `React.lazy` would show a Suspense fallback for 300 ms on each screen's first render, even with the code loaded.

import { memo, type ComponentType, type ReactNode } from 'react';

type TSignedInModule = typeof import('@/providers/signedInModule');
type TScreenName = Exclude<keyof TSignedInModule, 'createClinicianServices'>;

let signedInModule: TSignedInModule | undefined;

export async function loadSignedInModule(): Promise<TSignedInModule> {
    signedInModule = await import('@/providers/signedInModule');
    return signedInModule;
}

/** The root navigator renders these routes only once the clinician's services, from the same module, exist. */
export function createSignedInRoute(screenName: TScreenName): ComponentType {
    // Expo Router renders every mounted route again on each navigation, which `memo` keeps from the screens.
    return memo(function SignedInRoute(): ReactNode {
        if (!signedInModule) {
            throw new Error(`${screenName} rendered before loadSignedInModule resolved.`);
        }
        const Screen = signedInModule[screenName];
        return <Screen />;
    });
}
