// The space that the clinician's records take on this device.

import { useQuery } from '@tanstack/react-query';

import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useClinicianServices } from '@/hooks/useClinicianServices';

/** Measuring reads every value, so it happens on mount and after the first pull, not on each change. */
export function useRecordByteCount(): number | undefined {
    const { store } = useClinicianServices();
    const isComplete = useIsTierComplete('bulk');
    return useQuery({ queryKey: ['recordByteCount', isComplete], queryFn: () => store.getUsedBytes() }).data;
}
