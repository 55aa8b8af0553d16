// Rasterises SVG frames and pipes them to ffmpeg, which writes an MP4 that phones and browsers can stream.
import { Resvg } from '@resvg/resvg-js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { FRAME_SIZE } from './frame';

type TGetFrameSvg = (timeSec: number) => string;

const FRAME_RATE = 24;
const FONT_PATH = require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');

const FFMPEG_ARGUMENTS = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${FRAME_SIZE}x${FRAME_SIZE}`],
    ['-framerate', String(FRAME_RATE), '-i', 'pipe:0'],
    ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:v', 'libx264', '-level', '3.1', '-preset', 'slow', '-tune', 'animation', '-crf', '27'],
    ['-movflags', '+faststart'],
].flat();

function* rasterizeFrames(durationSec: number, getFrameSvg: TGetFrameSvg): Generator<Buffer> {
    for (let frameIndex = 0; frameIndex < durationSec * FRAME_RATE; frameIndex += 1) {
        const svg = getFrameSvg(frameIndex / FRAME_RATE);
        yield new Resvg(svg, { font: { loadSystemFonts: false, fontFiles: [FONT_PATH] } }).render().pixels;
    }
}

export async function encodeVideo(outputPath: string, durationSec: number, getFrameSvg: TGetFrameSvg): Promise<void> {
    const ffmpeg = spawn('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], { stdio: ['pipe', 'inherit', 'inherit'] });
    await Promise.all([once(ffmpeg, 'close'), pipeline(rasterizeFrames(durationSec, getFrameSvg), ffmpeg.stdin)]);
    if (ffmpeg.exitCode !== 0) {
        throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} while writing ${outputPath}.`);
    }
}
