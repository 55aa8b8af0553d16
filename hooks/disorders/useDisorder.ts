// Reads a disorder that is still in the library.

import type { TRecord } from '@/domain/tables';
import { useRecord } from '@/hooks/records/useRecord';

export function useDisorder(disorderId: string | null | undefined): TRecord<'disorders'> | undefined {
    const disorder = useRecord('disorders', disorderId);
    return disorder?.deleted ? undefined : disorder;
}
