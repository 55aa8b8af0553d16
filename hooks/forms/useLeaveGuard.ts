// Asks before navigation removes a screen that has unsaved changes.

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';

export function useLeaveGuard(hasUnsavedChanges: boolean): void {
    const navigation = useNavigation();
    const guardDiscard = useDiscardGuard(hasUnsavedChanges);
    usePreventRemove(hasUnsavedChanges, ({ data }) => guardDiscard(() => navigation.dispatch(data.action)));
}
