// Uploads from a phone, through axios and React Native's own FormData and XMLHttpRequest.

import '@/test/phone/support/installNetworkGlobals';

import { act, screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';

import { UploadStatus } from '@/components/media/UploadStatus';
import { parseMediaId } from '@/domain/media/mediaUrl';
import { launchMediaPhone } from '@/test/phone/media/mediaPhone';
import { fileSizesByUri } from '@/test/phone/support/mocks/fileSystemModule';
import { startedRequests } from '@/test/phone/support/mocks/networkingModule';
import { pressButton } from '@/test/phone/support/testPhone';

const PICKED_FILE = { uri: 'file:///cache/picked.mp4', name: 'Inhaler.mp4', sizeBytes: 1000 };

async function takeNextRequest() {
    await waitFor(() => expect(startedRequests).not.toHaveLength(0));
    return startedRequests.shift()!;
}

async function startUpload() {
    const { api, services, token, clinician, showComponent } = await launchMediaPhone(getAdapter('xhr'));
    api.routes['GET /media'] = () => ({ ids: [] });
    fileSizesByUri.set(PICKED_FILE.uri, PICKED_FILE.sizeBytes);
    const { media } = services.sessionStore.state.getState().clinicianServices;
    const mediaUrl = await media.addFile(PICKED_FILE, 'video');
    await showComponent(<UploadStatus mediaUrl={mediaUrl} />);
    return { token, clinician, media, mediaUrl, request: await takeNextRequest() };
}

test('an upload posts the id and then the stored file', async () => {
    const { clinician, mediaUrl, request } = await startUpload();
    const mediaId = parseMediaId(mediaUrl);

    expect(request).toMatchObject({
        method: 'POST',
        url: 'https://kenwell.test/media',
        timeoutMs: 0,
        formParts: [
            { fieldName: 'id', string: mediaId },
            {
                uri: `file:///documents/media/${clinician.id}/${mediaId}.mp4`,
                // Android refuses a file part that has no content type.
                headers: {
                    'content-disposition': `form-data; name="file"; filename="${mediaId}.mp4"`,
                    'content-type': 'application/octet-stream',
                },
            },
        ],
    });
});

test('an upload sends the token in a header', async () => {
    const { token, request } = await startUpload();
    expect(request.headers.authorization).toBe(`Bearer ${token}`);
});

test('an upload leaves the content type, with its boundary, to the native side', async () => {
    const { request } = await startUpload();
    expect(request.headers).not.toHaveProperty('content-type');
});

test('an upload shows its progress', async () => {
    const { request } = await startUpload();
    await act(async () => request.reportProgress(400, 1000));
    expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
});

test('an accepted upload leaves the queue', async () => {
    const { media, mediaUrl, request } = await startUpload();
    await act(async () => request.sendResponse(200, { id: parseMediaId(mediaUrl), url: mediaUrl }));
    await waitFor(() => expect(media.getUpload(mediaUrl)).toBeNull());
});

test('Cancel upload aborts the native request', async () => {
    const { request } = await startUpload();
    await pressButton('Cancel upload');
    expect(request.isAborted).toBe(true);
});

test('an upload that lost its connection is sent again with the same id', async () => {
    const { request } = await startUpload();
    await act(async () => request.sendError());
    expect((await takeNextRequest()).formParts).toEqual(request.formParts);
});

test('an upload refused with 415 says why', async () => {
    const { request } = await startUpload();
    await act(async () => request.sendResponse(415, { error: { code: 'unsupported_media_type', message: '' } }));
    expect(await screen.findByText(/neither a video nor a PDF/)).toBeOnTheScreen();
});
