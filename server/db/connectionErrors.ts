// Distinguishes an unreachable database, which a retry can fix, from a failed query.

/** Node's network errors, and the SQLSTATE classes for connections (08), resources (53) and shutdown (57P). */
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|08|53|57P)/;

/** The errors that pg raises itself have no code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
    /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

export function isConnectionError(error: unknown): boolean {
    if (!(error instanceof Error)) {
        return false;
    }
    const { code = '', severity } = error as { code?: string; severity?: string };
    return (
        severity === 'FATAL' ||
        CONNECTION_ERROR_CODE_PATTERN.test(code) ||
        CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message) ||
        isConnectionError(error.cause)
    );
}
