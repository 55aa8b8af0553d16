// Runs an import, and remembers it until the app closes so that it can be undone from another screen.

import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { IChange } from '@/domain/records';
import { buildImportUndo, buildPatientImport } from '@/domain/transfer/importChanges';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';
import { useBatchedSave, type IBatchedSave } from '@/hooks/transfer/useBatchedSave';

const QUERY_KEY = ['lastImport'];

/** Returns the changes that created the patients of the last import that has not been undone. */
export function useLastImport(): IChange[] {
    const { data = [] } = useQuery<IChange[]>({
        queryKey: QUERY_KEY,
        queryFn: skipToken,
        gcTime: Infinity,
        structuralSharing: false,
    });
    return data;
}

export function usePatientImport(): IBatchedSave<IParsedRow> {
    const queryClient = useQueryClient();
    return useBatchedSave(buildPatientImport, (creations) => queryClient.setQueryData(QUERY_KEY, creations));
}

export function useImportUndo(): IBatchedSave<IChange> {
    const queryClient = useQueryClient();
    return useBatchedSave(buildImportUndo, (_deletions, remainingCreations) =>
        queryClient.setQueryData(QUERY_KEY, remainingCreations),
    );
}
