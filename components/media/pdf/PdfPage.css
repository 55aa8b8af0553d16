/* The pages of the browser's PDF viewer. pdf.js positions each run of text, and sets the custom properties read here. */

/* The gap and padding equal PAGE_GAP in pdfLayout.ts. */
.pdf-column {
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: fit-content;
    margin: 0 auto;
    padding: 12px;
}

.pdf-page {
    position: relative;
    flex: none;
    overflow: clip;
    background: white;
    outline: 1px solid var(--border);
}

.pdf-page canvas {
    width: 100%;
    height: 100%;
}

/* Invisible, but read by screen readers and by the browser's Find. */
.pdf-text-layer {
    --scale-round-x: 1px;
    --scale-round-y: 1px;

    position: absolute;
    inset: 0;
    line-height: 1;
    text-size-adjust: none;
    forced-color-adjust: none;
}

.pdf-text-layer > * {
    position: absolute;
    color: transparent;
    font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
    white-space: pre;
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
    transform-origin: 0 0;
}
