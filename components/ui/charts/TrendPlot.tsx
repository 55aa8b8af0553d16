// Draws a `TrendChart`. gifted-charts draws the line. It has no time axis or value bands, so those are drawn around it.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { ChartLabel, getChartLabelScale } from '@/components/ui/charts/ChartLabel';
import type { IPlotProps, ITrendData } from '@/components/ui/charts/charts.types';
import { clampToRange } from '@/domain/numbers';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { createValueScale, getTimeFractions } from '@/services/formatting/chartScale';

const PLOT_HEIGHT = 180;
/** gifted-charts leaves this much room above its highest value. */
const PLOT_TOP = 10;
const CANVAS_HEIGHT = PLOT_HEIGHT + 2 * PLOT_TOP;
const LINE_INSET = 14;
const LABEL_HALF_HEIGHT = 8;
const LABEL_CHARACTER_WIDTH = 8;
const BAND_LABEL_WIDTH = 104;

export function TrendPlot({
    width,
    points,
    min,
    max,
    bands = [],
    target,
    formatValue,
}: ITrendData & IPlotProps): ReactNode {
    const colors = useThemeColors();
    const { formatDate } = useFormatters();
    const scale = createValueScale(
        [...points, ...(target ? [target] : [])].map(({ value }) => value),
        min,
        max,
    );
    const visibleBands = bands.filter((band) => band.to > scale.min && band.from < scale.max);
    const labelScale = getChartLabelScale();
    const maxTickLength = Math.max(...scale.ticks.map((tick) => formatValue(tick).length));
    const axisWidth = LABEL_CHARACTER_WIDTH * labelScale * (1 + maxTickLength);
    const plotWidth = width - axisWidth - (visibleBands.length > 0 ? BAND_LABEL_WIDTH * labelScale : 0);
    const xPositions = getTimeFractions(points.map((point) => point.date)).map(
        (fraction) => LINE_INSET + fraction * (plotWidth - 2 * LINE_INSET),
    );
    const dateLabels = [...new Set([points[0], points[points.length - 1]].map((point) => formatDate(point.date)))];
    const lineData = points.map((point, index) => ({
        value: point.value - scale.min,
        spacing: (xPositions[index + 1] ?? plotWidth) - xPositions[index],
    }));

    function getY(value: number): number {
        const fraction = (value - scale.min) / (scale.max - scale.min);
        return PLOT_TOP + PLOT_HEIGHT * (1 - clampToRange(fraction, 0, 1));
    }

    return (
        <View className="flex-row">
            <View style={{ width: axisWidth }}>
                {scale.ticks.map((tick) => (
                    <ChartLabel
                        key={tick}
                        numberOfLines={1}
                        className="absolute right-[6px]"
                        style={{ top: getY(tick) - LABEL_HALF_HEIGHT * labelScale }}
                    >
                        {formatValue(tick)}
                    </ChartLabel>
                ))}
            </View>
            <View style={{ width: plotWidth }}>
                <Svg width={plotWidth} height={CANVAS_HEIGHT}>
                    {visibleBands.map(({ from, to, tone }) => (
                        <Rect
                            key={from}
                            y={getY(to)}
                            width={plotWidth}
                            height={getY(from) - getY(to)}
                            fill={colors[tone === 'neutral' ? 'surface-secondary' : (`${tone}-soft` as const)]}
                        />
                    ))}
                    {scale.ticks.map((tick) => (
                        <Line
                            key={tick}
                            x2={plotWidth}
                            y1={getY(tick)}
                            y2={getY(tick)}
                            stroke={colors.muted}
                            strokeOpacity={0.2}
                        />
                    ))}
                    {target && (
                        <Line
                            x2={plotWidth}
                            y1={getY(target.value)}
                            y2={getY(target.value)}
                            stroke={colors['chart-secondary']}
                            strokeWidth={2}
                            strokeDasharray="6 4"
                        />
                    )}
                    {points.map((point, index) => (
                        <Circle
                            key={index}
                            cx={xPositions[index]}
                            cy={getY(point.value)}
                            r={4.5}
                            fill={colors.accent}
                        />
                    ))}
                </Svg>
                <View className="absolute inset-0 overflow-hidden">
                    <LineChart
                        data={lineData}
                        width={plotWidth}
                        height={PLOT_HEIGHT}
                        maxValue={scale.max - scale.min}
                        initialSpacing={xPositions[0]}
                        endSpacing={0}
                        color={colors.accent}
                        thickness={2.5}
                        yAxisLabelWidth={0}
                        yAxisThickness={0}
                        xAxisThickness={0}
                        yAxisExtraHeight={PLOT_TOP}
                        hideAxesAndRules
                        hideDataPoints
                        disableScroll
                    />
                </View>
                <View
                    className={`flex-row flex-wrap gap-x-2 ${dateLabels.length > 1 ? 'justify-between' : 'justify-center'}`}
                >
                    {dateLabels.map((dateLabel) => (
                        <ChartLabel key={dateLabel}>{dateLabel}</ChartLabel>
                    ))}
                </View>
            </View>
            <View className="flex-1">
                {visibleBands.map(({ from, to, label }) => (
                    <View
                        key={from}
                        className="absolute right-0 left-[6px] justify-center"
                        style={{ top: getY(to), height: getY(from) - getY(to) }}
                    >
                        <ChartLabel numberOfLines={2}>{label}</ChartLabel>
                    </View>
                ))}
            </View>
        </View>
    );
}
