// A slim bar above the clinician's pages, shown while the device is offline or sync needs their attention.

import { usePathname, useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import { useUnsyncedCount } from '@/hooks/session/useUnsyncedCount';
import { useOpenConflicts } from '@/hooks/sync/useOpenConflicts';
import { TONE_STYLES } from '@/styles/tones';

const SYNC_STATUS_PATH = '/sync-status';
const TONE_ICONS = { danger: CloudAlert, warning: GitCompareArrows, neutral: CloudOff };

interface INoticeContent {
    tone: keyof typeof TONE_ICONS;
    message: string;
}

/** Returns the most urgent notice, or null when there is nothing to say. */
function useNoticeContent(): INoticeContent | null {
    const { t } = useTranslation('sync');
    const { isOnline, failure, refusedEdits, hasUnreadableEdits } = useSyncStatus();
    const unsyncedCount = useUnsyncedCount();
    const conflictCount = useOpenConflicts().length;

    if (failure === 'storage') {
        return { tone: 'danger', message: t('failures.storage') };
    }
    if (hasUnreadableEdits) {
        return { tone: 'danger', message: t('unreadable.title') };
    }
    if (refusedEdits.length > 0) {
        return { tone: 'danger', message: t('notice.refused', { count: refusedEdits.length }) };
    }
    if (!isOnline || failure !== null) {
        const cause = isOnline ? t('notice.unreachable') : t('notice.offline');
        const effect = unsyncedCount === 0 ? t('notice.keepWorking') : t('notice.waiting', { count: unsyncedCount });
        return { tone: 'neutral', message: `${cause} ${effect}` };
    }
    if (conflictCount > 0) {
        return { tone: 'warning', message: t('notice.conflicts', { count: conflictCount }) };
    }
    return null;
}

/** Separate from `SyncNotice`, so that `usePathname` subscribes to navigation only while there is a notice. */
function NoticeBar({ content }: { content: INoticeContent }): ReactNode {
    const router = useRouter();
    if (usePathname() === SYNC_STATUS_PATH) {
        return null;
    }
    const { softFill, text, iconColor } = TONE_STYLES[content.tone];
    return (
        <View role="status" aria-live="polite" testID="sync-notice">
            <Pressable
                role="button"
                onPress={() => router.navigate(SYNC_STATUS_PATH)}
                className={`min-h-11 flex-row items-center gap-2.5 px-safe-offset-4 py-1.5 active:opacity-70 web:-outline-offset-2 ${softFill}`}
            >
                <Icon icon={TONE_ICONS[content.tone]} color={iconColor} size={18} />
                <AppText variant="small" className={`flex-1 font-medium ${text}`} maxFontSizeMultiplier={1.5}>
                    {content.message}
                </AppText>
                <Icon icon={ChevronRight} color={iconColor} size={18} />
            </Pressable>
        </View>
    );
}

export function SyncNotice(): ReactNode {
    const content = useNoticeContent();
    return content && <NoticeBar content={content} />;
}
