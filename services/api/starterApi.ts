// The endpoints of the starter library.

import type { AxiosInstance } from 'axios';

import type {
    IStarterListResponse,
    IStarterTopic,
    IStarterTopicSummary,
    IStarterVideoCopyRequest,
    TStarterVideo,
} from '@/domain/api/starter';

export async function fetchStarterSummaries(http: AxiosInstance): Promise<IStarterTopicSummary[]> {
    const response = await http.get<IStarterListResponse>('/starter');
    return response.data.topics;
}

export async function fetchStarterTopic(http: AxiosInstance, slug: string): Promise<IStarterTopic> {
    const response = await http.get<IStarterTopic>(`/starter/${encodeURIComponent(slug)}`);
    return response.data;
}

/** Has the server copy both languages of each video into the clinician's media. The call is idempotent. */
export async function copyStarterVideos(http: AxiosInstance, videos: TStarterVideo[]): Promise<void> {
    const videoSlugs = [...new Set(videos.map(({ slug }) => slug))];
    if (videoSlugs.length > 0) {
        await http.post('/starter/videos', { videoSlugs } satisfies IStarterVideoCopyRequest);
    }
}
