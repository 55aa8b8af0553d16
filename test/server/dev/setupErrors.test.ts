// The error messages of `npm run dev` when a prerequisite is missing.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { prepareDevDatabase } from '@/dev/devDatabase';
import { readDevSettings } from '@/dev/devSettings';
import { assertPortIsFree } from '@/dev/ports';

/** Returns the port of a server that closes every connection. */
async function occupyPort(context) {
    const server = createServer((socket) => socket.destroy());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    context.after(() => server.close());
    return server.address().port;
}

test('a port in use is reported with the setting that changes it', async (context) => {
    const port = await occupyPort(context);

    await assert.rejects(assertPortIsFree(port, 'EXPO_PORT'), {
        message: `Port ${port} is in use. Stop the program that uses it, or set EXPO_PORT in .env.`,
    });
});

test('an unreachable PostgreSQL is reported in one line with its address', async (context) => {
    const port = await occupyPort(context);
    const settings = readDevSettings([], { DATABASE_URL: `postgres://user:secret@127.0.0.1:${port}` });

    await assert.rejects(prepareDevDatabase(settings), {
        message: new RegExp(`^PostgreSQL cannot be reached at 127.0.0.1:${port} .+ set DATABASE_URL in .env.$`),
    });
});
