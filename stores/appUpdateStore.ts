// Holds a downloaded version of the browser app until the clinician accepts it.

import { create } from 'zustand';

interface IAppUpdateState {
    /** Null while no new version is ready. */
    applyUpdate: (() => void) | null;
}

export const useAppUpdateStore = create<IAppUpdateState>(() => ({ applyUpdate: null }));

export function offerAppUpdate(applyUpdate: () => void): void {
    useAppUpdateStore.setState({ applyUpdate });
}
