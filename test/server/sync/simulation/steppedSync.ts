// Pauses a device's sync before each request leaves and before each response arrives, so that a scenario decides
// what happens in between, and a run is repeatable from its seed.

import assert from 'node:assert/strict';

import { ApiError } from '@/services/api/apiError';
import type { TNetworkFault } from '@/test/server/sync/simulation/steps';
import type { SyncDevice } from '@/test/support/syncDevice';

const MAX_PAUSE_COUNT = 1_000;

interface IResumeOptions {
    fault?: TNetworkFault;
    pageSize?: number;
}

interface INetwork {
    /** Pushes that timed out on their device and have yet to reach the server. */
    latePushes: object[];
    deliverPush(request: object, send: () => Promise<unknown>): Promise<unknown>;
}

export class SteppedSync {
    /** The latest pause resumes first, so concurrent requests reach the server in reverse order. */
    private resumes: ((options: IResumeOptions) => void)[] = [];
    private reportPause = () => {};

    constructor(
        private readonly device: SyncDevice,
        private readonly network: INetwork,
    ) {
        device.interceptor = async (request, send) => {
            const response = this.sendRequest(request, send, await this.pause());
            await Promise.allSettled([response]);
            const { fault } = await this.pause();
            if (this.resumes.length > 0) {
                this.reportPause();
            }
            if (fault) {
                throw new ApiError('timeout');
            }
            return response;
        };
    }

    /** Starts a sync if none is paused, and lets it run to its next pause or to its end. */
    async advance(options: IResumeOptions) {
        if (this.resumes.length === 0) {
            await this.runUntilPause(() => void this.device.engine.syncNow().then(() => this.reportPause()));
        }
        const resume = this.resumes.pop();
        if (resume) {
            await this.runUntilPause(() => resume(options));
        }
    }

    /** Returns the failure with which the sync ended. */
    async finish(options: IResumeOptions) {
        let pauseCount = 0;
        do {
            await this.advance(options);
            pauseCount += 1;
            assert.ok(pauseCount < MAX_PAUSE_COUNT, 'A sync does not end.');
        } while (this.resumes.length > 0);
        return this.device.engine.getStatus().failure;
    }

    async abort() {
        while (this.resumes.length > 0) {
            await this.advance({ fault: 'lost' });
        }
    }

    private async runUntilPause(proceed: () => void) {
        await new Promise<void>((resolve) => {
            this.reportPause = resolve;
            proceed();
        });
        // A page is applied while the next one is requested, and that takes one turn of the event loop.
        await new Promise(setImmediate);
        if (!this.device.engine.getStatus().isSyncing) {
            this.resumes = [];
        }
    }

    private pause() {
        return new Promise<IResumeOptions>((resolve) => {
            this.resumes.push(resolve);
            this.reportPause();
        });
    }

    private async sendRequest(request, send, { fault, pageSize }: IResumeOptions) {
        if (fault === 'late' && request.edits) {
            this.network.latePushes.push(request);
        }
        if (fault === 'lost' || fault === 'late') {
            throw new ApiError('timeout');
        }
        if (fault === 'overloaded') {
            throw new ApiError('refused', 429);
        }
        if (fault === 'unauthorized') {
            const { token } = this.device.options;
            this.device.options.token = 'expired';
            return send().finally(() => (this.device.options.token = token));
        }
        return request.edits ? this.network.deliverPush(request, send) : send({ ...request, limit: pageSize });
    }
}
