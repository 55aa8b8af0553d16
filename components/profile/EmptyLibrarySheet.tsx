// Shown in place of a picker when the library has nothing to assign yet.

import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Sheet } from '@/components/ui/overlay/Sheet';

export function EmptyLibrarySheet({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
    const { t } = useTranslation(['patients', 'disorders']);
    const router = useRouter();

    function openPage(href: '/library' | '/disorders'): void {
        onClose();
        router.navigate(href);
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <EmptyState
                icon={BookOpen}
                title={t('emptyLibrary.title')}
                message={t('emptyLibrary.message')}
                action={{ label: t('disorders:browseStarter'), onPress: () => openPage('/library') }}
                secondaryAction={{ label: t('emptyLibrary.create'), onPress: () => openPage('/disorders') }}
            />
        </Sheet>
    );
}
