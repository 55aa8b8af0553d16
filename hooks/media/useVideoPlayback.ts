// Drives an expo-video player, and turns its events into the ranges that were watched.

import { NavigationContext } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getResumePositionSec, isAtVideoEnd } from '@/domain/media/resume';
import {
    addWatchedRange,
    getPlayedRange,
    type IPlaybackSample,
    isVideoComplete,
    type TWatchedRange,
} from '@/domain/media/watchedRanges';
import { useServices } from '@/hooks/useServices';
import type { IProgressReporter } from '@/services/media/progressReporter';

const SAMPLE_INTERVAL_SEC = 0.25;

export interface IVideoPlayback {
    player: VideoPlayer;
    isPlaying: boolean;
    positionSec: number;
    /** 0 until the player knows it. */
    durationSec: number;
    watchedRanges: TWatchedRange[];
    togglePlayback: () => void;
    seekTo: (positionSec: number) => void;
}

export function useVideoPlayback(uri: string, reporter: IProgressReporter, onError: () => void): IVideoPlayback {
    const { appState, clock } = useServices();
    const navigation = use(NavigationContext);
    const player = useVideoPlayer(uri, (newPlayer) => {
        newPlayer.allowsExternalPlayback = false;
    });
    const [progress, setProgress] = useState(reporter.getProgress);
    const [isPlaying, setIsPlaying] = useState(false);
    /** Null while the video is not playing. */
    const lastSampleRef = useRef<IPlaybackSample | null>(null);
    const hasResumedRef = useRef(false);
    const { positionSec = 0, durationSec = 0, watchedRanges = [] } = progress;

    function createSample(samplePositionSec: number): IPlaybackSample {
        return { positionSec: Math.max(samplePositionSec, 0), monotonicMs: clock.getMonotonicMs() };
    }

    function recordPosition(newPositionSec: number, playedRange: TWatchedRange | null): void {
        const previousRanges = reporter.getProgress().watchedRanges ?? [];
        const changes = {
            positionSec: newPositionSec,
            // A screen recording can report an infinite duration until it has played to its end.
            durationSec: Number.isFinite(player.duration) ? player.duration : 0,
            watchedRanges: playedRange ? addWatchedRange(previousRanges, playedRange) : previousRanges,
        };
        reporter.updateProgress(changes);
        setProgress(changes);
        if (isVideoComplete(changes.watchedRanges, changes.durationSec)) {
            reporter.reportCompletion();
        }
    }

    function recordPlayback(currentPositionSec: number): void {
        if (lastSampleRef.current !== null && hasResumedRef.current) {
            const sample = createSample(currentPositionSec);
            recordPosition(sample.positionSec, getPlayedRange(lastSampleRef.current, sample));
            lastSampleRef.current = sample;
        }
    }

    function seekTo(targetSec: number): void {
        recordPlayback(player.currentTime);
        const sample = createSample(Math.min(targetSec, player.duration || 0));
        player.currentTime = sample.positionSec;
        lastSampleRef.current &&= sample;
        recordPosition(sample.positionSec, null);
    }

    function togglePlayback(): void {
        if (isPlaying) {
            player.pause();
            return;
        }
        if (isAtVideoEnd(positionSec, durationSec)) {
            seekTo(getResumePositionSec(progress));
        }
        player.play();
    }

    const handleStatus = useLatestCallback((status: VideoPlayerStatus) => {
        if (status === 'error') {
            onError();
        } else if (status === 'readyToPlay' && !hasResumedRef.current) {
            seekTo(getResumePositionSec(reporter.getProgress()));
            hasResumedRef.current = true;
        }
    });

    const handlePlayingChange = useLatestCallback((isNowPlaying: boolean) => {
        recordPlayback(player.currentTime);
        lastSampleRef.current = isNowPlaying ? createSample(player.currentTime) : null;
        setIsPlaying(isNowPlaying);
        reporter.flushProgress();
    });

    const handlePosition = useLatestCallback(recordPlayback);

    // A layout effect is cleaned up before useVideoPlayer releases the player, after which any call to it throws.
    useLayoutEffect(() => {
        const subscriptions = [
            player.addListener('statusChange', ({ status }) => handleStatus(status)),
            player.addListener('playingChange', (event) => handlePlayingChange(event.isPlaying)),
            player.addListener('timeUpdate', ({ currentTime }) => handlePosition(currentTime)),
            player.addListener('playToEnd', () => handlePosition(player.duration)),
        ];
        player.timeUpdateEventInterval = SAMPLE_INTERVAL_SEC;
        handleStatus(player.status);
        return () => {
            // In a browser the interval would otherwise outlive the viewer.
            player.timeUpdateEventInterval = 0;
            subscriptions.forEach((subscription) => subscription.remove());
        };
    }, [player, handleStatus, handlePlayingChange, handlePosition]);

    useEffect(() => appState.subscribe((isForeground) => !isForeground && player.pause()), [appState, player]);
    useEffect(() => navigation?.addListener('blur', () => player.pause()), [navigation, player]);

    return { player, isPlaying, positionSec, durationSec, watchedRanges, togglePlayback, seekTo };
}
