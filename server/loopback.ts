// Traffic that stays on this machine is the only traffic that may go without TLS.

import { isIPv4 } from 'node:net';

const LOOPBACK_HOSTS = ['localhost', '::1', '[::1]'];

export function isLoopbackHost(host: string): boolean {
    return LOOPBACK_HOSTS.includes(host.toLowerCase()) || (isIPv4(host) && host.startsWith('127.'));
}
