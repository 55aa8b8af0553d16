// The browser's only use of pdf.js: loads a document, measures its pages and draws them. Import it lazily.

import { getDocument, GlobalWorkerOptions, type PDFPageProxy, TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { IContentBounds, IPdfGeometry } from '@/components/media/pdf/pdfLayout';
import { clampToRange } from '@/domain/numbers';

const ASSET_PATH = '/pdfjs/';
const MEASURED_PAGE_WIDTH = 200;
const MEASURED_LEADING_PAGE_COUNT = 3;
const MIN_BLANK_CHANNEL_VALUE = 245;
/** Above 1 on any screen, so that text stays sharp under the browser's own pinch zoom. */
const MIN_PIXEL_RATIO = 2;
/** Safari on iOS leaves a larger canvas blank. */
const MAX_CANVAS_PIXEL_COUNT = 16_000_000;

GlobalWorkerOptions.workerSrc = `${ASSET_PATH}pdf.worker.min.mjs`;

export interface IPdfDocument extends IPdfGeometry {
    /** Returns the page's picture and its invisible text. Links and forms are not rendered, so they lead nowhere. */
    renderPage(pageNumber: number, pageWidth: number, signal: AbortSignal): Promise<HTMLElement[]>;
}

function getScale(page: PDFPageProxy, width: number): number {
    return width / page.getViewport({ scale: 1 }).width;
}

async function drawPage(page: PDFPageProxy, pixelWidth: number, signal: AbortSignal): Promise<HTMLCanvasElement> {
    signal.throwIfAborted();
    const viewport = page.getViewport({ scale: getScale(page, pixelWidth) });
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    const task = page.render({ canvas, viewport });
    signal.addEventListener('abort', () => task.cancel());
    await task.promise;
    return canvas;
}

function findContentBounds(canvases: HTMLCanvasElement[]): IContentBounds {
    const bounds = { left: 1, right: 0, top: 1, bottom: 0 };
    for (const canvas of canvases) {
        const { width, height } = canvas;
        const { data } = canvas.getContext('2d')!.getImageData(0, 0, width, height);
        for (let y = 0; y < height; y += 1) {
            for (let x = 0; x < width; x += 1) {
                const offset = 4 * (y * width + x);
                if (Math.min(data[offset], data[offset + 1], data[offset + 2]) < MIN_BLANK_CHANNEL_VALUE) {
                    bounds.left = Math.min(bounds.left, x / width);
                    bounds.right = Math.max(bounds.right, (x + 1) / width);
                    bounds.top = Math.min(bounds.top, y / height);
                    bounds.bottom = Math.max(bounds.bottom, (y + 1) / height);
                }
            }
        }
    }
    const isBlank = bounds.right === 0;
    return isBlank ? { left: 0, right: 1, top: 0, bottom: 1 } : bounds;
}

async function renderPage(page: PDFPageProxy, pageWidth: number, signal: AbortSignal): Promise<HTMLElement[]> {
    const viewport = page.getViewport({ scale: getScale(page, pageWidth) });
    const maxPixelRatio = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (viewport.width * viewport.height));
    const pixelRatio = clampToRange(window.devicePixelRatio, MIN_PIXEL_RATIO, maxPixelRatio);
    const canvas = await drawPage(page, pageWidth * pixelRatio, signal);

    const container = document.createElement('div');
    container.className = 'pdf-text-layer';
    container.style.setProperty('--total-scale-factor', String(viewport.scale * page.userUnit));
    await new TextLayer({ textContentSource: page.streamTextContent(), container, viewport }).render();
    page.cleanup();
    return [canvas, container];
}

/** Aborting `signal` frees the document and its worker. */
export async function loadPdfDocument(uri: string, signal: AbortSignal): Promise<IPdfDocument> {
    signal.throwIfAborted();
    const loadingTask = getDocument({
        url: uri,
        cMapUrl: `${ASSET_PATH}cmaps/`,
        iccUrl: `${ASSET_PATH}iccs/`,
        standardFontDataUrl: `${ASSET_PATH}standard_fonts/`,
        wasmUrl: `${ASSET_PATH}wasm/`,
        isEvalSupported: false,
        // Otherwise pdf.js logs a warning for each defect that it repairs.
        verbosity: 0,
    });
    signal.addEventListener('abort', () => void loadingTask.destroy());

    const pdf = await loadingTask.promise;
    const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
    const measuredPages = new Set([...pages.slice(0, MEASURED_LEADING_PAGE_COUNT), await pdf.getPage(pdf.numPages)]);
    const canvases = await Promise.all([...measuredPages].map((page) => drawPage(page, MEASURED_PAGE_WIDTH, signal)));

    return {
        heightRatios: pages.map((page) => page.getViewport({ scale: 1 })).map(({ width, height }) => height / width),
        contentBounds: findContentBounds(canvases),
        renderPage: (pageNumber, pageWidth, pageSignal) => renderPage(pages[pageNumber - 1], pageWidth, pageSignal),
    };
}
