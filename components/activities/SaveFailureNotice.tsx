// Shows that a viewer's save failed, offers to repeat it, and asks before the unsaved work is left.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import type { ISaveState } from '@/hooks/activities/saveState';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function SaveFailureNotice({ save }: { save: ISaveState }): ReactNode {
    const { t } = useTranslation(['activities', 'common']);
    useLeaveGuard(save.isFailed);
    useAnnouncement(save.isFailed ? t('saveFailed') : undefined);
    if (!save.isFailed) {
        return null;
    }
    return (
        <Notice
            tone="danger"
            message={t('saveFailed')}
            action={{ label: t('common:actions.retry'), onPress: save.retrySave }}
        />
    );
}
