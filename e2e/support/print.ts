// Reads what the app sends to the browser's print dialog, which a headless browser does not show.

import type { Page } from '@playwright/test';

/** Runs `startPrinting`, and returns the HTML of the frame on which the app then calls `print()`. */
export async function capturePrintedHtml(page: Page, startPrinting: () => Promise<void>): Promise<string> {
    const capture = await page.evaluateHandle(() => ({
        html: new Promise<string>((resolve) => {
            document.addEventListener(
                'load',
                ({ target }) => {
                    if (target instanceof HTMLIFrameElement) {
                        target.contentWindow!.print = () => resolve(target.srcdoc);
                    }
                },
                { capture: true },
            );
        }),
    }));
    await startPrinting();
    return capture.evaluate(({ html }) => html);
}
