// Traffic that stays on one machine is the only traffic that may go without TLS.

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;

export function isLoopbackHost(host: string): boolean {
    return LOOPBACK_HOST_PATTERN.test(host);
}
