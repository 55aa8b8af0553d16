// The one-way hash under which tokens, codes and rate-limit keys are stored.

import { createHash } from 'node:crypto';

export function hashText(text: string): string {
    return createHash('sha256').update(text).digest('hex');
}
