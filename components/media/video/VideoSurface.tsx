// A video's picture on a phone.

import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';

import { type IVideoSurfaceProps, VIDEO_VIEW_PROPS } from '@/components/media/video/videoProps';

export function VideoSurface({ player, onNoPicture }: IVideoSurfaceProps): ReactNode {
    useEventListener(player, 'sourceLoad', ({ videoSource, availableVideoTracks }) => {
        if (videoSource && !availableVideoTracks.some(({ isSupported }) => isSupported)) {
            onNoPicture();
        }
    });

    return <VideoView player={player} {...VIDEO_VIEW_PROPS} />;
}
