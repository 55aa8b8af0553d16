// Locators that match a whole name or text.

import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
    return scope.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay in the page, hidden, so text is matched among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}
