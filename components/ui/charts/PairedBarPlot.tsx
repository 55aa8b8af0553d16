// Draws a `PairedBarChart`. Groups that do not fit the width continue in further rows.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { ChartLabel } from '@/components/ui/charts/ChartLabel';
import type { IPairedBarData, IPlotProps } from '@/components/ui/charts/charts.types';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const PLOT_HEIGHT = 140;
const VALUE_LABEL_HEIGHT = 22;
const MIN_GROUP_WIDTH = 96;
const BAR_WIDTH = 42;
const BAR_GAP = 4;

function BarRow({ width, groups, max, formatValue }: IPairedBarData & IPlotProps): ReactNode {
    const colors = useThemeColors();
    const groupGap = width / groups.length - 2 * BAR_WIDTH - BAR_GAP;
    const bars = groups.flatMap((group) =>
        group.values.map((value, index) => ({
            value,
            frontColor: index === 0 ? colors['chart-secondary'] : colors.accent,
            spacing: index === 0 ? BAR_GAP : groupGap,
            topLabelComponent: (): ReactNode => <ChartLabel tone="default">{formatValue(value)}</ChartLabel>,
        })),
    );
    return (
        <View className="gap-1.5">
            <View
                className="overflow-hidden border-b border-field-border"
                style={{ height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT, paddingLeft: groupGap / 2 }}
            >
                <BarChart
                    data={bars}
                    width={width}
                    height={PLOT_HEIGHT}
                    maxValue={max}
                    barWidth={BAR_WIDTH}
                    barBorderTopLeftRadius={10}
                    barBorderTopRightRadius={3}
                    initialSpacing={0}
                    endSpacing={0}
                    yAxisLabelWidth={0}
                    yAxisThickness={0}
                    xAxisThickness={0}
                    yAxisExtraHeight={VALUE_LABEL_HEIGHT}
                    hideAxesAndRules
                    disablePress
                    disableScroll
                />
            </View>
            <View className="flex-row">
                {groups.map((group, index) => (
                    <ChartLabel key={index} numberOfLines={3} className="flex-1 px-1 text-center">
                        {group.label}
                    </ChartLabel>
                ))}
            </View>
        </View>
    );
}

export function PairedBarPlot({ groups, ...plotProps }: IPairedBarData & IPlotProps): ReactNode {
    const rowCount = Math.ceil(groups.length / Math.max(1, Math.floor(plotProps.width / MIN_GROUP_WIDTH)));
    const groupsPerRow = Math.ceil(groups.length / rowCount);
    return (
        <View className="gap-3">
            {Array.from({ length: rowCount }, (_row, rowIndex) => (
                <BarRow
                    key={rowIndex}
                    groups={groups.slice(rowIndex * groupsPerRow, (rowIndex + 1) * groupsPerRow)}
                    {...plotProps}
                />
            ))}
        </View>
    );
}
