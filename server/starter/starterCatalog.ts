// The starter topics in memory, as the API returns them.

import type { IStarterTopic, IStarterTopicSummary } from '@/domain/api/starter';
import { listStarterResources } from '@/domain/starter/starterResources';
import { HttpError } from '@/server/http/httpError';
import { loadStarterTopics } from '@/server/starter/starterFiles';

interface IStarterCatalog {
    summaries: IStarterTopicSummary[];
    videoSlugs: string[];
    /** Throws a 404 HttpError for an unknown slug. */
    getTopic(slug: string): IStarterTopic;
}

function summarizeTopic(topic: IStarterTopic): IStarterTopicSummary {
    const [en, es] = [topic.disorder.en, topic.disorder.es].map(({ name, category, symptomTags }) => ({
        name,
        category,
        symptomTags,
    }));
    return {
        slug: topic.slug,
        code: topic.code,
        disorder: { en, es },
        resourceCount: listStarterResources(topic).length,
    };
}

export function loadStarterCatalog(): IStarterCatalog {
    const topics = loadStarterTopics();
    return {
        summaries: topics.map(summarizeTopic),
        videoSlugs: [...new Set(topics.flatMap(({ videos }) => videos.map(({ slug }) => slug)))],
        getTopic(slug) {
            const topic = topics.find((candidate) => candidate.slug === slug);
            if (!topic) {
                throw new HttpError(404, 'not_found', 'No starter topic has this slug.');
            }
            return topic;
        },
    };
}
