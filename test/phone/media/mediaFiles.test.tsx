// Downloading, caching and picking media on a phone.

import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { MediaField } from '@/components/media/MediaField';
import { VideoViewer } from '@/components/media/VideoViewer';
import { getMaxMediaBytes } from '@/domain/media/mediaFile';
import {
    finishNextDownload,
    launchMediaPhone,
    setOnline,
    takeNextDownload,
    VIDEO,
} from '@/test/phone/media/mediaPhone';
import { fileSizesByUri } from '@/test/phone/support/mocks/fileSystemModule';
import { getLatestVideoPlayer } from '@/test/phone/support/mocks/videoModule';
import { fillField, pressButton } from '@/test/phone/support/testPhone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/native/pickedFile', () => ({
    createPickedFile: ({ size, ...asset }) => ({ ...asset, sizeBytes: size, release() {} }),
    removePickedFiles() {},
}));

const EXTERNAL_VIDEO = { ...VIDEO, mediaUrl: 'https://videos.example/inhaler.mp4' };

const findPlayButton = () => screen.findByRole('button', { name: 'Play' });

describe('downloads', () => {
    it('sends the token to our own server in a header', async () => {
        const { token, showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, VIDEO);
        expect(await takeNextDownload()).toMatchObject({
            url: `https://kenwell.test${VIDEO.mediaUrl}`,
            headers: { Authorization: `Bearer ${token}` },
        });
    });

    it('sends no token to another host', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, EXTERNAL_VIDEO);
        expect((await takeNextDownload()).headers).toEqual({});
    });

    it('shows progress', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, VIDEO);
        const download = await takeNextDownload();
        await act(async () => download.reportProgress(400, 1000));
        expect(screen.getByText('Downloading… 40%')).toBeOnTheScreen();
    });

    it('streams a video from another host that is too large to store', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, EXTERNAL_VIDEO);
        const download = await takeNextDownload();
        await act(async () => download.reportProgress(400, getMaxMediaBytes('video') + 1));
        await findPlayButton();
        expect(getLatestVideoPlayer().source).toEqual({ uri: EXTERNAL_VIDEO.mediaUrl });
    });

    it('says that a file has not arrived, and opens it once it has', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, VIDEO);
        await finishNextDownload(404);
        expect(await screen.findByText('This file has not arrived yet')).toBeOnTheScreen();
        await finishNextDownload();
        expect(await findPlayButton()).toBeOnTheScreen();
    });

    it('keeps no partial file when the connection is lost', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, VIDEO);
        const download = await takeNextDownload();
        await act(async () => download.fail());
        expect(await screen.findByText('Available when online')).toBeOnTheScreen();
        expect(fileSizesByUri.size).toBe(0);
    });

    it('reports an address error when another host is unreachable from a connected phone', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, EXTERNAL_VIDEO);
        const download = await takeNextDownload();
        await act(async () => download.fail());
        expect(await screen.findByText(/have the clinician check the address/)).toBeOnTheScreen();
    });

    it('ends the session on a 401', async () => {
        const { api, services, showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, VIDEO);
        const download = await takeNextDownload();
        await screen.unmountAsync();
        api.isUnauthorized = true;

        await act(async () => download.finish(401));

        await waitFor(() => expect(services.sessionStore.state.getState().session?.token ?? null).toBeNull());
    });

    it('opens a video offline once it has been opened online', async () => {
        const { showViewer } = await launchMediaPhone();
        await showViewer(VideoViewer, EXTERNAL_VIDEO);
        await finishNextDownload();
        await setOnline(false);
        await showViewer(VideoViewer, EXTERNAL_VIDEO);
        expect(await findPlayButton()).toBeOnTheScreen();
    });

    it("flags the clinician's directory as excluded from backups on iOS only", async () => {
        jest.mocked(BlobUtil.ios.excludeFromBackupKey).mockClear();
        const { clinician } = await launchMediaPhone();
        const expectedCalls = Platform.OS === 'ios' ? [[`/documents/media/${clinician.id}/`]] : [];
        expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(expectedCalls);
    });
});

describe('MediaField', () => {
    async function showField(kind) {
        const { clinician, showComponent } = await launchMediaPhone();
        await setOnline(false);
        const onChange = jest.fn();
        await showComponent(
            <MediaField kind={kind} value={{ mediaUrl: null, mediaFileName: null }} onChange={onChange} />,
        );
        return { clinician, onChange };
    }

    async function pickPdf(size) {
        const asset = { uri: 'file:///cache/picked.pdf', name: 'Leaflet.pdf', mimeType: 'application/pdf', size };
        fileSizesByUri.set(asset.uri, size);
        jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
        await pressButton('Choose a PDF');
    }

    it("moves a PDF of exactly the limit into the clinician's directory", async () => {
        const { clinician, onChange } = await showField('pdf');
        await pickPdf(getMaxMediaBytes('pdf'));
        await waitFor(() => expect(onChange).toHaveBeenCalled());
        const mediaId = onChange.mock.lastCall[0].mediaUrl.replace('/media/', '');
        expect([...fileSizesByUri.keys()]).toEqual([`file:///documents/media/${clinician.id}/${mediaId}.pdf`]);
    });

    it('rejects a PDF one byte over the limit', async () => {
        const { onChange } = await showField('pdf');
        await pickPdf(getMaxMediaBytes('pdf') + 1);
        expect(await screen.findByText(/over the 25 MB limit/)).toBeOnTheScreen();
        expect(onChange).not.toHaveBeenCalled();
    });

    it('explains refused file access and still takes an address', async () => {
        const { onChange } = await showField('video');
        jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Permission Denial'));
        await pressButton('Choose a video');
        expect(await screen.findByText(/Allow file access for Kenwell/)).toBeOnTheScreen();

        await fillField('Or a video address (URL)', EXTERNAL_VIDEO.mediaUrl);

        expect(onChange).toHaveBeenLastCalledWith({ mediaUrl: EXTERNAL_VIDEO.mediaUrl, mediaFileName: null });
    });

    it('says that the address of a video page is no video file', async () => {
        await showField('video');
        await fillField('Or a video address (URL)', 'https://www.youtube.com/watch?v=abc');
        expect(screen.getByText(/a web page, not a video file/)).toBeOnTheScreen();
    });
});
