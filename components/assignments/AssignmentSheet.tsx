// An assignment's dates, and every attempt at it.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptHistory } from '@/components/activities/AttemptHistory';
import { AssignmentBadges } from '@/components/assignments/AssignmentBadges';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { IAssignedResource } from '@/domain/assignments/patientAssignments';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function AssignmentSheet({
    assignment,
    resource,
    onClose,
}: IAssignedResource & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('assignments');
    const { formatDate, formatDateTime } = useFormatters();
    const { assignedAt, dueDate, completedAt } = assignment;
    return (
        <Sheet title={resource.title} onClose={onClose}>
            <AssignmentBadges assignment={assignment} />
            <View className="flex-row flex-wrap gap-x-8 gap-y-3">
                <LabeledValue label={t('statuses.assigned')} value={formatDate(assignedAt)} />
                <LabeledValue label={t('dueDate')} value={dueDate && formatDate(dueDate)} emptyText={t('noDueDate')} />
                {completedAt !== null && (
                    <LabeledValue label={t('statuses.completed')} value={formatDateTime(completedAt)} />
                )}
            </View>
            <AttemptHistory assignmentId={assignment.id} />
        </Sheet>
    );
}
