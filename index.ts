// The entry point of the phone app.

import 'expo-router/entry';
