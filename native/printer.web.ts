// Opens the browser's print dialog for the given HTML. On the web, expo-print can print only the current page.

export function printHtml(html: string): Promise<void> {
    const frame = document.createElement('iframe');
    // Some browsers print a blank page for a frame with `display: none`.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.tabIndex = -1;
    frame.setAttribute('aria-hidden', 'true');
    frame.srcdoc = html;

    const frameLoaded = new Promise((resolve) => frame.addEventListener('load', resolve, { once: true }));
    document.body.append(frame);

    return frameLoaded.then(() => {
        const frameWindow = frame.contentWindow!;
        // `afterprint` can fire inside `print()`, so the removal waits for that call to return.
        frameWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
        frameWindow.print();
    });
}
