// The progress of an import or of its undo.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface IBatchProgressProps {
    title: string;
    processedCount: number;
    totalCount: number;
    children?: ReactNode;
}

export function BatchProgress({ title, processedCount, totalCount, children }: IBatchProgressProps): ReactNode {
    const { t } = useTranslation('transfer');
    return (
        <Card>
            <AppText variant="strong" role="status" aria-live="polite">
                {title}
            </AppText>
            <ProgressBar label={title} value={processedCount} max={totalCount} size="lg" />
            <AppText variant="small" tone="muted">
                {t('result.progress', { processedCount, totalCount })}
            </AppText>
            {children}
        </Card>
    );
}
