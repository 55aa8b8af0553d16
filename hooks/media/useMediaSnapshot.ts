// Subscribes a component to a value of the media service.

import { useSyncExternalStore } from 'react';

import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { IMediaService } from '@/services/media/types';

/** `getSnapshot` must return the identical value for as long as nothing that it reads has changed. */
export function useMediaSnapshot<TSnapshot>(getSnapshot: (media: IMediaService) => TSnapshot): TSnapshot {
    const { media } = useClinicianServices();
    return useSyncExternalStore(media.subscribe, () => getSnapshot(media));
}
