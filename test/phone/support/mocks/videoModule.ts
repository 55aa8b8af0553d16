// The native side of expo-video. Its events have the names, payloads and order of the iOS and Android players.

let latestPlayer: VideoPlayer;

class VideoPlayer extends globalThis.expo.SharedObject {
    status = 'loading';
    playing = false;
    currentTime = 0;
    duration = 0;
    allowsExternalPlayback = true;
    private intervalSec = 0;
    private isReleased = false;

    constructor(readonly source: { uri: string }) {
        super();
        latestPlayer = this;
    }

    get timeUpdateEventInterval() {
        return this.intervalSec;
    }

    set timeUpdateEventInterval(intervalSec: number) {
        if (this.isReleased) {
            throw new Error('Cannot use shared object that was already released');
        }
        this.intervalSec = intervalSec;
    }

    release() {
        this.isReleased = true;
    }

    play() {
        this.setPlaying(true);
    }

    pause() {
        this.setPlaying(false);
    }

    simulateLoad(duration: number, { isSupported = true } = {}) {
        this.duration = duration;
        this.emit('sourceLoad', {
            videoSource: this.source,
            duration,
            availableVideoTracks: [{ id: '1', isSupported }],
        });
        this.setStatus('readyToPlay');
    }

    simulateError() {
        this.setStatus('error');
    }

    /** Plays one `timeUpdateEventInterval`. No `timeUpdate` is sent for the very end. */
    simulateInterval() {
        this.currentTime = Math.min(this.currentTime + this.intervalSec, this.duration);
        if (this.currentTime < this.duration) {
            this.emit('timeUpdate', { currentTime: this.currentTime, bufferedPosition: this.duration });
        } else {
            this.emit('playToEnd');
            this.setPlaying(false);
        }
    }

    private setStatus(status: string) {
        const oldStatus = this.status;
        this.status = status;
        this.emit('statusChange', { status, oldStatus });
    }

    private setPlaying(isPlaying: boolean) {
        if (isPlaying !== this.playing) {
            this.playing = isPlaying;
            this.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying });
        }
    }
}

export const videoModule = { __esModule: true, default: { VideoPlayer } };

export function getLatestVideoPlayer() {
    return latestPlayer;
}
