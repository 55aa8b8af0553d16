// Subscribes a component to the record store. A screen that is not focused catches up when it is focused again.

import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { IRecordStore } from '@/services/records/types';

/** `getSnapshot` must return the identical value for as long as nothing that it reads has changed. */
export function useStoreSnapshot<TSnapshot>(getSnapshot: (store: IRecordStore) => TSnapshot): TSnapshot {
    const { store } = useClinicianServices();
    // Undefined outside a screen, as in a portal.
    const navigation = use(NavigationContext);

    const subscribeToStore = useCallback(
        (onChange: () => void) => {
            const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
            const unsubscribeFromStore = store.subscribe(() => {
                if (!navigation || navigation.isFocused()) {
                    onChange();
                }
            });
            return () => {
                unsubscribeFromFocus?.();
                unsubscribeFromStore();
            };
        },
        [navigation, store],
    );

    return useSyncExternalStore(subscribeToStore, () => getSnapshot(store));
}
