// The entry point of the browser app, which relies on a service worker to open offline and to update itself.

import 'expo-router/entry';

import { registerServiceWorker } from '@/native/serviceWorker';
import { offerAppUpdate } from '@/stores/appUpdateStore';

void registerServiceWorker(offerAppUpdate);
