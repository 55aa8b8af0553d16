// Subscribes a component to part of the session's state.

import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { ISessionState } from '@/stores/sessionStore';

export function useSessionState<TValue>(selectValue: (state: ISessionState) => TValue): TValue {
    return useStore(useServices().sessionStore.state, selectValue);
}
