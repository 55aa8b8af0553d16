// The data that the charts draw.

import type { TTone } from '@/styles/tones';

export interface ITrendPoint {
    /** A calendar date or an ISO instant. */
    date: string;
    value: number;
}

export interface ITrendBand {
    from: number;
    /** Pass the next band's `from`, so that no gap is left between them. */
    to: number;
    label: string;
    tone: TTone;
}

export interface ITrendData {
    points: ITrendPoint[];
    min?: number;
    max?: number;
    bands?: ITrendBand[];
    target?: { value: number; label: string };
}

export interface IBarGroup {
    label: string;
    values: [number, number];
}

export interface IPairedBarData {
    groups: IBarGroup[];
    max: number;
}

export interface IPlotProps {
    width: number;
    formatValue: (value: number) => string;
}
