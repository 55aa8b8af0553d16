import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { VideoView } from 'expo-video';

import { VideoViewer } from '@/components/media/VideoViewer';
import { finishNextDownload, launchMediaPhone, VIDEO } from '@/test/phone/media/mediaPhone';
import { getLatestVideoPlayer } from '@/test/phone/support/mocks/videoModule';
import { pressButton } from '@/test/phone/support/testPhone';

async function openVideo(savedProgress = {}) {
    const { showViewer } = await launchMediaPhone();
    const listeners = await showViewer(VideoViewer, VIDEO, savedProgress);
    await finishNextDownload();
    await screen.findByRole('button', { name: 'Play' });
    const player = getLatestVideoPlayer();

    async function playFor(durationSec) {
        await pressButton('Play');
        const intervalSec = player.timeUpdateEventInterval;
        await act(async () => {
            for (let playedSec = 0; playedSec < durationSec; playedSec += intervalSec) {
                await jest.advanceTimersByTimeAsync(intervalSec * 1000);
                player.simulateInterval();
            }
        });
    }

    const loadVideo = (durationSec, track?) => act(async () => player.simulateLoad(durationSec, track));
    return { ...listeners, player, loadVideo, playFor };
}

function dragSliderTo(positionSec) {
    return fireEventAsync(screen.getByLabelText('Position in the video'), 'slidingComplete', positionSec);
}

test('a video completes when 90% of it has played, and not before', async () => {
    const { loadVideo, playFor, onComplete } = await openVideo();
    await loadVideo(10);
    await playFor(8.75);
    await pressButton('Pause');
    expect(onComplete).not.toHaveBeenCalled();

    await playFor(0.25);

    expect(screen.getByText('90% watched')).toBeOnTheScreen();
    expect(onComplete).toHaveBeenCalledTimes(1);
});

test('a 100 s video dragged to 95 s stays in progress', async () => {
    const { loadVideo, playFor, onComplete } = await openVideo();
    await loadVideo(100);

    await dragSliderTo(95);
    await playFor(5);

    expect(screen.getByText('5% watched')).toBeOnTheScreen();
    expect(onComplete).not.toHaveBeenCalled();
});

test('a video resumes where it stopped and adds to what was watched', async () => {
    const { loadVideo, playFor, onProgress } = await openVideo({
        positionSec: 40,
        durationSec: 100,
        watchedRanges: [[0, 40]],
    });
    await loadVideo(100);

    await playFor(1);
    await pressButton('Pause');

    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ positionSec: 41, watchedRanges: [[0, 41]] }));
});

test('a player error shows a message', async () => {
    const { player } = await openVideo();

    await act(async () => player.simulateError());

    expect(screen.getByText("This video can't be shown")).toBeOnTheScreen();
});

test('a video whose picture the phone cannot decode shows a message in place of the player', async () => {
    const { loadVideo } = await openVideo();

    await loadVideo(10, { isSupported: false });

    expect(screen.getByText("This video can't be shown")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test("the system's video controls and other ways out are off", async () => {
    const { player } = await openVideo();

    expect(player.allowsExternalPlayback).toBe(false);
    expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
        nativeControls: false,
        allowsPictureInPicture: false,
        allowsVideoFrameAnalysis: false,
    });
});
