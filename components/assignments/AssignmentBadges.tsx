// An assignment's status, whether it is overdue, and its sync state.

import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreBadge } from '@/components/activities/ScoreBadge';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { Badge } from '@/components/ui/Badge';
import { isAssignmentAvailable, isAssignmentOverdue } from '@/domain/assignments/status';
import { findLiveResource } from '@/domain/resources/liveResource';
import type { TRecord } from '@/domain/tables';
import { useBestResult } from '@/hooks/activities/useBestResult';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';
import type { TTone } from '@/styles/tones';

type TAssignment = TRecord<'assignments'>;

const STATUS_TONES: Record<TAssignment['status'], TTone> = {
    assigned: 'neutral',
    in_progress: 'accent',
    completed: 'success',
};

export function AssignmentBadges({ assignment }: { assignment: TAssignment }): ReactNode {
    const { t } = useTranslation('assignments');
    const { formatMonthDay } = useFormatters();
    const today = useToday();
    const bestResult = useBestResult(assignment.id);
    // Another device can delete a resource before this device's assignment of it has synced.
    const isResourceDeleted = useStoreSnapshot((store) => !findLiveResource(assignment.resourceId, store));
    const { status, availableFrom } = assignment;
    return (
        <View className="flex-row flex-wrap gap-2 pt-1">
            <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
            {bestResult && <ScoreBadge result={bestResult} />}
            {isAssignmentOverdue(assignment, today) && <Badge tone="warning" icon={Clock} label={t('overdue')} />}
            {availableFrom !== null && !isAssignmentAvailable(assignment, today) && (
                <Badge label={t('opensOn', { date: formatMonthDay(availableFrom) })} />
            )}
            {isResourceDeleted && status !== 'completed' && <Badge tone="warning" label={t('resourceDeleted')} />}
            <SyncStateIcon table="assignments" id={assignment.id} hasLabel isHiddenWhenSynced />
        </View>
    );
}
