// The props that the phone's and the browser's video components have in common.

import type { VideoPlayer, VideoViewProps } from 'expo-video';
import { StyleSheet } from 'react-native';

export interface IVideoSurfaceProps {
    player: VideoPlayer;
    /** The file has no video track that the device can decode. It would play as sound only, with no error. */
    onNoPicture: () => void;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

/** The system's controls, picture-in-picture and Live Text each offer a way out of Patient mode. */
export const VIDEO_VIEW_PROPS: VideoViewProps = {
    nativeControls: false,
    allowsPictureInPicture: false,
    allowsVideoFrameAnalysis: false,
    fullscreenOptions: { enable: false },
    playsInline: true,
    contentFit: 'contain',
    // Android's default surface ignores rounded corners and screen transitions.
    surfaceType: 'textureView',
    style: styles.video,
};

export interface ISeekSliderProps {
    label: string;
    /** The position in words, for screen readers. */
    valueText: string;
    positionSec: number;
    durationSec: number;
    onSeek: (positionSec: number) => void;
}
