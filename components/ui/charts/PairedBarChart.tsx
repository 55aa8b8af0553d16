// Two values side by side for each of several groups, such as a first and a best score.

import isEqual from 'fast-deep-equal';
import { lazy, memo, type ReactNode } from 'react';

import { ChartFrame } from '@/components/ui/charts/ChartFrame';
import type { IBarGroup, IPairedBarData } from '@/components/ui/charts/charts.types';
import { useFormatters } from '@/hooks/ui/useFormatters';

const PairedBarPlot = lazy(async () => ({ default: (await import('@/components/ui/charts/plots')).PairedBarPlot }));

interface IPairedBarChartProps extends IPairedBarData {
    label: string;
    seriesLabels: [string, string];
    formatValue?: (value: number) => string;
}

export const PairedBarChart = memo(function PairedBarChart({
    label,
    seriesLabels,
    groups,
    max,
    formatValue: formatCustomValue,
}: IPairedBarChartProps): ReactNode {
    const { formatNumber } = useFormatters();
    if (groups.length === 0) {
        return null;
    }
    const formatValue = formatCustomValue ?? formatNumber;

    function describeGroup(group: IBarGroup): string {
        const values = group.values.map((value, index) => `${seriesLabels[index]} ${formatValue(value)}`);
        return `${group.label}: ${values.join(', ')}`;
    }

    return (
        <ChartFrame
            descriptionParts={[label, ...groups.map(describeGroup)]}
            legend={[
                { label: seriesLabels[0], swatchClassName: 'size-3 rounded-sm bg-chart-secondary' },
                { label: seriesLabels[1], swatchClassName: 'size-3 rounded-sm bg-accent' },
            ]}
            renderPlot={(width) => <PairedBarPlot width={width} groups={groups} max={max} formatValue={formatValue} />}
        />
    );
}, isEqual);
