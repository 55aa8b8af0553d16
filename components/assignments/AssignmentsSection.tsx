// What the patient has been assigned: the open assignments, or the completed ones.

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { AssignmentSheet } from '@/components/assignments/AssignmentSheet';
import { AssignSheet } from '@/components/assignments/AssignSheet';
import { DueDateSheet } from '@/components/assignments/DueDateSheet';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { SaveForOfflineButton } from '@/components/media/SaveForOfflineButton';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { AppText } from '@/components/ui/AppText';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listAssignedResources, type IAssignedResource } from '@/domain/assignments/patientAssignments';
import { isAssignmentActive } from '@/domain/assignments/status';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

const INITIAL_OPEN_COUNT = 4;
const INITIAL_COMPLETED_COUNT = 2;

export function AssignmentsSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('assignments');
    const [isAssigning, setIsAssigning] = useState(false);
    const [viewedId, setViewedId] = useState<string | null>(null);
    const [editedItem, setEditedItem] = useState<IAssignedResource | null>(null);
    const items = useRecordQuery(
        ['assignedResources', patientId],
        (records) => listAssignedResources(patientId, records),
        { tables: ['assignments', 'resources'] },
    );
    const openItems = items.filter(({ assignment }) => isAssignmentActive(assignment));
    const completedItems = items.filter(({ assignment }) => !isAssignmentActive(assignment));
    const viewedItem = items.find(({ assignment }) => assignment.id === viewedId);

    function renderList(listItems: IAssignedResource[], initialCount: number): ReactNode {
        return (
            listItems.length > 0 && (
                <CappedList
                    items={listItems}
                    initialCount={initialCount}
                    container={ListCard}
                    renderItem={(item) => (
                        <AssignmentRow
                            key={item.assignment.id}
                            {...item}
                            onOpen={() => setViewedId(item.assignment.id)}
                            onEditDueDate={() => setEditedItem(item)}
                        />
                    )}
                />
            )
        );
    }

    return (
        <Section
            title={t('title')}
            action={{
                label: t('assign'),
                accessibilityLabel: t('assignTitle'),
                icon: Plus,
                onPress: () => setIsAssigning(true),
            }}
        >
            {items.length === 0 && <EmptyNote message={t('empty')} />}
            {renderList(openItems, INITIAL_OPEN_COUNT)}
            {openItems.length > 0 && completedItems.length > 0 && (
                <AppText variant="label" tone="muted" headingLevel={3}>
                    {t('completedGroup')}
                </AppText>
            )}
            {renderList(completedItems, INITIAL_COMPLETED_COUNT)}
            <SaveForOfflineButton patientId={patientId} />
            {isAssigning && (
                <AssignSheet
                    patientId={patientId}
                    openResourceIds={openItems.map(({ resource }) => resource.id)}
                    onClose={() => setIsAssigning(false)}
                />
            )}
            {viewedItem && (
                <AssignmentSheet
                    {...viewedItem}
                    onEditDueDate={() => setEditedItem(viewedItem)}
                    onClose={() => setViewedId(null)}
                />
            )}
            {editedItem && <DueDateSheet {...editedItem} onClose={() => setEditedItem(null)} />}
        </Section>
    );
}
