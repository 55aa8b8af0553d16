// Downloads the whole account as a zip, after syncing so that it holds this device's latest changes.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { useToday } from '@/hooks/ui/useNow';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';
import { downloadForSharing } from '@/native/fileSharing';
import { buildArchiveRequest } from '@/services/api/archiveApi';
import type { ILocalStore } from '@/services/records/localStore';
import type { LockStore } from '@/stores/lockStore';

/** A resource is also pending while its file uploads. */
function hasUnsyncedChanges(store: ILocalStore): boolean {
    return (
        store.getQueuedEditCount() > 0 ||
        store.listRecords('resources').some(({ id }) => store.getSyncState('resources', id).state !== 'synced')
    );
}

function waitUntilUnlocked({ state }: LockStore): Promise<void> {
    return new Promise((resolve) => {
        const resolveIfUnlocked = (): void => {
            const { isIdleLocked, patientMode } = state.getState();
            if (!isIdleLocked && patientMode === null) {
                unsubscribe();
                resolve();
            }
        };
        const unsubscribe = state.subscribe(resolveIfUnlocked);
        resolveIfUnlocked();
    });
}

export function useAccountArchive(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation('transfer');
    const { apiBaseUrl, getToken, lockStore } = useServices();
    const { store, syncEngine } = useClinicianServices();
    const confirm = useConfirm();
    const today = useToday();

    function confirmIncompleteArchive(): Promise<boolean> {
        return confirm({
            title: t('export.archive.unsyncedTitle'),
            message: t('export.archive.unsyncedMessage'),
            confirmLabel: t('export.archive.unsyncedConfirm'),
        });
    }

    async function downloadArchive(): Promise<void> {
        await syncEngine.syncNow();
        const token = getToken();
        if (token === null || (hasUnsyncedChanges(store) && !(await confirmIncompleteArchive()))) {
            return;
        }
        const archive = await downloadForSharing(buildArchiveRequest(apiBaseUrl, token), {
            name: `${t('export.archive.fileName')}-${today}.zip`,
            mimeType: 'application/zip',
        });
        // During a long download the device may have been handed to a patient or to another clinician.
        await waitUntilUnlocked(lockStore);
        if (getToken() === token) {
            await archive.share();
        }
    }

    return useMutation({ mutationFn: downloadArchive, gcTime: 0 });
}
