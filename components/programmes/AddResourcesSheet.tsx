// Picks resources to add to a programme.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceChecklist } from '@/components/assignments/ResourceChecklist';
import { EmptyLibrarySheet } from '@/components/profile/EmptyLibrarySheet';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { listAssignableResources } from '@/domain/assignments/assignableResources';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

interface IAddResourcesSheetProps {
    /** The disorder whose resources are listed first. */
    disorderId: string | null;
    onAdd: (resourceIds: string[]) => void;
    onClose: () => void;
}

export function AddResourcesSheet({ disorderId, onAdd, onClose }: IAddResourcesSheetProps): ReactNode {
    const { t } = useTranslation(['programmes', 'common']);
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const entries = useRecordQuery(
        ['programmeResources', disorderId],
        (records) => listAssignableResources(disorderId ? [disorderId] : [], records),
        { tables: ['disorders', 'resources'] },
    );

    function addSelection(): void {
        onClose();
        onAdd(selectedIds);
    }

    if (entries.length === 0) {
        return <EmptyLibrarySheet title={t('editor.addResources')} onClose={onClose} />;
    }
    return (
        <Sheet
            title={t('editor.addResources')}
            layout="fill"
            onClose={onClose}
            footer={
                <ActionBar>
                    <Button
                        label={t('common:actions.add')}
                        isDisabled={selectedIds.length === 0}
                        onPress={addSelection}
                        className="min-w-36"
                    />
                </ActionBar>
            }
        >
            <ResourceChecklist entries={entries} selectedIds={selectedIds} onChange={setSelectedIds} />
        </Sheet>
    );
}
