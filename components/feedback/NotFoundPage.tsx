// The page for an unknown address, or for a record that no longer exists.

import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/ui/layout/Page';

export function NotFoundPage({ title, message }: { title?: string; message?: string }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    return (
        <Page title={t('feedback.notFoundPage')}>
            <EmptyState
                icon={Compass}
                title={title ?? t('feedback.notFoundTitle')}
                message={message ?? t('feedback.notFoundMessage')}
                action={{ label: t('feedback.goHome'), onPress: () => router.replace('/') }}
            />
        </Page>
    );
}
