// Plays a video resource, and completes it once enough of its seconds have played.

import type { ReactNode } from 'react';

import { MediaViewer } from '@/components/media/MediaViewer';
import { VideoContent } from '@/components/media/video/VideoContent';
import type { IViewerProps } from '@/components/media/viewer.types';

export function VideoViewer(props: IViewerProps): ReactNode {
    return <MediaViewer Content={VideoContent} {...props} />;
}
