// Fills the space of records that are still loading, or that cannot arrive because the first pull is offline.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { useSyncStatus } from '@/hooks/records/useSyncStatus';

export function RecordsLoadingState(): ReactNode {
    const { t } = useTranslation('sync');
    const { isOnline, lastSyncedAt } = useSyncStatus();
    if (isOnline || lastSyncedAt !== null) {
        return <LoadingState />;
    }
    return <EmptyState icon={WifiOff} title={t('notSynced.title')} message={t('notSynced.message')} />;
}
