// The socket.io connection on which the server notifies the device of changes to pull.

import { io as createSocket, type Socket } from 'socket.io-client';

import type { IServerEvents } from '@/domain/api/events';
import type { TUnsubscribe } from '@/services/platform/types';

const REFUSED_RECONNECT_DELAY_MS = 10_000;

export interface IChangeFeed {
    /** Connects. Calls `listener` with the stamp of each change, and with null on each connection. */
    subscribe(listener: (lastStamp: number | null) => void): TUnsubscribe;
}

export interface IChangeFeedOptions {
    baseUrl: string;
    token: string;
    /** Called whenever the account may have changed or the session may have ended. */
    onAccountChanged: () => void;
}

export function createChangeFeed({ baseUrl, token, onAccountChanged }: IChangeFeedOptions): IChangeFeed {
    return {
        subscribe(listener) {
            // Long polling would need sticky sessions when the server has several instances.
            const socket: Socket<IServerEvents> = createSocket(baseUrl, {
                auth: { token },
                transports: ['websocket'],
                forceNew: true,
            });
            let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

            /** socket.io reconnects by itself, except after the server has refused or closed the connection. */
            function handleConnectionLoss(): void {
                if (!socket.active) {
                    reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
                    onAccountChanged();
                }
            }

            socket.on('changed', ({ lastStamp }) => listener(lastStamp));
            socket.on('accountChanged', onAccountChanged);
            socket.on('connect', () => {
                listener(null);
                onAccountChanged();
            });
            socket.on('connect_error', handleConnectionLoss);
            socket.on('disconnect', handleConnectionLoss);

            return () => {
                clearTimeout(reconnectTimer);
                socket.removeAllListeners();
                socket.disconnect();
            };
        },
    };
}
