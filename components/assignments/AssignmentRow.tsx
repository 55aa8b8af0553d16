// One assignment on the Profile, with the actions that correct it.

import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentBadges } from '@/components/assignments/AssignmentBadges';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { buildWithdrawals } from '@/domain/assignments/assign';
import { buildAssignmentRemoval, type IAssignedResource } from '@/domain/assignments/patientAssignments';
import { isAssignmentActive } from '@/domain/assignments/status';
import { getResourceFormat } from '@/domain/resources/format';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

interface IAssignmentRowProps extends IAssignedResource {
    onOpen: () => void;
    onEditDueDate: () => void;
}

function AssignmentMenu({ assignment, resource, onEditDueDate }: IAssignmentRowProps): ReactNode {
    const { t } = useTranslation(['assignments', 'patients', 'common']);
    const router = useRouter();
    const confirm = useConfirm();
    const saveWithdrawals = useUndoableSave(buildWithdrawals);
    const saveRemoval = useUndoableSave(buildAssignmentRemoval);
    const isActive = isAssignmentActive(assignment);

    async function removeAssignment(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('removal.title'),
            message: t('removal.message'),
            confirmLabel: t('common:actions.remove'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await saveRemoval(assignment, t('removal.done'));
        }
    }

    return (
        <ActionMenu
            title={resource.title}
            actions={[
                !resource.deleted && {
                    label: t('preview'),
                    icon: Eye,
                    onPress: () => router.push(`/resources/${resource.id}`),
                },
                isActive && { label: t('changeDueDate'), icon: CalendarClock, onPress: onEditDueDate },
                isActive && {
                    label: t('withdraw'),
                    icon: Undo,
                    isDestructive: true,
                    onPress: () => void saveWithdrawals([assignment], t('withdrawn')),
                },
                !isActive && {
                    label: t('common:actions.remove'),
                    description: t('patients:removeHint'),
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => void removeAssignment(),
                },
            ]}
        />
    );
}

export function AssignmentRow(props: IAssignmentRowProps): ReactNode {
    const { t } = useTranslation(['assignments', 'common']);
    const { formatRelativeDate } = useFormatters();
    const today = useToday();
    const { assignment, resource, onOpen } = props;
    const format = getResourceFormat(resource);

    function getDateText(): string {
        if (assignment.completedAt) {
            return formatRelativeDate(assignment.completedAt, today);
        }
        return assignment.dueDate
            ? t('dueOn', { date: formatRelativeDate(assignment.dueDate, today) })
            : t('noDueDate');
    }

    return (
        <ListRow
            title={resource.title}
            subtitle={`${t(`common:resourceFormats.${format}`)} · ${getDateText()}`}
            leading={<ResourceFormatIcon format={format} />}
            actions={<AssignmentMenu {...props} />}
            onPress={onOpen}
        >
            <AssignmentBadges assignment={assignment} />
        </ListRow>
    );
}
