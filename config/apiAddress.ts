// The server's address in a phone build, set when the app is bundled.

export const API_ADDRESS = process.env.EXPO_PUBLIC_API_URL;
