// Checks a port before anything starts, so that a conflict gets one line of advice.

import { once } from 'node:events';
import { connect } from 'node:net';

import { SetupError } from '@/dev/setupError';

export async function isPortInUse(port: number): Promise<boolean> {
    const socket = connect({ host: 'localhost', port });
    try {
        await once(socket, 'connect');
        return true;
    } catch {
        return false;
    } finally {
        socket.destroy();
    }
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
    if (await isPortInUse(port)) {
        throw new SetupError(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} in .env.`);
    }
}
