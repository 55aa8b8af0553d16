// Asks before unsaved changes are discarded, whether by an action in the app or by closing the browser tab.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useConfirm } from '@/hooks/ui/useConfirm';

/** Returns a function that runs `discard` at once without unsaved changes, and otherwise after confirmation. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (discard: () => void, onKeep?: () => void) => void {
    const { t } = useTranslation();
    const confirm = useConfirm();

    useEffect(() => {
        if (Platform.OS !== 'web' || !hasUnsavedChanges) {
            return undefined;
        }
        const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
        window.addEventListener('beforeunload', preventUnload);
        return (): void => window.removeEventListener('beforeunload', preventUnload);
    }, [hasUnsavedChanges]);

    async function confirmDiscard(discard: () => void, onKeep?: () => void): Promise<void> {
        const isConfirmed = await confirm({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            discard();
        } else {
            onKeep?.();
        }
    }

    return (discard, onKeep) => (hasUnsavedChanges ? void confirmDiscard(discard, onKeep) : discard());
}
