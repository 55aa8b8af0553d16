// Every job that the server runs on a schedule.

import { removeDueAccounts } from '@/server/account/accountRemoval';
import { deleteExpiredRows } from '@/server/jobs/expiredRows';
import type { IScheduledJob } from '@/server/jobs/scheduler';
import { removeAbandonedUploads, sweepMedia } from '@/server/media/sweepMedia';

export const SCHEDULED_JOBS: IScheduledJob[] = [
    { name: 'remove-due-accounts', cron: '* * * * *', run: removeDueAccounts },
    { name: 'delete-expired-rows', cron: '*/15 * * * *', run: deleteExpiredRows },
    { name: 'remove-abandoned-uploads', cron: '*/5 * * * *', run: removeAbandonedUploads },
    { name: 'sweep-media', cron: '17 * * * *', run: sweepMedia },
];
