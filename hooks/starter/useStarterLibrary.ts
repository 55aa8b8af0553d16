// Reads the starter library from the server, and which of its topics the clinician has a copy of.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { IStarterTopic, IStarterTopicSummary, TStarterVideo } from '@/domain/api/starter';
import { toVideoResource, type IStarterResource } from '@/domain/starter/starterResources';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { copyStarterVideos, fetchStarterSummaries, fetchStarterTopic } from '@/services/api/starterApi';

export function useStarterSummaries(): UseQueryResult<IStarterTopicSummary[]> {
    const { http } = useServices();
    return useQuery({
        queryKey: ['starterSummaries'],
        queryFn: () => fetchStarterSummaries(http),
        enabled: useIsOnline(),
        staleTime: Infinity,
    });
}

export function useStarterTopic(slug: string): UseQueryResult<IStarterTopic> {
    const { http } = useServices();
    return useQuery({
        queryKey: ['starterTopic', slug],
        queryFn: () => fetchStarterTopic(http, slug),
        enabled: useIsOnline(),
        staleTime: Infinity,
    });
}

/** The player opens only the clinician's own media, so the video is copied there first. An unused copy is swept. */
export function useStarterVideo(video: TStarterVideo): UseQueryResult<IStarterResource> {
    const { http } = useServices();
    return useQuery({
        queryKey: ['starterVideo', video.slug],
        queryFn: async () => {
            await copyStarterVideos(http, [video]);
            return toVideoResource(video);
        },
        enabled: useIsOnline(),
        staleTime: Infinity,
    });
}

export function useAddedStarterSlugs(): string[] {
    return useRecordQuery(
        ['addedStarterSlugs'],
        (records) => records.listRecords('disorders').flatMap(({ starterSlug }) => starterSlug ?? []),
        { tables: ['disorders'] },
    );
}
