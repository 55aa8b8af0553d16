// The contract between the video renderer and the scenes that it draws.
import type { TLanguage } from '@/domain/languages';

export interface IFrameContext {
    language: TLanguage;
    timeSec: number;
    /** The caption's index plus its elapsed fraction: 2.5 is halfway through the third caption. */
    captionPosition: number;
}

/** Returns one frame's SVG elements, for the 720 by 540 area below the caption. */
export type TDrawScene = (context: IFrameContext) => string[];
