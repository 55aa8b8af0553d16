// Shown on a device that has not yet received the clinician's patients.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { useIsOnline } from '@/hooks/useIsOnline';

export function PatientsLoadingState(): ReactNode {
    const { t } = useTranslation('patients');
    if (useIsOnline()) {
        return <LoadingState message={t('loading.online')} />;
    }
    return <EmptyState icon={WifiOff} title={t('loading.offlineTitle')} message={t('loading.offlineMessage')} />;
}
