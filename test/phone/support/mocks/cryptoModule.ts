// expo-crypto's native random-number module on Node's crypto.

import { randomFillSync, randomUUID } from 'node:crypto';

export const cryptoModule = { getRandomValues: randomFillSync, randomUUID };
