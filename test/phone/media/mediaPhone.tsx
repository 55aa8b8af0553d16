// A signed-in phone that shows one media component on its real services, without loading the app's routes.

import { randomUUID } from 'node:crypto';

import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { UiProvider } from '@/components/shell/UiProvider';
import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { getMediaContentKey } from '@/domain/media/resume';
import { type IServices, ServicesContext } from '@/hooks/useServices';
import { createPlatform } from '@/native/platform';
import { createClinicianServices } from '@/providers/createClinicianServices';
import { createServices } from '@/providers/createServices';
import { QueryCacheProvider } from '@/providers/QueryCacheProvider';
import { startedDownloads } from '@/test/phone/support/mocks/fileSystemModule';
import { setNetworkConnected } from '@/test/phone/support/mocks/netInfoModule';

const COMMON_FIELDS = { title: 'Using an inhaler', activityKind: null, articleMarkdown: null, figures: [] };

export const VIDEO = { ...COMMON_FIELDS, type: 'video', mediaKind: 'video', mediaUrl: `/media/${randomUUID()}` };
export const PDF = { ...COMMON_FIELDS, type: 'document', mediaKind: 'pdf', mediaUrl: `/media/${randomUUID()}` };
export const ARTICLE = {
    ...COMMON_FIELDS,
    type: 'document',
    mediaKind: 'none',
    mediaUrl: null,
    articleMarkdown: '## Shake it',
};

export async function takeNextDownload() {
    await waitFor(() => expect(startedDownloads).not.toHaveLength(0));
    return startedDownloads.shift()!;
}

export async function finishNextDownload(status = 200) {
    const download = await takeNextDownload();
    await act(async () => download.finish(status));
    return download;
}

export function setOnline(isOnline: boolean) {
    return act(async () => setNetworkConnected(isOnline));
}

let runningServices: IServices | undefined;

afterEach(() => act(async () => runningServices?.sessionStore.stop()));

/** `uploadAdapter` replaces the in-memory API for `POST /media`. */
export async function launchMediaPhone(uploadAdapter?: AxiosAdapter) {
    jest.useFakeTimers();
    const api = new MemoryApi();
    const { token, clinician } = api.accounts.createSession('ada@clinic.example');
    const services = createServices({
        platform: createPlatform(),
        httpAdapter: (config) => {
            const isUpload = config.method === 'post' && config.url === '/media';
            return isUpload && uploadAdapter ? uploadAdapter(config) : api.adapter(config);
        },
        createClinicianServices: (context) => createClinicianServices(context, api.createChangeFeed),
    });
    runningServices = services;
    await services.sessionStore.start();
    await services.sessionStore.beginSession({ token, clinician });
    await renderAsync(<View />, { wrapper: View });

    /** Each call remounts `element`. */
    async function showComponent(element: ReactNode) {
        await screen.rerenderAsync(
            <ServicesContext key={randomUUID()} value={services}>
                <UiProvider>
                    <QueryCacheProvider>{element}</QueryCacheProvider>
                </UiProvider>
            </ServicesContext>,
        );
        await act(() => jest.advanceTimersByTimeAsync(0));
    }

    async function showViewer(Viewer: ComponentType<any>, resource, savedProgress = {}) {
        const listeners = { onProgress: jest.fn(), onComplete: jest.fn() };
        const initialProgress = { contentKey: getMediaContentKey(resource), ...savedProgress };
        await showComponent(
            <Viewer resource={resource} language="en" initialProgress={initialProgress} {...listeners} />,
        );
        return listeners;
    }

    return { api, services, token, clinician, showComponent, showViewer };
}
