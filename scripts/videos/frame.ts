// Composes a whole frame. The caption is at the top, where a player's controls do not cover it.
import type { TLanguage } from '@/domain/languages';

import { getEasedProgress, getProgress } from './animation';
import type { TDrawScene } from './scene';
import { COLORS, drawElement, drawGroup, drawText } from './svg';

export interface ITimedCaption {
    startSec: number;
    endSec: number;
    text: string;
}

export const FRAME_SIZE = 720;
const CAPTION_HEIGHT = 180;
const MARGIN = 36;
const FONT_SIZE = 35;
const LINE_HEIGHT = 42;
const CENTER_BASELINE = 93;
const MAX_LINE_LENGTH = 38;
const MAX_LINE_COUNT = 3;
const CAPTION_FADE_SEC = 0.25;
const SEGMENT_GAP = 8;

function wrapCaption(text: string): string[] {
    const [firstWord, ...otherWords] = text.split(' ');
    const lines = [firstWord];
    for (const word of otherWords) {
        const extendedLine = `${lines[lines.length - 1]} ${word}`;
        if (extendedLine.length <= MAX_LINE_LENGTH) {
            lines[lines.length - 1] = extendedLine;
        } else {
            lines.push(word);
        }
    }
    if (lines.length > MAX_LINE_COUNT) {
        throw new Error(`Caption "${text}" wraps to ${lines.length} lines; the maximum is ${MAX_LINE_COUNT}.`);
    }
    return lines;
}

function drawCaption({ text, startSec }: ITimedCaption, timeSec: number): string {
    const lines = wrapCaption(text);
    const firstBaseline = CENTER_BASELINE - ((lines.length - 1) * LINE_HEIGHT) / 2;
    const style = { fill: COLORS.background, 'font-size': FONT_SIZE, 'text-anchor': 'start' };
    // Players show the first frame as the poster, so the first caption does not fade in.
    const opacity = startSec === 0 ? 1 : getEasedProgress(timeSec, startSec, startSec + CAPTION_FADE_SEC);
    return drawGroup(
        { opacity },
        lines.map((line, index) => drawText(line, MARGIN, firstBaseline + index * LINE_HEIGHT, style)),
    );
}

function drawProgressSegments(captionCount: number, captionIndex: number): string[] {
    const stride = (FRAME_SIZE - 2 * MARGIN + SEGMENT_GAP) / captionCount;
    const segment = { y: CAPTION_HEIGHT - 20, width: stride - SEGMENT_GAP, height: 4, rx: 2, fill: COLORS.paleTeal };
    return Array.from({ length: captionCount }, (_, index) =>
        drawElement('rect', {
            ...segment,
            x: MARGIN + index * stride,
            'fill-opacity': index <= captionIndex ? 1 : 0.25,
        }),
    );
}

/** Returns the SVG document of the frame at `timeSec`. */
export function drawFrame(
    drawScene: TDrawScene,
    captions: ITimedCaption[],
    language: TLanguage,
    timeSec: number,
): string {
    const captionIndex = captions.findIndex(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec);
    if (captionIndex === -1) {
        throw new Error(`No "${language}" caption covers timeSec=${timeSec}; captions must be contiguous from 0.`);
    }
    const caption = captions[captionIndex];
    const captionPosition = captionIndex + getProgress(timeSec, caption.startSec, caption.endSec);

    return drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width: FRAME_SIZE, height: FRAME_SIZE }, [
        drawElement('rect', { width: FRAME_SIZE, height: FRAME_SIZE, fill: COLORS.background }),
        drawGroup({ transform: `translate(0 ${CAPTION_HEIGHT})` }, drawScene({ language, timeSec, captionPosition })),
        drawElement('rect', { width: FRAME_SIZE, height: CAPTION_HEIGHT, fill: COLORS.teal }),
        drawCaption(caption, timeSec),
        ...drawProgressSegments(captions.length, captionIndex),
    ]);
}
