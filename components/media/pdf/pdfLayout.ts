// Where a PDF's pages lie in the browser's scrolling column, and the zoom at which it opens. Lengths are CSS pixels.

import { clampToRange } from '@/domain/numbers';

export const PAGE_GAP = 12;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

/** At this width the body text of an A4 or Letter page is about 16 pixels high. */
const MAX_UNZOOMED_PAGE_WIDTH = 880;
const MAX_INITIAL_ZOOM = 1.6;

/** The part of a page that is not blank margin, in fractions of the page's width and height. */
export interface IContentBounds {
    left: number;
    right: number;
    top: number;
    bottom: number;
}

export interface IPdfGeometry {
    /** Each page's height divided by its width. */
    heightRatios: number[];
    /** Encloses the content of the pages that were measured, which include the first and the last. */
    contentBounds: IContentBounds;
}

interface IViewportSize {
    width: number;
    height: number;
}

interface IPageBox {
    top: number;
    height: number;
}

interface IPdfLayout {
    pageWidth: number;
    pages: IPageBox[];
    /** The offset that is just below the last page's content. */
    contentEnd: number;
    /** The horizontal offset that centres the content, or shows its left edge when it is wider than the viewport. */
    contentScrollLeft: number;
    /** The vertical offset at which the first page opens. */
    firstPageOffset: number;
}

function getUnzoomedPageWidth(viewport: IViewportSize): number {
    return clampToRange(viewport.width - 2 * PAGE_GAP, 0, MAX_UNZOOMED_PAGE_WIDTH);
}

export function layOutPages(geometry: IPdfGeometry, viewport: IViewportSize, zoom: number): IPdfLayout {
    const pageWidth = Math.floor(getUnzoomedPageWidth(viewport) * zoom);
    let nextTop = PAGE_GAP;
    const pages = geometry.heightRatios.map((heightRatio) => {
        const page = { top: nextTop, height: Math.round(pageWidth * heightRatio) };
        nextTop += page.height + PAGE_GAP;
        return page;
    });
    const lastPage = pages[pages.length - 1];
    const { left, right, top, bottom } = geometry.contentBounds;
    const contentEnd = lastPage.top + lastPage.height * bottom + PAGE_GAP;
    const sideMargin = Math.max((viewport.width - pageWidth * (right - left)) / 2, PAGE_GAP);
    // A single page that fits the screen without its top margin opens scrolled past as much of that as it must.
    const overflow = Math.max(contentEnd - viewport.height, 0);
    const firstPageOffset = pages.length === 1 && overflow <= Math.ceil(lastPage.height * top) ? overflow : 0;
    return {
        pageWidth,
        pages,
        contentEnd,
        contentScrollLeft: PAGE_GAP + pageWidth * left - sideMargin,
        firstPageOffset,
    };
}

/** On a narrow screen, zooms the blank side margins out of view. A single page that fits the screen keeps fitting. */
export function getInitialZoom({ heightRatios, contentBounds }: IPdfGeometry, viewport: IViewportSize): number {
    const pageWidth = getUnzoomedPageWidth(viewport);
    const contentWidth = pageWidth * (contentBounds.right - contentBounds.left);
    const contentHeight = pageWidth * heightRatios[0] * (contentBounds.bottom - contentBounds.top);
    const zoomToFitHeight = (viewport.height - 2 * PAGE_GAP) / contentHeight;
    return Math.min(
        MAX_INITIAL_ZOOM,
        MAX_UNZOOMED_PAGE_WIDTH / pageWidth,
        (viewport.width - 2 * PAGE_GAP) / contentWidth,
        heightRatios.length === 1 && zoomToFitHeight >= MIN_ZOOM ? zoomToFitHeight : Infinity,
    );
}

/** Page numbers start at 1. The gap above a page belongs to that page. */
export function getPageNumberAt({ pages }: IPdfLayout, offset: number): number {
    return Math.max(pages.findLastIndex(({ top }) => top - PAGE_GAP <= offset) + 1, 1);
}

/** Returns the page at the middle of the viewport, or the top one when pages are shorter than the viewport. */
export function getCurrentPageNumber(layout: IPdfLayout, offset: number, viewportHeight: number): number {
    const topPage = layout.pages[getPageNumberAt(layout, offset) - 1];
    return getPageNumberAt(layout, offset + Math.min(viewportHeight, topPage.height) / 2);
}

/** Returns the vertical offset that brings a page to the top of the viewport. */
export function getPageOffset({ pages, firstPageOffset }: IPdfLayout, pageNumber: number): number {
    return pageNumber <= 1 ? firstPageOffset : pages[Math.min(pageNumber, pages.length) - 1].top - PAGE_GAP;
}
