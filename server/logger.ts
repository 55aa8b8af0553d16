// The server's JSON log. An error's message can quote a query's parameters, a body or an address, so none is logged.

import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** The properties of Node, PostgreSQL and SMTP errors that never contain input. */
const LOGGED_ERROR_PROPERTIES = ['code', 'syscall', 'table', 'column', 'constraint', 'routine', 'responseCode'];

function listStackFrames({ stack = '', message }: Error): string[] {
    return stack
        .replace(message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '))
        .map((line) => line.trim());
}

function serializeError(error: unknown): Record<string, unknown> {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name))),
        stack: listStackFrames(error),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** Log an error as `logger.error({ err }, 'message')`. Without the message, pino would use the error's own. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
