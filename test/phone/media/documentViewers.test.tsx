import { runInNewContext } from 'node:vm';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ArticleViewer } from '@/components/media/ArticleViewer';
import { PdfViewer } from '@/components/media/PdfViewer';
import { ARTICLE, finishNextDownload, launchMediaPhone, PDF } from '@/test/phone/media/mediaPhone';

describe('PdfViewer', () => {
    async function openPdf(savedProgress = {}) {
        const { showViewer } = await launchMediaPhone();
        const listeners = await showViewer(PdfViewer, PDF, savedProgress);
        await finishNextDownload();
        const nativeView = await waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView'));
        /** The native view reports everything as a `change` event with a message of fields joined by "|". */
        const sendMessage = (message) => fireEventAsync(nativeView, 'change', { nativeEvent: { message } });
        return { ...listeners, nativeView, sendMessage };
    }

    it('completes on the last page, and not before', async () => {
        const { sendMessage, onComplete } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');
        await sendMessage('pageChanged|2|3');
        expect(onComplete).not.toHaveBeenCalled();

        await sendMessage('pageChanged|3|3');

        expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
        expect(onComplete).toHaveBeenCalledTimes(1);
    });

    it('completes a one-page PDF once it has loaded', async () => {
        const { sendMessage, onComplete } = await openPdf();
        expect(onComplete).not.toHaveBeenCalled();
        await sendMessage('loadComplete|1|612.0|792.0|[]');
        expect(onComplete).toHaveBeenCalledTimes(1);
    });

    it('ignores the page number that iOS reports when there is no current page', async () => {
        const { sendMessage, onComplete } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');
        await sendMessage('pageChanged|9223372036854775808|3');

        expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
        expect(onComplete).not.toHaveBeenCalled();
    });

    it('opens at the saved page', async () => {
        const { nativeView } = await openPdf({ pageNumber: 2 });
        expect(nativeView.props.page).toBe(2);
    });

    it('stays on the current page when it zooms in', async () => {
        const { nativeView, sendMessage } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');
        await sendMessage('pageChanged|2|3');

        await fireEventAsync.press(screen.getByRole('button', { name: 'Zoom in' }));

        expect(nativeView.props).toMatchObject({ page: 2, scale: 1.5 });
    });

    it('zooms out from the scale that a pinch reached', async () => {
        const { nativeView, sendMessage } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');
        await sendMessage('scaleChanged|3');

        await fireEventAsync.press(screen.getByRole('button', { name: 'Zoom out' }));

        expect(nativeView.props.scale).toBe(2);
    });

    it('changes `scale` when Zoom out undoes a pinch', async () => {
        const { nativeView, sendMessage } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');
        const initialScale = nativeView.props.scale;
        await sendMessage('scaleChanged|1.4');

        await fireEventAsync.press(screen.getByRole('button', { name: 'Zoom out' }));

        expect(nativeView.props.scale).not.toBe(initialScale);
        expect(nativeView.props.scale).toBeCloseTo(initialScale);
    });

    it('changes no native prop on a swipe or a pinch, which would reload the document', async () => {
        const { nativeView, sendMessage } = await openPdf();
        await sendMessage('loadComplete|3|612.0|792.0|[]');

        await sendMessage('pageChanged|2|3');
        await sendMessage('scaleChanged|3');

        expect(nativeView.props).toMatchObject({ page: 1, scale: 1 });
    });

    it.each([
        ['error|Password required or incorrect password.', 'This PDF is protected by a password'],
        ['error|Load pdf failed. path=/documents/media/leaflet.pdf', "This PDF can't be opened"],
        ['error|cannot create document: File not in PDF format or corrupted.', "This PDF can't be opened"],
    ])('shows a message and does not complete on "%s"', async (message, expectedText) => {
        const { sendMessage, onComplete } = await openPdf();
        await sendMessage(message);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(onComplete).not.toHaveBeenCalled();
    });

    it('does not open a pressed link', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL');
        const { sendMessage } = await openPdf();
        await sendMessage('linkPressed|https://clinic.example/');
        expect(openUrl).not.toHaveBeenCalled();
    });
});

describe('ArticleViewer', () => {
    async function openArticle(savedProgress = {}) {
        const { showViewer } = await launchMediaPhone();
        const listeners = await showViewer(ArticleViewer, ARTICLE, savedProgress);
        const { props } = await waitFor(() => screen.UNSAFE_getByType('WebView'));
        return { ...listeners, webViewProps: props };
    }

    /** Runs the injected script on a loaded page of `contentHeight` in a viewport 600 high, and returns its window. */
    function runPageScript({ source, injectedJavaScript, onMessage }, contentHeight) {
        const listenersByType = {};
        const window = {
            innerHeight: 600,
            scrollY: 0,
            addEventListener: (type, listener) => (listenersByType[type] = listener),
            scrollTo(_x, y) {
                window.scrollY = y;
                listenersByType.scroll();
            },
            ReactNativeWebView: { postMessage: (data) => onMessage({ nativeEvent: { data } }) },
        };
        const dataset = { scrollFraction: /data-scroll-fraction="(.*?)"/.exec(source.html)[1] };
        const document = { readyState: 'complete', documentElement: { scrollHeight: contentHeight, dataset } };
        runInNewContext(injectedJavaScript, { window, document });
        return window;
    }

    it('shows the rendered markdown', async () => {
        const { webViewProps } = await openArticle();
        expect(webViewProps.source.html).toContain('<h2>Shake it</h2>');
    });

    it('completes at the end, and not before', async () => {
        const { webViewProps, onComplete } = await openArticle();
        const window = runPageScript(webViewProps, 2600);
        window.scrollTo(0, 1000);
        expect(onComplete).not.toHaveBeenCalled();

        window.scrollTo(0, 2000);

        expect(onComplete).toHaveBeenCalledTimes(1);
    });

    it('completes an article that is too short to scroll', async () => {
        const { webViewProps, onComplete } = await openArticle();
        runPageScript(webViewProps, 600);
        expect(onComplete).toHaveBeenCalledTimes(1);
    });

    it('opens at the saved position', async () => {
        const { webViewProps } = await openArticle({ scrollFraction: 0.25 });
        expect(runPageScript(webViewProps, 2600).scrollY).toBe(500);
    });

    it("returns to the latest position after the system ends the web view's process", async () => {
        const { webViewProps } = await openArticle();
        runPageScript(webViewProps, 2600).scrollTo(0, 1000);

        await fireEventAsync(screen.UNSAFE_getByType('WebView'), 'contentProcessDidTerminate');

        expect(runPageScript(screen.UNSAFE_getByType('WebView').props, 2600).scrollY).toBe(1000);
    });

    it('refuses to navigate, and hands no URL to the system', async () => {
        const { webViewProps } = await openArticle();
        expect(webViewProps.originWhitelist).toEqual(['*']);
        expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://clinic.example/' })).toBe(false);
    });
});
