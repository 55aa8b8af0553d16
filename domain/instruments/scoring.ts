// Scores a questionnaire, and interprets a score and a change between two scores.

import type { IInstrument, IScoreBand } from '@/domain/instruments/instruments';
import { sumNumbers } from '@/domain/numbers';

/** The chosen option's index for each item so far. Null is a skipped item. */
export type TItemAnswers = (number | null)[];

export type TScoreChange = 'improved' | 'worse' | 'unchanged';

export function getMaxScore({ itemCount, optionScores }: IInstrument): number {
    return itemCount * Math.max(...optionScores);
}

export function countSkippedItems(answers: TItemAnswers): number {
    return answers.filter((answer) => answer === null).length;
}

/** Prorates from the answered items and rounds. Returns null when too many items were skipped. */
export function scoreAnswers(instrument: IInstrument, answers: TItemAnswers): number | null {
    const itemScores = answers.filter((answer) => answer !== null).map((answer) => instrument.optionScores[answer]);
    if (instrument.itemCount - itemScores.length > instrument.maxSkippedItemCount) {
        return null;
    }
    return Math.round((sumNumbers(itemScores) * instrument.itemCount) / itemScores.length);
}

export function getScoreBand({ bands }: IInstrument, score: number): IScoreBand {
    return bands.findLast(({ minScore }) => minScore <= score) ?? bands[0];
}

/** A difference smaller than the instrument's `reliableChange` is 'unchanged'. */
export function classifyReliableChange(
    instrument: IInstrument,
    earlierScore: number,
    laterScore: number,
): TScoreChange {
    if (Math.abs(laterScore - earlierScore) < instrument.reliableChange) {
        return 'unchanged';
    }
    return laterScore < earlierScore ? 'improved' : 'worse';
}
