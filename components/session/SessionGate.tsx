// Renders its children only once the stored session and locks have been read by the instance that holds the lock.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Button } from '@/components/ui/Button';
import { useAppArea } from '@/hooks/session/useAppArea';
import { useServices } from '@/hooks/useServices';

export function SessionGate({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    const { sessionStore } = useServices();

    switch (useAppArea()) {
        case 'loading':
            return <LoadingState />;
        case 'inactive':
            return (
                <AuthLayout title={t('otherTab.title')} description={t('otherTab.description')}>
                    <Button label={t('otherTab.takeOver')} onPress={() => void sessionStore.takeOver()} />
                </AuthLayout>
            );
        case 'failed':
            return (
                <AuthLayout title={t('startFailure.title')} description={t('startFailure.description')}>
                    <Button label={t('common:actions.retry')} onPress={() => void sessionStore.start()} />
                </AuthLayout>
            );
        default:
            return children;
    }
}
