// Subscribes a component to part of the locks' state.

import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { ILockState } from '@/stores/lockStore';

export function useLockState<TValue>(selectValue: (state: ILockState) => TValue): TValue {
    return useStore(useServices().lockStore.state, selectValue);
}
