// Whether everything has synced, when it last did, why it cannot now, and Sync now.

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import { useSyncNow } from '@/hooks/session/useSyncNow';
import { useUnsyncedCount } from '@/hooks/session/useUnsyncedCount';
import { useSyncFailure } from '@/hooks/sync/useSyncFailure';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

/** With less room beside it, the button wraps under the text. */
const MIN_TEXT_WIDTH = 256;

export function SyncSummary(): ReactNode {
    const { t } = useTranslation('sync');
    const { formatDateTime } = useFormatters();
    const { lastSyncedAt } = useSyncStatus();
    const { syncNow, isSyncing } = useSyncNow();
    const unsyncedCount = useUnsyncedCount();
    const failure = useSyncFailure();
    const isNarrow = useLayoutSize() === 'narrow';

    function renderIcon(): ReactNode {
        if (failure !== null) {
            return <IconTile icon={CloudOff} tone="neutral" />;
        }
        return unsyncedCount > 0 ? <IconTile icon={CloudUpload} tone="warning" /> : <IconTile icon={CloudCheck} />;
    }

    return (
        <View className="flex-row flex-wrap items-center gap-3 p-4">
            <View
                className="max-w-full shrink grow-[100] flex-row gap-3"
                style={{ flexBasis: scaleWidthWithText(MIN_TEXT_WIDTH) }}
            >
                {!isNarrow && renderIcon()}
                <View role="status" className="flex-1 gap-0.5">
                    <AppText variant="strong">
                        {unsyncedCount === 0 ? t('summary.synced') : t('summary.unsynced', { count: unsyncedCount })}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {lastSyncedAt === null
                            ? t('summary.neverSynced')
                            : t('summary.lastSynced', { time: formatDateTime(lastSyncedAt) })}
                    </AppText>
                    {failure !== null && <AppText variant="small">{t(`failures.${failure}`)}</AppText>}
                </View>
            </View>
            <Button
                variant="secondary"
                size="sm"
                icon={RefreshCw}
                label={t('summary.syncNow')}
                isBusy={isSyncing}
                onPress={syncNow}
                className="grow"
            />
        </View>
    );
}
