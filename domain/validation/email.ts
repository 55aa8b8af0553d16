// The e-mail address that a clinician signs in with. Its rule does without zod, which would add 110 kB to Sign-in.

const MAX_EMAIL_LENGTH = 254;
/** The HTML standard's definition of a valid address, for lower-case text. */
const DOMAIN_LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const EMAIL_PATTERN = new RegExp(`^[a-z0-9.!#$%&'*+/=?^_\`{|}~-]+@${DOMAIN_LABEL}(?:\\.${DOMAIN_LABEL})*$`);

export function normalizeEmail(text: string): string {
    return text.trim().toLowerCase();
}

/** `email` is an output of `normalizeEmail`. */
export function isValidEmail(email: string): boolean {
    return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Converts `ana@clinic.example` to `a•••@clinic.example`, for a screen that a patient may see. */
export function maskEmail(email: string): string {
    return email.replace(/^(.)[^@]*/, '$1•••');
}
