// `useRecordSave` for a component that shows the state of its save. Each change of that state renders the component.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { IChange, TChangeBuilder } from '@/domain/records';
import { useRecordSave } from '@/hooks/records/useRecordSave';

export function useRecordMutation<TInput = void>(
    buildChanges: TChangeBuilder<TInput>,
): UseMutationResult<IChange[], Error, TInput> {
    return useMutation({ mutationFn: useRecordSave(buildChanges), networkMode: 'always', gcTime: 0 });
}
