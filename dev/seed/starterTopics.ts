// Copies a topic of the starter library into a seed.

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import type { IStarterTopic } from '@/domain/api/starter';
import { buildStarterCopy } from '@/domain/starter/starterCopy';
import { deriveStarterDisorderId } from '@/domain/starter/starterResources';
import type { TRecord } from '@/domain/tables';
import { loadStarterCatalog } from '@/server/starter/starterCatalog';

export function getStarterTopic(slug: string): IStarterTopic {
    const topic = loadStarterCatalog().getTopic(slug);
    if (!topic) {
        throw new Error(`The starter library has no topic "${slug}".`);
    }
    return topic;
}

/** Adds the records only. `copyStarterVideos` adds the topic's video files. */
export function addStarterTopic(seed: ClinicSeed, slug: string): TRecord<'disorders'> {
    seed.applyBuilder(buildStarterCopy, { topics: [getStarterTopic(slug)], language: 'en' });
    return seed.getRecord('disorders', deriveStarterDisorderId(slug));
}
