// Everything above the root navigator, outermost first:
//
//   ServicesContext      the HTTP client, the session and the locks
//   UiProvider           gestures, keyboard, theme and language
//   SessionGate          shows no route until the stored session and locks have been read
//   QueryCacheProvider   TanStack Query; it and everything below it are remounted for each clinician
//   IdleLockGate         hides everything below it while the app is locked

import type { ReactNode } from 'react';

import { IdleLockGate } from '@/components/lock/IdleLockGate';
import { SessionGate } from '@/components/session/SessionGate';
import { UiProvider } from '@/components/shell/UiProvider';
import { useSessionLifecycle } from '@/hooks/session/useSessionLifecycle';
import { useSessionState } from '@/hooks/session/useSessionState';
import { type IServices, ServicesContext } from '@/hooks/useServices';
import { QueryCacheProvider } from '@/providers/QueryCacheProvider';

function SessionProviders({ children }: { children: ReactNode }): ReactNode {
    const clinicianServices = useSessionState((state) => state.clinicianServices);
    useSessionLifecycle();

    return (
        <UiProvider>
            <SessionGate>
                <QueryCacheProvider key={clinicianServices?.clinicianId} storage={clinicianServices?.queryCacheStorage}>
                    <IdleLockGate>{children}</IdleLockGate>
                </QueryCacheProvider>
            </SessionGate>
        </UiProvider>
    );
}

export function RootProviders({ services, children }: { services: IServices; children: ReactNode }): ReactNode {
    return (
        <ServicesContext value={services}>
            <SessionProviders>{children}</SessionProviders>
        </ServicesContext>
    );
}
