/* Every colour, radius and typeface of the app. The names extend HeroUI's, so that its components follow them. */

@layer theme {
    :root {
        @variant light {
            --background: #f7f3ec;
            --foreground: #1b2a2a;
            --muted: #53615f;
            --surface: #fffdf9;
            --surface-secondary: #f1ece2;
            --surface-tertiary: #e7e0d3;
            --overlay: #fffdf9;
            --backdrop: #0e1f1e80;
            --default: #eee8dc;
            --default-hover: #e6dfd1;
            --default-foreground: #1b2a2a;
            --border: #e3dccf;
            --separator: #ebe5d9;
            --field-background: #ffffff;
            --field-foreground: #1b2a2a;
            --field-placeholder: #66726f;
            --field-border: #7f8b88;
            --accent: #0b615d;
            --accent-foreground: #ffffff;
            --accent-soft: #dcece6;
            --accent-soft-foreground: #0a524f;
            --success: #2a6b36;
            --success-foreground: #ffffff;
            --success-soft: #e1efdb;
            --success-soft-foreground: #235b2e;
            --warning: #8a5200;
            --warning-foreground: #ffffff;
            --warning-soft: #fbeac6;
            --warning-soft-foreground: #704200;
            --danger: #b3261e;
            --danger-foreground: #ffffff;
            --danger-soft: #fbe3df;
            --danger-soft-foreground: #941f18;
            --brand: #0b4a48;
            --brand-raised: #19605c;
            --brand-foreground: #fbf6ea;
            --brand-muted: #c0dad4;
            --gold: #f0b74e;
            --silver: #c3cccb;
            --medal-foreground: #1b2a2a;
            --chart-secondary: #a08558;
        }

        @variant dark {
            --background: #0e1413;
            --foreground: #edeae2;
            --muted: #a3b0ac;
            --surface: #171f1e;
            --surface-secondary: #1f2928;
            --surface-tertiary: #2a3534;
            --overlay: #1a2322;
            --backdrop: #000000a6;
            --default: #263130;
            --default-hover: #2e3a39;
            --default-foreground: #edeae2;
            --border: #2b3635;
            --separator: #242e2d;
            --field-background: #111817;
            --field-foreground: #edeae2;
            --field-placeholder: #8d9a96;
            --field-border: #6c7a77;
            --accent: #66cdbf;
            --accent-foreground: #05211f;
            --accent-soft: #163633;
            --accent-soft-foreground: #8fe0d4;
            --success: #86cf8f;
            --success-foreground: #0b2410;
            --success-soft: #1b3320;
            --success-soft-foreground: #a3dfaa;
            --warning: #f0b85a;
            --warning-foreground: #2b1b00;
            --warning-soft: #3a2c12;
            --warning-soft-foreground: #f6cf8a;
            --danger: #ff968b;
            --danger-foreground: #340805;
            --danger-soft: #41201d;
            --danger-soft-foreground: #ffb7af;
            --brand: #102b2a;
            --brand-raised: #1b4240;
            --brand-foreground: #f3efe5;
            --brand-muted: #a9c6c0;
            --gold: #f0b74e;
            --silver: #c3cccb;
            --medal-foreground: #1b2a2a;
            --chart-secondary: #a8977a;
        }
    }
}

@theme inline static {
    /* HeroUI's button parses this colour in JavaScript, and cannot read the default color-mix() in a browser. */
    --color-default-hover: var(--default-hover);
    --color-accent-soft: var(--accent-soft);
    --color-accent-soft-foreground: var(--accent-soft-foreground);
    --color-success-soft: var(--success-soft);
    --color-success-soft-foreground: var(--success-soft-foreground);
    --color-warning-soft: var(--warning-soft);
    --color-warning-soft-foreground: var(--warning-soft-foreground);
    --color-danger-soft: var(--danger-soft);
    --color-danger-soft-foreground: var(--danger-soft-foreground);
    --color-brand: var(--brand);
    --color-brand-raised: var(--brand-raised);
    --color-brand-foreground: var(--brand-foreground);
    --color-brand-muted: var(--brand-muted);
    --color-gold: var(--gold);
    --color-silver: var(--silver);
    --color-medal-foreground: var(--medal-foreground);
    --color-chart-secondary: var(--chart-secondary);
}

@theme {
    /* In px, not rem: a browser's text size setting then scales only text, as a phone's does, and not the margins. */
    --spacing: 4px;
    --radius: 8px;
    --font-heading: 'AleoBold';
    --field-border-width: 1px;
    --field-radius: 12px;
}

/* The leaf of the Kenwell mark, used for avatars and icon tiles. */
@utility shape-leaf {
    border-top-left-radius: 18px;
    border-top-right-radius: 6px;
    border-bottom-right-radius: 18px;
    border-bottom-left-radius: 6px;
}
