// The state of one `OverlayProvider`: its open modal layers, its pending confirmation and its toasts.

import { createStore, type StoreApi } from 'zustand';

const MAX_TOAST_COUNT = 3;

export interface IConfirmOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export interface IToastOptions {
    message: string;
    tone?: 'success' | 'info' | 'danger';
    /** Adds an Undo button for as long as the toast shows. */
    onUndo?: () => void;
}

export interface IToast extends IToastOptions {
    id: number;
}

export interface IOverlayState {
    hostName: string;
    /** The open modal layers, with the topmost last. */
    layerIds: string[];
    confirmation: { options: IConfirmOptions; resolve: (isConfirmed: boolean) => void } | null;
    toasts: IToast[];
    addLayer: (layerId: string) => void;
    removeLayer: (layerId: string) => void;
    requestConfirmation: (options: IConfirmOptions) => Promise<boolean>;
    resolveConfirmation: (isConfirmed: boolean) => void;
    showToast: (options: IToastOptions) => void;
    dismissToast: (toastId: number) => void;
}

export function createOverlayStore(hostName: string): StoreApi<IOverlayState> {
    let lastToastId = 0;
    return createStore<IOverlayState>((set, get) => ({
        hostName,
        layerIds: [],
        confirmation: null,
        toasts: [],
        addLayer(layerId): void {
            set({ layerIds: [...get().layerIds, layerId] });
        },
        removeLayer(layerId): void {
            set({ layerIds: get().layerIds.filter((id) => id !== layerId) });
        },
        requestConfirmation(options): Promise<boolean> {
            get().confirmation?.resolve(false);
            return new Promise((resolve) => set({ confirmation: { options, resolve } }));
        },
        resolveConfirmation(isConfirmed): void {
            get().confirmation?.resolve(isConfirmed);
            set({ confirmation: null });
        },
        showToast(options): void {
            lastToastId += 1;
            // A new toast replaces earlier ones, except those that still offer Undo.
            const undoableToasts = get().toasts.filter((toast) => toast.onUndo);
            set({ toasts: [...undoableToasts, { ...options, id: lastToastId }].slice(-MAX_TOAST_COUNT) });
        },
        dismissToast(toastId): void {
            set({ toasts: get().toasts.filter((toast) => toast.id !== toastId) });
        },
    }));
}
