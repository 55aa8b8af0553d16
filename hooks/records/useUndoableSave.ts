// Saves a one-tap action, and confirms it with a toast that offers Undo for 5 seconds.

import type { TChangeBuilder } from '@/domain/records';
import { buildUndo } from '@/domain/undo';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useToast } from '@/hooks/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';

/** The returned function resolves to whether the changes were saved. It reports a failure in a toast. */
export function useUndoableSave<TInput>(
    buildChanges: TChangeBuilder<TInput>,
): (input: TInput, message: string) => Promise<boolean> {
    const saveChanges = useRecordSave(buildChanges);
    const undoChanges = useRecordSave(buildUndo);
    const showToast = useToast();
    const showError = useErrorToast();

    return async (input, message) => {
        try {
            const changes = await saveChanges(input);
            showToast({ message, onUndo: () => void undoChanges(changes).catch(showError) });
            return true;
        } catch (error) {
            showError(error);
            return false;
        }
    };
}
