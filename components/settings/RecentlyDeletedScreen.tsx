// The patients and disorders that have been deleted and can still be restored.

import { FlashList } from '@shopify/flash-list';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { DeletedRecordCard } from '@/components/settings/DeletedRecordCard';
import { RecordsLoadingState } from '@/components/sync/RecordsLoadingState';
import { Page } from '@/components/ui/layout/Page';
import { listDeletedRecords, type TDeletedRecord } from '@/domain/settings/deletedRecords';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

function DeletedRecordList({ items }: { items: TDeletedRecord[] }): ReactNode {
    const { t } = useTranslation('settings');
    const isComplete = useIsTierComplete('summary');

    if (items.length > 0) {
        return (
            <FlashList
                data={items}
                keyExtractor={(item) => item.record.id}
                renderItem={({ item }) => <DeletedRecordCard item={item} />}
            />
        );
    }
    if (!isComplete) {
        return <RecordsLoadingState />;
    }
    return <EmptyState icon={ArchiveRestore} title={t('deleted.emptyTitle')} message={t('deleted.emptyMessage')} />;
}

export function RecentlyDeletedScreen(): ReactNode {
    const { t } = useTranslation('settings');
    const items = useRecordQuery(['deletedRecords'], listDeletedRecords, { tables: ['patients', 'disorders'] });
    const subtitle = items.length > 0 ? t('deleted.itemCount', { count: items.length }) : undefined;

    return (
        <Page
            title={t('deleted.title')}
            subtitle={subtitle}
            backHref="/settings"
            layout={items.length > 0 ? 'fill' : 'scroll'}
        >
            <DeletedRecordList items={items} />
        </Page>
    );
}
