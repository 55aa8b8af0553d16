// One patient's progress through a programme, with the action that stops it.

import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { buildEnrollmentStop, getEnrollmentProgress, type TEnrollment } from '@/domain/programmes/enrollments';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface IEnrollmentRowProps {
    title: string;
    enrollment: TEnrollment;
    onPress?: () => void;
}

export function EnrollmentRow({ title, enrollment, onPress }: IEnrollmentRowProps): ReactNode {
    const { t } = useTranslation('programmes');
    const { formatDate } = useFormatters();
    const saveStop = useUndoableSave(buildEnrollmentStop);
    const { status, completedCount, totalCount } = useRecordQuery(
        ['enrollmentProgress', enrollment.id, enrollment.stoppedAt],
        (records) => getEnrollmentProgress(enrollment, records),
        { rootId: enrollment.patientId, tables: ['assignments'] },
    );
    const progressText = t('enrollment.progress', { completedCount, totalCount });
    const stopAction = {
        label: t('enrollment.stop'),
        description: t('enrollment.stopHint', { count: totalCount - completedCount }),
        icon: CircleStop,
        isDestructive: true,
        onPress: (): void => void saveStop(enrollment, t('enrollment.stoppedToast')),
    };
    return (
        <ListRow
            title={title}
            subtitle={`${progressText} · ${t('enrollment.from', { date: formatDate(enrollment.startDate) })}`}
            status={
                status !== 'running' && (
                    <Badge tone={status === 'finished' ? 'success' : 'neutral'} label={t(`enrollment.${status}`)} />
                )
            }
            actions={status === 'running' && <ActionMenu title={title} actions={[stopAction]} />}
            onPress={onPress}
        >
            <View className="gap-2 pt-1.5">
                <ProgressBar label={progressText} value={completedCount} max={totalCount} />
                <SyncStateIcon table="enrollments" id={enrollment.id} hasLabel isHiddenWhenSynced />
            </View>
        </ListRow>
    );
}
