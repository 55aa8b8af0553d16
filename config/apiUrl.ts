// Checks the server's address, so that a release build never sends patient data over an unencrypted network.

import { isLoopbackHost } from '@/domain/loopback';

/** Returns `address` without a trailing slash. A development build may use plain HTTP to reach a computer nearby. */
export function parseApiUrl(address: string | undefined, isReleaseBuild: boolean): string {
    if (!address) {
        throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the https URL of the server and build again.');
    }
    const { protocol, hostname } = new URL(address);
    const isPlainHttpAllowed = !isReleaseBuild || isLoopbackHost(hostname);
    if (protocol !== 'https:' && !(protocol === 'http:' && isPlainHttpAllowed)) {
        throw new Error(`The API URL "${address}" must use https, since its host is not a loopback address.`);
    }
    return address.replace(/\/+$/, '');
}
