// Sync now, the last sync time, and the space that Kenwell uses on this device.

import { useRouter } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaStorageUsage } from '@/components/media/MediaStorageUsage';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRecordByteCount } from '@/hooks/settings/useRecordByteCount';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function SyncSection(): ReactNode {
    const { t } = useTranslation(['settings', 'sync']);
    const { formatByteSize } = useFormatters();
    const router = useRouter();
    const byteCount = useRecordByteCount();

    return (
        <Section title={t('sync.title')}>
            <ListCard>
                <SyncSummary />
                <ListRow
                    leading={<IconTile icon={ListChecks} />}
                    title={t('sync:title')}
                    subtitle={t('sync.statusDescription')}
                    onPress={() => router.push('/sync-status')}
                />
                <ListRow
                    leading={<IconTile icon={HardDrive} />}
                    title={t('sync.storageUsed')}
                    subtitle={
                        byteCount === undefined
                            ? t('sync.measuring')
                            : t('sync.recordSize', { size: formatByteSize(byteCount) })
                    }
                />
                <MediaStorageUsage />
            </ListCard>
        </Section>
    );
}
