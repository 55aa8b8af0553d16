// Renders content/videos/<slug>/video.<language>.mp4 from each video.json and its scene. Requires ffmpeg on PATH.
// Usage: npm run videos -- [slug ...]
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { LANGUAGES, type TLanguage } from '@/domain/languages';

import { encodeVideo } from './encodeVideo';
import { drawFrame, type ITimedCaption } from './frame';
import type { TDrawScene } from './scene';
import { drawAsthmaAirways } from './scenes/asthmaAirways';
import { drawInsulinAndBloodSugar } from './scenes/insulinAndBloodSugar';
import { drawPacedBreathing } from './scenes/pacedBreathing';
import { drawWorryCycle } from './scenes/worryCycle';

type TVideoData = Record<TLanguage, { captions: ITimedCaption[] }>;

const VIDEOS_DIRECTORY = path.join(__dirname, '../../content/videos');
const MAX_VIDEO_BYTES = 1_000_000;

const SCENES_BY_SLUG = new Map<string, TDrawScene>([
    ['paced-breathing', drawPacedBreathing],
    ['asthma-airways', drawAsthmaAirways],
    ['insulin-and-blood-sugar', drawInsulinAndBloodSugar],
    ['worry-cycle', drawWorryCycle],
]);
const ALL_SLUGS = [...SCENES_BY_SLUG.keys()];

async function renderVideo(slug: string, language: TLanguage): Promise<void> {
    const drawScene = SCENES_BY_SLUG.get(slug);
    if (!drawScene) throw new Error(`Unknown slug "${slug}"; expected one of ${ALL_SLUGS.join(', ')}.`);

    const videoData = JSON.parse(await readFile(path.join(VIDEOS_DIRECTORY, slug, 'video.json'), 'utf8')) as TVideoData;
    const { captions } = videoData[language];
    const durationSec = captions[captions.length - 1].endSec;
    const outputPath = path.join(VIDEOS_DIRECTORY, slug, `video.${language}.mp4`);
    await encodeVideo(outputPath, durationSec, (timeSec) => drawFrame(drawScene, captions, language, timeSec));

    const { size } = await stat(outputPath);
    if (size >= MAX_VIDEO_BYTES)
        throw new Error(`${outputPath} is ${size} bytes; it must be under ${MAX_VIDEO_BYTES}.`);
    console.log(`${slug} (${language}): ${durationSec} s, ${size} bytes`);
}

async function renderVideos(slugs: string[]): Promise<void> {
    for (const slug of slugs) {
        for (const language of LANGUAGES) {
            await renderVideo(slug, language);
        }
    }
}

const requestedSlugs = process.argv.slice(2);
renderVideos(requestedSlugs.length > 0 ? requestedSlugs : ALL_SLUGS).catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
