// A video's picture in the browser. A video that the browser cannot decode, such as HEVC, has a width of zero.

import { VideoView } from 'expo-video';
import { type ReactNode, useRef } from 'react';

import { type IVideoSurfaceProps, VIDEO_VIEW_PROPS } from '@/components/media/video/videoProps';

export function VideoSurface({ player, onNoPicture }: IVideoSurfaceProps): ReactNode {
    const viewRef = useRef<VideoView>(null);

    function checkPicture(): void {
        const video = viewRef.current?.nativeRef.current as HTMLVideoElement | undefined;
        if (video?.videoWidth === 0) {
            onNoPicture();
        }
    }

    return <VideoView ref={viewRef} player={player} onFirstFrameRender={checkPicture} {...VIDEO_VIEW_PROPS} />;
}
