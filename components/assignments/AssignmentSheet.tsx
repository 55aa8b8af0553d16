// An assignment's dates, and every attempt at it.

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptHistory } from '@/components/activities/AttemptHistory';
import { AssignmentBadges } from '@/components/assignments/AssignmentBadges';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { IAssignedResource } from '@/domain/assignments/patientAssignments';
import { isAssignmentActive } from '@/domain/assignments/status';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface IAssignmentSheetProps extends IAssignedResource {
    onEditDueDate: () => void;
    onClose: () => void;
}

function ActiveAssignmentButtons({ resource, onEditDueDate, onClose }: IAssignmentSheetProps): ReactNode {
    const { t } = useTranslation('assignments');
    const router = useRouter();

    function openPreview(): void {
        onClose();
        router.push(`/resources/${resource.id}`);
    }

    function editDueDate(): void {
        onClose();
        onEditDueDate();
    }

    return (
        <View className="flex-row flex-wrap gap-2">
            {!resource.deleted && (
                <Button variant="secondary" label={t('preview')} className="grow" onPress={openPreview} />
            )}
            <Button variant="secondary" label={t('changeDueDate')} className="grow" onPress={editDueDate} />
        </View>
    );
}

export function AssignmentSheet(props: IAssignmentSheetProps): ReactNode {
    const { assignment, resource, onClose } = props;
    const { t } = useTranslation('assignments');
    const { formatDate, formatDateTime } = useFormatters();
    const { assignedAt, dueDate, completedAt } = assignment;
    return (
        <Sheet
            title={resource.title}
            onClose={onClose}
            footer={isAssignmentActive(assignment) && <ActiveAssignmentButtons {...props} />}
        >
            <AssignmentBadges assignment={assignment} />
            <View className="flex-row flex-wrap gap-x-8 gap-y-3">
                <LabeledValue label={t('assignedOn')} value={formatDate(assignedAt)} />
                <LabeledValue label={t('dueDate')} value={dueDate && formatDate(dueDate)} emptyText={t('noDueDate')} />
                {completedAt !== null && (
                    <LabeledValue label={t('statuses.completed')} value={formatDateTime(completedAt)} />
                )}
            </View>
            <AttemptHistory assignmentId={assignment.id} />
        </Sheet>
    );
}
