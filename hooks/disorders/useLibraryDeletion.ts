// Deletes a disorder or a resource after confirmation, and offers Undo.

import { useTranslation } from 'react-i18next';

import { buildDisorderDeletion, countAssignedPatients } from '@/domain/disorders/disorderChanges';
import { buildResourceDeletion, countOpenAssignments } from '@/domain/resources/resourceDeletion';
import type { TRecord } from '@/domain/tables';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useClinicianServices } from '@/hooks/useClinicianServices';

type TDeletionOutcome = 'deleted' | 'blocked' | 'cancelled' | 'failed';

interface IDeletionRequest {
    subject: 'disorder' | 'resource';
    name: string;
    affectedResources: TRecord<'resources'>[];
}

function useDeletionConfirmation(): (request: IDeletionRequest) => Promise<boolean> {
    const { t } = useTranslation(['disorders', 'common']);
    const { store } = useClinicianServices();
    const confirm = useConfirm();

    return ({ subject, name, affectedResources }) => {
        const count = countOpenAssignments(affectedResources, store);
        const explanation = t(`deletion.${subject}Message`);
        return confirm({
            title: t('deletion.title', { name }),
            message: count > 0 ? `${t('deletion.withdrawals', { count })} ${explanation}` : explanation,
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        });
    };
}

export function useDeleteResource(): (resource: TRecord<'resources'>) => Promise<void> {
    const { t } = useTranslation('disorders');
    const confirmDeletion = useDeletionConfirmation();
    const saveDeletion = useUndoableSave(buildResourceDeletion);

    return async (resource) => {
        const name = resource.title;
        if (await confirmDeletion({ subject: 'resource', name, affectedResources: [resource] })) {
            await saveDeletion(resource.id, t('deletion.deleted', { name }));
        }
    };
}

export function useDeleteDisorder(): (disorder: TRecord<'disorders'>) => Promise<TDeletionOutcome> {
    const { t } = useTranslation('disorders');
    const { store } = useClinicianServices();
    const confirmDeletion = useDeletionConfirmation();
    const saveDeletion = useUndoableSave(buildDisorderDeletion);

    return async ({ id, name }) => {
        const isAssigned = (): boolean => countAssignedPatients(id, store) > 0;
        if (isAssigned()) {
            return 'blocked';
        }
        const affectedResources = store.listByRoot('resources', id);
        if (!(await confirmDeletion({ subject: 'disorder', name, affectedResources }))) {
            return 'cancelled';
        }
        // A link from another device can sync while the dialog is open.
        if (isAssigned()) {
            return 'blocked';
        }
        return (await saveDeletion(id, t('deletion.deleted', { name }))) ? 'deleted' : 'failed';
    };
}
