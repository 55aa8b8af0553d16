// HTTP and socket.io clients for tests of a running server.

import { io, type Socket } from 'socket.io-client';

export interface IRequestOptions {
    token?: string;
    /** FormData is sent as multipart, and anything else as JSON. */
    body?: unknown;
    headers?: Record<string, string>;
}

export interface ITestResponse {
    status: number;
    headers: Headers;
    /** The parsed body of a JSON response, and a Buffer for any other. */
    body: any;
}

export async function sendRequest(
    serverUrl: string,
    method: string,
    path: string,
    { token, body, headers }: IRequestOptions = {},
): Promise<ITestResponse> {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}`, {
        method,
        headers: {
            ...(token === undefined ? {} : { Authorization: `Bearer ${token}` }),
            ...(isJsonRequest ? { 'Content-Type': 'application/json' } : {}),
            ...headers,
        },
        body: isJsonRequest ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
    return {
        status: response.status,
        headers: response.headers,
        body: isJsonResponse ? JSON.parse(bytes.toString()) : bytes,
    };
}

/** Resolves with the connected socket, or rejects with the server's refusal. */
export function connectSocket(serverUrl: string, token: unknown, { reconnection = false } = {}): Promise<Socket> {
    const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection });
    return new Promise((resolve, reject) => {
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
    });
}

/** Resolves with the first argument of the next `eventName` event, or rejects after 20 s. */
export function waitForSocketEvent(socket: Socket, eventName: string): Promise<unknown> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`No "${eventName}" event within 20 s.`)), 20_000);
        socket.once(eventName, (argument) => {
            clearTimeout(timer);
            resolve(argument);
        });
    });
}
