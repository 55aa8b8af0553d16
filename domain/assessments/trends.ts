// Groups a patient's assessments into trends, and computes how each has changed.

import { findScale, toTitleKey, type IScale } from '@/domain/assessments/scale';
import { classifyReliableChange, type TScoreChange } from '@/domain/instruments/scoring';
import type { IRecordReader } from '@/domain/records';
import { compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

type TAssessment = TRecord<'assessments'>;

export type TScoredAssessment = TAssessment & { score: number };

export interface ITrendComparison {
    since: 'first' | 'previous';
    change: TScoreChange;
    earlierScore: number;
}

export interface ITrend {
    scale: IScale;
    /** From the latest, including those without a score and those entered in error. */
    assessments: TAssessment[];
    /** The valid scores, from the earliest. */
    scores: TScoredAssessment[];
}

function hasValidScore(assessment: TAssessment): assessment is TScoredAssessment {
    return assessment.score !== null && !assessment.enteredInError;
}

/** Returns null for a scale that does not say which direction is better. */
function classifyChange(
    { instrument, measure }: IScale,
    earlierScore: number,
    laterScore: number,
): TScoreChange | null {
    if (instrument) {
        return classifyReliableChange(instrument, earlierScore, laterScore);
    }
    if (!measure) {
        return null;
    }
    if (laterScore === earlierScore) {
        return 'unchanged';
    }
    const direction = laterScore > earlierScore ? 'higher' : 'lower';
    return direction === measure.betterDirection ? 'improved' : 'worse';
}

/**
 * Returns the scale of each of `assessments`. A title that names no current measure takes the measure that another
 * of them has under that title, so that renaming or deleting a measure does not split a chart.
 */
function listScales(assessments: TAssessment[], records: IRecordReader): IScale[] {
    const scales = assessments.map((assessment) => findScale(assessment, records));
    const measureScalesByTitleKey = new Map<string, IScale>();
    scales.forEach((scale, index) => {
        if (scale.measure) {
            measureScalesByTitleKey.set(toTitleKey(assessments[index].title), scale);
            measureScalesByTitleKey.set(toTitleKey(scale.name), scale);
        }
    });
    return scales.map((scale) => measureScalesByTitleKey.get(scale.key) ?? scale);
}

/** Lists trends from the one assessed last. */
export function listTrends(patientId: string, records: IRecordReader): ITrend[] {
    const trendsByKey = new Map<string, ITrend>();
    const assessments = records
        .listByRoot('assessments', patientId)
        .sort(compareDescending(({ date, recordedAt, updatedAt }) => `${date} ${recordedAt ?? updatedAt}`));
    for (const [index, scale] of listScales(assessments, records).entries()) {
        const assessment = assessments[index];
        const trend = trendsByKey.get(scale.key) ?? { scale, assessments: [], scores: [] };
        trend.assessments.push(assessment);
        if (hasValidScore(assessment)) {
            trend.scores.unshift(assessment);
        }
        trendsByKey.set(scale.key, trend);
    }
    return [...trendsByKey.values()];
}

/** Compares the latest score with the first and, where that is another one, with the previous. */
export function listComparisons({ scale, scores }: ITrend): ITrendComparison[] {
    const latestIndex = scores.length - 1;
    const baselines = [
        { since: 'first' as const, index: 0 },
        { since: 'previous' as const, index: latestIndex - 1 },
    ].slice(0, Math.max(0, latestIndex));
    return baselines.flatMap(({ since, index }) => {
        const earlierScore = scores[index].score;
        const change = classifyChange(scale, earlierScore, scores[latestIndex].score);
        return change ? [{ since, change, earlierScore }] : [];
    });
}

/** Only an instrument has a threshold that distinguishes a real change from noise, so only instruments count. */
export function listWorsenedScaleNames(patientId: string, records: IRecordReader): string[] {
    return listTrends(patientId, records)
        .filter((trend) => trend.scale.instrument && listComparisons(trend).some(({ change }) => change === 'worse'))
        .map(({ scale }) => scale.name);
}
