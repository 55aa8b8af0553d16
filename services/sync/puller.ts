// Pulls pages of changed records. The next page downloads while the previous one is indexed.

import type { IPullQuery, IPullResponse } from '@/domain/api/sync';
import { MAX_PAGE_RECORD_COUNT } from '@/domain/sync/requests';
import type { ISyncApi } from '@/services/api/syncApi';
import type { ILocalStore } from '@/services/records/localStore';
import { AdaptiveLimit } from '@/services/sync/adaptiveLimit';
import { toSyncFailure } from '@/services/sync/syncFailure';

export class Puller {
    private readonly pageLimit = new AdaptiveLimit(MAX_PAGE_RECORD_COUNT);

    constructor(
        private readonly store: ILocalStore,
        private readonly api: ISyncApi,
    ) {}

    /** Pulls until a tier ends or there is an edit to send. */
    async pullPages(signal: AbortSignal): Promise<void> {
        const { inbox, outbox } = this.store;
        const query = inbox.getNextQuery();
        const { tier } = query;
        let page = await this.fetchPage(query, signal);
        try {
            while (page.more && outbox.listSendableEdits().length === 0) {
                const nextQuery = { tier, since: page.next, lastSeen: page.lastStamp };
                [page] = await Promise.all([this.fetchPage(nextQuery, signal), inbox.applyPage(tier, page)]);
            }
            await inbox.applyPage(tier, page);
        } finally {
            await inbox.storePages();
        }
    }

    private async fetchPage(query: IPullQuery, signal: AbortSignal): Promise<IPullResponse> {
        const limit = this.pageLimit.value;
        try {
            const page = await this.api.pullPage({ ...query, limit }, signal);
            this.pageLimit.recordSuccess();
            return page;
        } catch (error) {
            if (toSyncFailure(error) === 'timeout') {
                this.pageLimit.recordFailure(limit);
            }
            throw error;
        }
    }
}
