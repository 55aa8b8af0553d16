// Downloads the pages of a pull concurrently, ahead of their use. A tier's first page names the cursors of its others.

import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import type { IPullQuery, IPullResponse } from '@/domain/api/sync';
import { MAX_LOOKAHEAD_PAGE_COUNT } from '@/domain/sync/requests';

const MAX_CONCURRENT_REQUEST_COUNT = 5;

interface IPageRequest {
    query: IPullQuery;
    response: Promise<IPullResponse>;
}

export class PagePrefetcher {
    private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
    private readonly requests: IPageRequest[] = [];
    private isStopped = false;

    constructor(private readonly fetchPage: (query: IPullQuery) => Promise<IPullResponse>) {}

    /** Requests the pages that start at the first of `queries`, and then those of the others in turn. */
    requestPages([query, ...laterQueries]: IPullQuery[]): void {
        this.requestPage(query, MAX_LOOKAHEAD_PAGE_COUNT, ({ upcoming = [], lastStamp: lastSeen }) => {
            upcoming.forEach((since) => this.requestPage({ ...query, since, lastSeen }));
            // At its maximum length, `upcoming` may end before the tier does.
            if (upcoming.length < MAX_LOOKAHEAD_PAGE_COUNT && laterQueries.length > 0) {
                this.requestPages(laterQueries.map((laterQuery) => ({ ...laterQuery, lastSeen })));
            }
        });
    }

    /** Returns the next page if it answers `query`. It does not once the server's records have changed. */
    takePage(query: IPullQuery): Promise<IPullResponse> | undefined {
        const request = this.requests.shift();
        return request && isEqual(request.query, query) ? request.response : undefined;
    }

    /** Sends no further request. */
    stop(): void {
        this.isStopped = true;
        this.limitConcurrency.clearQueue();
    }

    private requestPage(query: IPullQuery, lookahead?: number, onPage?: (page: IPullResponse) => void): void {
        if (!this.isStopped) {
            const response = this.limitConcurrency(this.fetchPage, { ...query, lookahead });
            this.requests.push({ query, response });
            // A failure is reported through `takePage`.
            response.then(onPage, () => this.stop());
        }
    }
}
