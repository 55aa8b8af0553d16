// The entry point of the browser app, which relies on a service worker to open offline and to update itself.

import 'expo-router/entry';

import { registerServiceWorker } from '@/native/serviceWorker';
import { loadSignedInModule } from '@/providers/signedInRoute';
import { offerAppUpdate } from '@/stores/appUpdateStore';

void registerServiceWorker(offerAppUpdate);

// A controlling service worker has the signed-in chunk in its cache, so it can load while the session is being read.
// After a failure, the session's start loads it again and reports the error.
if (navigator.serviceWorker?.controller) {
    loadSignedInModule().catch(() => undefined);
}
