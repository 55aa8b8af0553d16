// Asks before navigation removes a screen that has unsaved changes.

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { Platform } from 'react-native';

import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';

/** The browser's Back button arrives as a RESET action, after the URL has already changed. */
function restoreBrowserUrl(preventedAction: NavigationAction): void {
    if (Platform.OS === 'web' && preventedAction.type === 'RESET') {
        window.history.forward();
    }
}

export function useLeaveGuard(hasUnsavedChanges: boolean): void {
    const navigation = useNavigation();
    const guardDiscard = useDiscardGuard(hasUnsavedChanges);
    usePreventRemove(hasUnsavedChanges, ({ data }) =>
        guardDiscard(
            () => navigation.dispatch(data.action),
            () => restoreBrowserUrl(data.action),
        ),
    );
}
