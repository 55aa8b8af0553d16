// The server's address in a browser: the page's own origin, unless the build names another.

export const API_ADDRESS = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
