// A result's score and whether it passed, as one badge.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TResult } from '@/domain/activities/results';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function ScoreBadge({ result }: { result: Pick<TResult, 'scorePct' | 'passed'> }): ReactNode {
    const { t } = useTranslation('activities');
    const score = useFormatters().formatPercent(result.scorePct);
    if (result.passed) {
        return <Badge tone="success" icon={CircleCheck} label={t('result.scorePassed', { score })} />;
    }
    return <Badge tone="warning" icon={RotateCcw} label={t('result.scoreNotPassed', { score })} />;
}
