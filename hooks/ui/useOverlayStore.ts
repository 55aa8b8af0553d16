// Access to the store of the nearest `OverlayProvider`.

import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';

import type { IOverlayState } from '@/stores/overlayStore';

export const OverlayStoreContext = createContext<StoreApi<IOverlayState> | null>(null);

export function useOverlayStore(): StoreApi<IOverlayState> {
    const store = useContext(OverlayStoreContext);
    if (!store) {
        throw new Error('Sheets, confirmations and toasts require an OverlayProvider ancestor.');
    }
    return store;
}
