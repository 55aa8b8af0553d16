// The browser's range input, as a video's position. The arrow keys move it by one second.

import type { ReactNode } from 'react';

import type { ISeekSliderProps } from '@/components/media/video/videoProps';

export function SeekSlider({ label, valueText, positionSec, durationSec, onSeek }: ISeekSliderProps): ReactNode {
    return (
        <input
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            max={Math.round(durationSec)}
            value={Math.round(positionSec)}
            disabled={durationSec === 0}
            onChange={(event) => onSeek(event.target.valueAsNumber)}
            className="h-11 w-full cursor-pointer accent-accent"
        />
    );
}
