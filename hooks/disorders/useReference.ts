// Reads the server's reference data: a code's summary, which is persisted for offline use, and code suggestions.

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { IReferenceCode, IReferenceInfo } from '@/domain/api/reference';
import { DAY_MS } from '@/domain/durations';
import { nameField } from '@/domain/validation/fields';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { fetchCodeSuggestions, fetchReferenceInfo } from '@/services/api/referenceApi';

const STALE_TIME_MS = DAY_MS;
const SUGGESTION_DEBOUNCE_MS = 250;

export function useReferenceInfo(code: string): UseQueryResult<IReferenceInfo | null> {
    const { http } = useServices();
    return useQuery({
        queryKey: ['referenceInfo', code],
        queryFn: () => fetchReferenceInfo(http, code),
        enabled: useIsOnline(),
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        meta: { isPersisted: true },
    });
}

/** Returns no suggestions while offline, or when the request fails. */
export function useCodeSuggestions(typedName: string): IReferenceCode[] {
    const { http } = useServices();
    const [name] = useDebounce(typedName.trim(), SUGGESTION_DEBOUNCE_MS);
    const isEnabled = useIsOnline() && nameField.safeParse(name).success;
    const { data: suggestions = [] } = useQuery({
        queryKey: ['codeSuggestions', name],
        queryFn: () => fetchCodeSuggestions(http, name),
        enabled: isEnabled,
        staleTime: STALE_TIME_MS,
        placeholderData: keepPreviousData,
    });
    return isEnabled ? suggestions : [];
}
