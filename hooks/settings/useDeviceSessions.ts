// The account's signed-in devices, and signing one of them out.

import {
    useMutation,
    type UseMutationResult,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import type { IDeviceSession } from '@/domain/api/account';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { fetchDeviceSessions, revokeDeviceSession } from '@/services/api/accountApi';

const QUERY_KEY = ['deviceSessions'];

export function useDeviceSessions(): UseQueryResult<IDeviceSession[]> {
    const { http } = useServices();
    return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchDeviceSessions(http), enabled: useIsOnline() });
}

export function useRevokeDeviceSession(): UseMutationResult<void, Error, string> {
    const { http } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (sessionId: string) => revokeDeviceSession(http, sessionId),
        onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    });
}
