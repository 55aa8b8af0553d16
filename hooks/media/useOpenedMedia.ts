// Opens a video or PDF from this device, downloading it first if needed. It retries while the cause can pass by itself.

import { useEffect, useState } from 'react';

import type { IMediaSource } from '@/domain/media/references';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { getUnavailableReason, type TUnavailableReason } from '@/services/media/mediaUnavailableError';
import type { IOpenedMedia } from '@/services/media/types';

const RETRY_DELAY_MS = 3_000;
const TEMPORARY_REASONS: TUnavailableReason[] = ['offline', 'not_arrived', 'server_error', 'cancelled'];

type TOpenedMediaState =
    { status: 'opening' } | { status: 'open'; uri: string } | { status: 'unavailable'; reason: TUnavailableReason };

/** The calling component must be remounted when `mediaUrl` changes. */
export function useOpenedMedia({ mediaUrl, kind }: IMediaSource): TOpenedMediaState {
    const { media } = useClinicianServices();
    const [state, setState] = useState<TOpenedMediaState>({ status: 'opening' });

    useEffect(() => {
        let isMounted = true;
        let openedMedia: IOpenedMedia | undefined;
        let retryTimer: ReturnType<typeof setTimeout> | undefined;

        function handleOpen(opened: IOpenedMedia): void {
            if (isMounted) {
                openedMedia = opened;
                setState({ status: 'open', uri: opened.uri });
            } else {
                opened.release?.();
            }
        }

        function handleError(error: unknown): void {
            const reason = getUnavailableReason(error);
            setState({ status: 'unavailable', reason });
            if (isMounted && TEMPORARY_REASONS.includes(reason)) {
                retryTimer = setTimeout(openMedia, RETRY_DELAY_MS);
            }
        }

        function openMedia(): void {
            media.openMedia({ mediaUrl, kind }).then(handleOpen, handleError);
        }

        openMedia();
        return () => {
            isMounted = false;
            clearTimeout(retryTimer);
            openedMedia?.release?.();
        };
    }, [media, mediaUrl, kind]);

    return state;
}
