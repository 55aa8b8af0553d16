/* Adjustments to HeroUI's component classes, and the browser's focus ring. */

/* A minimum height in place of a fixed one lets a label wrap at large text sizes. */
.button__root--size-sm {
    height: auto;
    min-height: 44px;
    padding-inline: 12px;
    border-radius: 12px;
}

.button__root--size-md {
    height: auto;
    min-height: 48px;
    border-radius: 12px;
}

.button__root--size-lg {
    height: auto;
    min-height: 60px;
    border-radius: 16px;
}

.button__root--variant-secondary {
    background-color: var(--color-accent-soft);
}

.button__root--variant-outline {
    border-color: var(--color-field-border);
}

@layer components {
    :focus-visible {
        outline: 2px solid var(--color-accent);
        outline-offset: 2px;
    }

    input:focus-visible,
    textarea:focus-visible {
        outline-offset: -1px;
    }
}
