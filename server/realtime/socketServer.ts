// The socket.io server, which tells a clinician's devices when to pull.

import type { Server as HttpServer } from 'node:http';

import { Server, type ExtendedError, type Socket } from 'socket.io';

import type { IServerEvents } from '@/domain/api/events';
import { AuthError } from '@/server/auth/authError';
import { createTokenAuthenticator } from '@/server/auth/sessions';
import type { IServerDependencies } from '@/server/context';
import { isForwardedWithoutTls } from '@/server/http/security';
import { createClusterAdapter } from '@/server/realtime/clusterAdapter';

/** A device sends nothing but its token. */
const MAX_MESSAGE_BYTES = 4_096;

type TClientEvents = Record<string, never>;
type TSocket = Socket<TClientEvents, IServerEvents>;

/** Each call reaches the sockets on every instance. Make it after the transaction has committed. */
export interface IRealtime {
    notifyChanged(ownerId: string, lastStamp: number): void;
    notifyAccountChanged(ownerId: string): void;
    disconnectSession(sessionId: string): void;
    disconnectOwner(ownerId: string): void;
}

interface ISocketServer {
    realtime: IRealtime;
    /** Takes over the `/socket.io` path of `httpServer`, which must already have its request listener. */
    attach(httpServer: HttpServer): void;
    /** Closes the sockets and then the HTTP server. Resolves when its last connection has ended. */
    close(): Promise<void>;
}

function getOwnerRoom(ownerId: string): string {
    return `owner:${ownerId}`;
}

function getSessionRoom(sessionId: string): string {
    return `session:${sessionId}`;
}

/** A client reconnects by itself after its transport closes, but not after a refusal or `disconnect`. */
function forceReconnect(socket: TSocket): void {
    socket.conn.close();
}

export async function startSocketServer(
    dependencies: IServerDependencies,
    allowedOrigins: string[],
): Promise<ISocketServer> {
    const authenticateToken = createTokenAuthenticator(dependencies);
    const io = new Server<TClientEvents, IServerEvents>({
        serveClient: false,
        cors: { origin: allowedOrigins },
        maxHttpBufferSize: MAX_MESSAGE_BYTES,
        // A handshake does not pass through the Express app.
        allowRequest: (request, callback) => callback(null, !isForwardedWithoutTls(request)),
    });

    async function authenticateSocket(socket: TSocket, next: (error?: ExtendedError) => void): Promise<void> {
        try {
            const session = await authenticateToken(socket.handshake.auth.token);
            await socket.join([getOwnerRoom(session.ownerId), getSessionRoom(session.id)]);
            next();
        } catch (error) {
            if (error instanceof AuthError) {
                next(Object.assign(new Error(error.message), { data: { code: error.code } }));
            } else {
                dependencies.logger.warn({ err: error }, 'socket authentication failed');
                forceReconnect(socket);
            }
        }
    }

    await new Promise<void>((resolve) => {
        const adapter = createClusterAdapter(dependencies, () => {
            // These sockets missed other instances' events. A device that reconnects authenticates and pulls again.
            io.sockets.sockets.forEach(forceReconnect);
            resolve();
        });
        io.adapter(adapter);
    });

    io.use((socket, next) => void authenticateSocket(socket, next));
    io.on('connection', (socket) => {
        // A sign-out during the handshake found no socket to disconnect.
        authenticateToken(socket.handshake.auth.token).catch(() => forceReconnect(socket));
    });

    return {
        realtime: {
            notifyChanged: (ownerId, lastStamp) => io.to(getOwnerRoom(ownerId)).emit('changed', { lastStamp }),
            notifyAccountChanged: (ownerId) => io.to(getOwnerRoom(ownerId)).emit('accountChanged'),
            disconnectSession: (sessionId) => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
            disconnectOwner: (ownerId) => io.in(getOwnerRoom(ownerId)).disconnectSockets(true),
        },
        attach: (httpServer) => io.attach(httpServer),
        close: () => io.close(),
    };
}
