// An in-memory stand-in for the API. Hand `adapter` to the HTTP client and `createChangeFeed` to the sync engine.

import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import pLimit from 'p-limit';

import { MemoryAccounts } from '@/dev/memoryApi/memoryAccounts';
import { createClinicianRoutes, createPublicRoutes, type IMemoryRequest } from '@/dev/memoryApi/memoryRoutes';
import { AuthError } from '@/server/auth/authError';
import { HttpError } from '@/server/http/httpError';
import type { IChangeFeed, IChangeFeedOptions } from '@/services/api/changeFeed';

const SUCCESS_STATUSES: Record<string, number> = { 'POST /auth/code': 202 };

interface IMemoryResponse {
    status: number;
    body: unknown;
}

function waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function readQuery(config: InternalAxiosRequestConfig): Record<string, string> {
    const parameters = Object.entries((config.params ?? {}) as Record<string, string | number | undefined>);
    return Object.fromEntries(
        parameters.flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
    );
}

export class MemoryApi {
    /** Delays each response. Beyond the request's timeout, the request is handled but its response is lost. */
    delayMs = 0;
    /** No request arrives and no event is delivered. */
    isOffline = false;
    /** Every request that needs a token gets a 401. */
    isUnauthorized = false;

    readonly accounts = new MemoryAccounts();
    /** A test may add or replace a route. A request that matches none gets a 404. */
    readonly routes = createClinicianRoutes(this.accounts);
    private readonly publicRoutes = createPublicRoutes(this.accounts);
    private readonly lock = pLimit(1);

    readonly adapter: AxiosAdapter = async (config) => {
        if (this.isOffline) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const { status, body } = await this.lock(() => this.handleRequest(config));
        if (config.timeout && this.delayMs > config.timeout) {
            await waitForDelay(config.timeout);
            throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
        }
        if (this.delayMs > 0) {
            await waitForDelay(this.delayMs);
        }
        const response: AxiosResponse = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
        if (status >= 400) {
            throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
        }
        return response;
    };

    readonly createChangeFeed = ({ token, onAccountChanged }: IChangeFeedOptions): IChangeFeed => ({
        subscribe: (listener) => {
            const account = this.accounts.findSession(token)?.account;
            const subscriptions = [
                account?.changeListeners.subscribe((lastStamp) => this.deliverEvent(() => listener(lastStamp))),
                account?.accountListeners.subscribe(() => this.deliverEvent(onAccountChanged)),
            ];
            return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
        },
    });

    private deliverEvent(listener: () => void): void {
        if (!this.isOffline) {
            listener();
        }
    }

    private async handleRequest(config: InternalAxiosRequestConfig): Promise<IMemoryResponse> {
        const route = `${config.method?.toUpperCase()} ${config.url}`;
        try {
            const body = await this.callHandler(route, config);
            return { status: SUCCESS_STATUSES[route] ?? (body === undefined ? 204 : 200), body };
        } catch (error) {
            if (!(error instanceof HttpError)) {
                throw error;
            }
            const { status, code, message, issue } = error;
            return { status, body: { error: { code, message, issue } } };
        }
    }

    private callHandler(route: string, config: InternalAxiosRequestConfig): unknown {
        const idIndex = route.lastIndexOf('/') + 1;
        const request: IMemoryRequest = {
            query: readQuery(config),
            body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
            id: route.slice(idIndex),
        };
        if (route in this.publicRoutes) {
            return this.publicRoutes[route](request);
        }
        if (this.isUnauthorized) {
            throw new AuthError('unauthorized');
        }
        const session = this.accounts.authenticateToken(String(config.headers.Authorization).replace('Bearer ', ''));
        const handler = this.routes[route] ?? this.routes[`${route.slice(0, idIndex)}:id`];
        if (!handler) {
            throw new HttpError(404, 'not_found', 'No resource matches this method and path.');
        }
        return handler(request, session);
    }
}
