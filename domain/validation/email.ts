// The e-mail address that a clinician signs in with.

import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

export function createEmailField(formatMessage?: string): z.ZodString {
    return z
        .string()
        .trim()
        .toLowerCase()
        .max(MAX_EMAIL_LENGTH, { abort: true })
        .regex(z.regexes.html5Email, formatMessage);
}

/** Converts `ana@clinic.example` to `a•••@clinic.example`, for a screen that a patient may see. */
export function maskEmail(email: string): string {
    return email.replace(/^(.)[^@]*/, '$1•••');
}
