// What the library's screens show when they have no record to show.

import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { NotFoundPage } from '@/components/feedback/NotFoundPage';
import { Page } from '@/components/ui/layout/Page';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useIsOnline } from '@/hooks/useIsOnline';

export function LibraryLoadingState(): ReactNode {
    const { t } = useTranslation('disorders');
    if (useIsOnline()) {
        return <LoadingState message={t('loading')} />;
    }
    return <EmptyState icon={WifiOff} title={t('notSynced.title')} message={t('notSynced.message')} />;
}

export function NoDisordersState(): ReactNode {
    const { t } = useTranslation('disorders');
    const router = useRouter();
    return (
        <EmptyState
            icon={BookOpen}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.create'), icon: Plus, onPress: () => router.push('/disorders/new') }}
            secondaryAction={{ label: t('browseStarter'), icon: LibraryBig, onPress: () => router.push('/library') }}
        />
    );
}

/** A record that is absent before the first pull has finished may still arrive. */
export function MissingRecordPage({ title }: { title: string }): ReactNode {
    if (useIsTierComplete('summary')) {
        return <NotFoundPage />;
    }
    return (
        <Page title={title} backHref="/disorders">
            <LibraryLoadingState />
        </Page>
    );
}
