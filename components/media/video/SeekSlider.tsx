// The platform's slider, as a video's position on a phone.

import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ISeekSliderProps } from '@/components/media/video/videoProps';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const styles = StyleSheet.create({ slider: { height: 44 } });

export function SeekSlider({ label, valueText, positionSec, durationSec, onSeek }: ISeekSliderProps): ReactNode {
    const colors = useThemeColors();
    // `value` stays fixed during a drag, or playback would pull the thumb from under the finger.
    const [dragStartSec, setDragStartSec] = useState<number | null>(null);

    function finishDrag(targetSec: number): void {
        onSeek(targetSec);
        setDragStartSec(null);
    }

    return (
        <Slider
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            value={dragStartSec ?? positionSec}
            maximumValue={Math.max(durationSec, 1)}
            disabled={durationSec === 0}
            tapToSeek
            onSlidingStart={() => setDragStartSec(positionSec)}
            onSlidingComplete={finishDrag}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors['field-border']}
            thumbTintColor={colors.accent}
            style={styles.slider}
        />
    );
}
