// The colours of each status tone, shared by badges, icon tiles, notices and progress bars.

export const TONE_STYLES = {
    neutral: { softFill: 'bg-default', solidFill: 'bg-muted', text: 'text-foreground', iconColor: 'muted' },
    accent: {
        softFill: 'bg-accent-soft',
        solidFill: 'bg-accent',
        text: 'text-accent-soft-foreground',
        iconColor: 'accent',
    },
    success: {
        softFill: 'bg-success-soft',
        solidFill: 'bg-success',
        text: 'text-success-soft-foreground',
        iconColor: 'success',
    },
    warning: {
        softFill: 'bg-warning-soft',
        solidFill: 'bg-warning',
        text: 'text-warning-soft-foreground',
        iconColor: 'warning',
    },
    danger: {
        softFill: 'bg-danger-soft',
        solidFill: 'bg-danger',
        text: 'text-danger-soft-foreground',
        iconColor: 'danger',
    },
} as const;

export type TTone = keyof typeof TONE_STYLES;
