// Every job that the server runs on a schedule.

import { removeDueAccounts } from '@/server/account/accountRemoval';
import { deleteExpiredRows } from '@/server/jobs/expiredRows';
import type { IScheduledJob } from '@/server/jobs/scheduler';

export const SCHEDULED_JOBS: IScheduledJob[] = [
    { name: 'remove-due-accounts', cron: '* * * * *', run: removeDueAccounts },
    { name: 'delete-expired-rows', cron: '*/15 * * * *', run: deleteExpiredRows },
];
