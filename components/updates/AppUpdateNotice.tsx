// Offers a downloaded version of the browser app. Accepting it reloads the page, so it is offered on Home only.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useAppUpdateStore } from '@/stores/appUpdateStore';

export function AppUpdateNotice(): ReactNode {
    const { t } = useTranslation('updates');
    const applyUpdate = useAppUpdateStore((state) => state.applyUpdate);

    if (!applyUpdate) {
        return null;
    }
    return (
        <Notice
            icon={RefreshCw}
            title={t('title')}
            message={t('message')}
            action={{ label: t('apply'), onPress: applyUpdate }}
        />
    );
}
