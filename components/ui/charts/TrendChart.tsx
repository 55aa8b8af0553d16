// Values over real time, with optional bands and a target line.

import dayjs from 'dayjs';
import { lazy, type ReactNode } from 'react';

import { ChartFrame } from '@/components/ui/charts/ChartFrame';
import type { ITrendData } from '@/components/ui/charts/charts.types';
import { useFormatters } from '@/hooks/ui/useFormatters';

const TrendPlot = lazy(async () => ({ default: (await import('@/components/ui/charts/plots')).TrendPlot }));

interface ITrendChartProps extends ITrendData {
    label: string;
    formatValue?: (value: number) => string;
}

export function TrendChart({ label, points, formatValue: formatCustomValue, ...data }: ITrendChartProps): ReactNode {
    const { formatDate, formatNumber } = useFormatters();
    if (points.length === 0) {
        return null;
    }
    const formatValue = formatCustomValue ?? formatNumber;
    const sortedPoints = [...points].sort((a, b) => dayjs(a.date).diff(b.date));
    const legend = data.target ? [{ label: data.target.label, swatchClassName: 'h-0.5 w-5 bg-chart-secondary' }] : [];
    return (
        <ChartFrame
            descriptionParts={[
                label,
                ...sortedPoints.map((point) => `${formatDate(point.date)}: ${formatValue(point.value)}`),
                ...legend.map((entry) => entry.label),
            ]}
            legend={legend}
            renderPlot={(width) => (
                <TrendPlot width={width} points={sortedPoints} formatValue={formatValue} {...data} />
            )}
        />
    );
}
