// Points a clinician whose library is empty to the ready-made topics.

import { useRouter } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function StarterLibraryOffer(): ReactNode {
    const { t } = useTranslation(['home', 'disorders']);
    const router = useRouter();
    const isLibraryEmpty = useRecordQuery(
        ['isLibraryEmpty'],
        (records) => records.listRecords('disorders').length === 0,
        {
            tables: ['disorders'],
        },
    );
    return (
        isLibraryEmpty && (
            <ListCard>
                <ListRow
                    title={t('disorders:browseStarter')}
                    subtitle={t('starter.message')}
                    leading={<IconTile icon={LibraryBig} />}
                    onPress={() => router.push('/library')}
                />
            </ListCard>
        )
    );
}
