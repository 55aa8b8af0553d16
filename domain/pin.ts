// The clinician's PIN and its salted hash, stored as `pbkdf2-sha256$<iterations>$<salt>$<digest>`.

import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 4;

/** Hermes has no JIT compiler, so this count is bounded by the time that a phone takes to check a PIN. */
const ITERATION_COUNT = 4_000;
const PIN_HASH_PATTERN = /^pbkdf2-sha256\$([1-9]\d{0,5})\$([^$]+)\$[0-9a-f]{64}$/;

/** `salt` is a new random string without `$`, such as a UUID. */
export async function hashPin(pin: string, salt: string, iterationCount = ITERATION_COUNT): Promise<string> {
    const digest = await pbkdf2Async(sha256, pin, salt, { c: iterationCount, dkLen: 32 });
    return ['pbkdf2-sha256', iterationCount, salt, bytesToHex(digest)].join('$');
}

/** No PIN matches a malformed `pinHash`. */
export async function verifyPin(pin: string, pinHash: string): Promise<boolean> {
    const match = PIN_HASH_PATTERN.exec(pinHash);
    if (match === null) {
        return false;
    }
    const [, iterationCount, salt] = match;
    return (await hashPin(pin, salt, Number(iterationCount))) === pinHash;
}
