// The browser's connection state. NetInfo's web build does not listen to `online` and `offline` in Chromium.

import type { INetworkMonitor } from '@/services/platform/types';

export function createNetworkMonitor(): INetworkMonitor {
    return {
        isOnline: () => navigator.onLine,
        subscribe(listener) {
            const notifyListener = (): void => listener(navigator.onLine);
            const controller = new AbortController();
            window.addEventListener('online', notifyListener, { signal: controller.signal });
            window.addEventListener('offline', notifyListener, { signal: controller.signal });
            return () => controller.abort();
        },
    };
}
