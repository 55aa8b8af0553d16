// Registers the browser app's service worker, and reports when a new version has been downloaded.

import { Workbox } from 'workbox-window';

import { HOUR_MS } from '@/domain/durations';

const UPDATE_CHECK_INTERVAL_MS = HOUR_MS;

/** `applyUpdate` activates the downloaded version and reloads the page. */
type TUpdateListener = (applyUpdate: () => void) => void;

export async function registerServiceWorker(onUpdateReady: TUpdateListener): Promise<void> {
    // The build adds this tag together with the script. Browsers expose the API only in a secure context.
    const scriptUrl = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
    if (!scriptUrl || !('serviceWorker' in navigator)) {
        return;
    }
    const workbox = new Workbox(scriptUrl);

    function reloadPage(): void {
        window.location.reload();
    }

    function activateWaitingVersion(): void {
        workbox.addEventListener('controlling', reloadPage);
        workbox.messageSkipWaiting();
    }

    function checkForUpdate(): void {
        // The check fails while the server is unreachable, and is repeated at the next interval.
        workbox.update().catch(() => undefined);
    }

    workbox.addEventListener('waiting', () => {
        onUpdateReady(activateWaitingVersion);
        // Activation removes the chunks of this version. A tab that did not accept the update is an inactive one,
        // with no form. It reloads on focus, so that it does not compete for the instance lock with the active tab.
        workbox.addEventListener('controlling', () => window.addEventListener('focus', reloadPage));
    });
    await workbox.register();
    setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
}
