// A video with the app's own controls, which are the same on every platform.

import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { PlaybackControls, WatchedShare } from '@/components/media/video/VideoControls';
import { VideoSurface } from '@/components/media/video/VideoSurface';
import type { IMediaContentProps } from '@/components/media/viewer.types';
import { Icon } from '@/components/ui/Icon';
import { useVideoPlayback } from '@/hooks/media/useVideoPlayback';

export function VideoContent({ uri, reporter, onFailure }: IMediaContentProps): ReactNode {
    const reportUnplayable = (): void => onFailure('video_unplayable');
    const playback = useVideoPlayback(uri, reporter, reportUnplayable);

    return (
        <ScrollView contentContainerClassName="w-full max-w-4xl grow gap-1 self-center px-4 pt-2 pb-4">
            {/* A larger target for the Play button, so it is hidden from screen readers and the keyboard. */}
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={playback.togglePlayback}
                className="min-h-72 grow items-center justify-center overflow-hidden rounded-2xl bg-surface-tertiary"
            >
                {/* Pointer events never reach the video element, so a browser shows no video menu. */}
                <View className="pointer-events-none absolute inset-0">
                    <VideoSurface player={playback.player} onNoPicture={reportUnplayable} />
                </View>
                {!playback.isPlaying && playback.positionSec === 0 && (
                    <View className="size-18 items-center justify-center rounded-full bg-surface pl-1 shadow-lg">
                        <Icon icon={Play} color="accent" size={32} />
                    </View>
                )}
            </Pressable>
            <View className="gap-4">
                <PlaybackControls playback={playback} />
                <WatchedShare playback={playback} />
            </View>
        </ScrollView>
    );
}
