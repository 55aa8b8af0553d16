// Pulls pages of changed records, and applies them in order.

import { MAX_PAGE_RECORD_COUNT } from '@/domain/sync/requests';
import type { ISyncApi } from '@/services/api/syncApi';
import type { ILocalStore } from '@/services/records/localStore';
import { AdaptiveLimit } from '@/services/sync/adaptiveLimit';
import { PagePrefetcher } from '@/services/sync/pagePrefetcher';
import { toSyncFailure } from '@/services/sync/syncFailure';

export class Puller {
    private readonly pageLimit = new AdaptiveLimit(MAX_PAGE_RECORD_COUNT);

    constructor(
        private readonly store: ILocalStore,
        private readonly api: ISyncApi,
    ) {}

    /** Pulls at least one page. It stops early when there is an edit to send or the server's records change. */
    async pullPages(signal: AbortSignal): Promise<void> {
        const { inbox } = this.store;
        const limit = this.pageLimit.value;
        // Discarded pages must not keep using the connection. React Native has no `AbortSignal.any`.
        const controller = new AbortController();
        const abortRequests = (): void => controller.abort();
        signal.addEventListener('abort', abortRequests);
        if (signal.aborted) {
            abortRequests();
        }
        const prefetcher = new PagePrefetcher((query) => this.api.pullPage({ ...query, limit }, controller.signal));
        prefetcher.requestPages(inbox.listNextQueries());
        try {
            await this.applyPages(prefetcher);
            this.pageLimit.recordSuccess();
        } catch (error) {
            if (toSyncFailure(error) === 'timeout') {
                this.pageLimit.recordFailure(limit);
            }
            throw error;
        } finally {
            prefetcher.stop();
            abortRequests();
            signal.removeEventListener('abort', abortRequests);
            await inbox.storePages();
        }
    }

    private async applyPages(prefetcher: PagePrefetcher): Promise<void> {
        const { inbox, outbox } = this.store;
        do {
            const [query] = inbox.listNextQueries();
            const page = await prefetcher.takePage(query);
            if (!page) {
                return;
            }
            await inbox.applyPage(query.tier, page);
            if (!page.more) {
                await inbox.storePages();
            }
        } while (outbox.listSendableEdits().length === 0);
    }
}
