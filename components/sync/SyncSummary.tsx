// Whether everything has synced, when it last did, why it cannot now, and Sync now.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile, type TIcon } from '@/components/ui/Icon';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import { useSyncNow } from '@/hooks/session/useSyncNow';
import { useUnsyncedCount } from '@/hooks/session/useUnsyncedCount';
import { useSyncFailure } from '@/hooks/sync/useSyncFailure';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { TTone } from '@/styles/tones';

/** With less room beside it, the button wraps under the text. */
const MIN_TEXT_WIDTH = 256;

export function SyncSummary(): ReactNode {
    const { t } = useTranslation('sync');
    const { formatDateTime } = useFormatters();
    const { lastSyncedAt, hasUnreadableEdits } = useSyncStatus();
    const { syncNow, isSyncing } = useSyncNow();
    const unsyncedCount = useUnsyncedCount();
    const failure = useSyncFailure();
    const isNarrow = useLayoutSize() === 'narrow';
    const hasStorageProblem = failure === 'storage' || hasUnreadableEdits;

    function getHeadline(): { text: string; icon: TIcon; tone: TTone } {
        if (hasStorageProblem) {
            return { text: t('summary.storageProblem'), icon: CloudAlert, tone: 'danger' };
        }
        if (unsyncedCount > 0) {
            return { text: t('summary.unsynced', { count: unsyncedCount }), icon: CloudUpload, tone: 'warning' };
        }
        if (lastSyncedAt === null) {
            const text = failure === null ? t('summary.firstSync') : t('notSynced.title');
            return { text, icon: CloudDownload, tone: 'accent' };
        }
        return { text: t('summary.synced'), icon: CloudCheck, tone: 'accent' };
    }

    const headline = getHeadline();
    const iconTile =
        failure === null || hasStorageProblem ? (
            <IconTile icon={headline.icon} tone={headline.tone} />
        ) : (
            <IconTile icon={CloudOff} tone="neutral" />
        );

    return (
        <View className="flex-row flex-wrap items-center gap-3 p-4">
            <View
                className="max-w-full shrink grow-[100] flex-row gap-3"
                style={{ flexBasis: scaleWidthWithText(MIN_TEXT_WIDTH) }}
            >
                {!isNarrow && iconTile}
                <View role="status" className="flex-1 gap-0.5">
                    <AppText variant="strong">{headline.text}</AppText>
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
