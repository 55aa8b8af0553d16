// Deterministic ids, so that two devices that create the same record independently create it once.

import { v5 as createNameBasedUuid } from 'uuid';

/** Stored records depend on this value: it must never change. */
const ID_NAMESPACE = '6f1c3f0e-8a57-4d0b-9b52-3c7a4be1d209';

export function deriveId(...parts: (string | number | null)[]): string {
    return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}

/** Returns the first unused id of a sequence that every device derives identically from `parts`. */
export function deriveUnusedId(parts: (string | null)[], isUsed: (id: string) => boolean): string {
    for (let index = 0; ; index += 1) {
        const id = deriveId(...parts, index);
        if (!isUsed(id)) {
            return id;
        }
    }
}
