// Finds visible content that is outside the viewport's width, and text that is cut off.

import type { Page } from '@playwright/test';

/** Returns one line for each fault. Content of a horizontal scroll view is exempt, since scrolling reaches it. */
export function listLayoutFaults(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        const TOLERANCE_PX = 2;
        const faults: string[] = [];

        for (const element of document.querySelectorAll('#root *:not(svg *, textarea)')) {
            const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
            const isControl = element.matches('button, input, [role=radio], [role=checkbox], [role=tab]');
            const isVisible = element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');
            if (!isVisible || !(hasText || isControl)) {
                continue;
            }

            const ancestors: Element[] = [];
            for (let parent = element.parentElement; parent; parent = parent.parentElement) {
                ancestors.push(parent);
            }
            if (ancestors.some((ancestor) => getComputedStyle(ancestor).overflowX === 'auto')) {
                continue;
            }

            const name = element.ariaLabel ?? element.textContent;
            const bounds = element.getBoundingClientRect();
            if (bounds.left < -TOLERANCE_PX || bounds.right > window.innerWidth + TOLERANCE_PX) {
                faults.push(`Outside the viewport: ${name}`);
            }

            const isTooWide = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
            const isTooTall = element.scrollHeight > element.clientHeight + TOLERANCE_PX;
            const isTruncated = isTooWide || (isTooTall && getComputedStyle(element).overflowY !== 'visible');
            const clippingAncestor = ancestors.find((ancestor) => getComputedStyle(ancestor).overflowX !== 'visible')!;
            const clipBounds = clippingAncestor.getBoundingClientRect();
            const canScroll = getComputedStyle(clippingAncestor).overflowY === 'auto';
            const isClipped =
                bounds.right > clipBounds.right + TOLERANCE_PX ||
                (!canScroll && bounds.bottom > clipBounds.bottom + TOLERANCE_PX);
            if (hasText && (isTruncated || isClipped)) {
                faults.push(`Clipped text: ${name}`);
            }
        }
        return faults;
    });
}
