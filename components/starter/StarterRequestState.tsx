// Fills the space of starter content whose request is pending, has failed or cannot be sent offline.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { useStarterErrorMessage } from '@/hooks/starter/useStarterErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

export function StarterRequestState({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
    const { t } = useTranslation(['starter', 'common']);
    const getErrorMessage = useStarterErrorMessage();
    if (!useIsOnline()) {
        return <EmptyState icon={WifiOff} title={t('common:feedback.offlineTitle')} message={t('offline.message')} />;
    }
    if (error) {
        return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
    }
    return <LoadingState message={t('loading')} />;
}
