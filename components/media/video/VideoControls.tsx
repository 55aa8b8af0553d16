// The position slider, the playback buttons and the share of the video that has been watched.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeekSlider } from '@/components/media/video/SeekSlider';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isAtVideoEnd } from '@/domain/media/resume';
import { getWatchedPct, isVideoComplete, VIDEO_COMPLETION_PCT } from '@/domain/media/watchedRanges';
import type { IVideoPlayback } from '@/hooks/media/useVideoPlayback';
import { useFormatters } from '@/hooks/ui/useFormatters';

const REWIND_SEC = 10;

/** "1:05" */
function formatPlaybackTime(seconds: number): string {
    const wholeSeconds = Math.round(seconds);
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function PlaybackControls({ playback }: { playback: IVideoPlayback }): ReactNode {
    const { t } = useTranslation('media');
    const { isPlaying, positionSec, durationSec, togglePlayback, seekTo } = playback;
    const timeText = t('video.time', {
        position: formatPlaybackTime(positionSec),
        duration: formatPlaybackTime(durationSec),
    });

    return (
        <View className="gap-1">
            <SeekSlider
                label={t('video.position')}
                valueText={timeText}
                positionSec={positionSec}
                durationSec={durationSec}
                onSeek={seekTo}
            />
            <View className="flex-row flex-wrap items-center gap-2">
                <Button
                    label={isPlaying ? t('video.pause') : t('video.play')}
                    icon={isPlaying ? Pause : Play}
                    onPress={togglePlayback}
                    className="min-w-32"
                />
                <IconButton
                    icon={RotateCcw}
                    label={t('video.rewind', { seconds: REWIND_SEC })}
                    variant="secondary"
                    onPress={() => seekTo(positionSec - REWIND_SEC)}
                    className="size-12"
                />
                <AppText variant="small" tone="muted" className="ml-auto tabular-nums">
                    {timeText}
                </AppText>
            </View>
        </View>
    );
}

export function WatchedShare({ playback }: { playback: IVideoPlayback }): ReactNode {
    const { t } = useTranslation('media');
    const { formatPercent } = useFormatters();
    const { positionSec, durationSec, watchedRanges } = playback;
    const watchedPct = getWatchedPct(watchedRanges, durationSec);
    const isComplete = isVideoComplete(watchedRanges, durationSec);
    const label = t('video.watched', { percent: formatPercent(watchedPct) });
    const hint = isAtVideoEnd(positionSec, durationSec)
        ? t('video.skippedHint')
        : t('video.goalHint', { percent: formatPercent(VIDEO_COMPLETION_PCT) });

    return (
        <Card className="gap-2">
            <View className="flex-row items-center gap-2">
                {isComplete && <Icon icon={CircleCheck} color="success" />}
                <AppText variant="strong" className="flex-1 tabular-nums">
                    {label}
                </AppText>
            </View>
            <ProgressBar label={label} value={watchedPct} max={100} tone={isComplete ? 'success' : 'accent'} />
            <AppText variant="small" tone="muted" aria-live="polite">
                {isComplete ? t('video.completeHint') : hint}
            </AppText>
        </Card>
    );
}
