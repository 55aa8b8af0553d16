// The Expo CLI's script. Running it with `process.execPath` needs no shell and adds no intermediate process.

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
