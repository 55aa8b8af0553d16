// What an assessment's score is measured on: an instrument, one of the clinician's measures, or only its title.

import { listInstruments, type IInstrument } from '@/domain/instruments/instruments';
import { getMaxScore } from '@/domain/instruments/scoring';
import type { IRecordReader } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import type { TFields, TRecord } from '@/domain/tables';
import type { IFieldIssue } from '@/domain/validation/issues';

export interface IScale {
    /** Equal for the assessments that belong on one chart. */
    key: string;
    name: string;
    unit: string;
    range?: { min: number; max: number };
    instrument?: IInstrument;
    measure?: TRecord<'measures'>;
}

type TScaleReference = Pick<TFields<'assessments'>, 'title'> &
    Partial<Pick<TFields<'assessments'>, 'instrumentId' | 'measureId'>>;

/** "PHQ-9", "phq 9" and "phq9" have the same key. */
export function toTitleKey(title: string): string {
    return normalizeSearchText(title).replaceAll(' ', '');
}

export function getInstrumentScale(instrument: IInstrument): IScale {
    const range = { min: 0, max: getMaxScore(instrument) };
    return { key: instrument.id, name: instrument.shortName, unit: '', range, instrument };
}

/** A typed title that names an instrument or a measure joins that one's chart. */
export function findScale({ title, instrumentId, measureId }: TScaleReference, records: IRecordReader): IScale {
    const titleKey = toTitleKey(title);
    const instrument = listInstruments().find(({ id, shortName }) =>
        instrumentId ? id === instrumentId : toTitleKey(shortName) === titleKey,
    );
    if (instrument) {
        return getInstrumentScale(instrument);
    }
    const measure = measureId
        ? records.getRecord('measures', measureId)
        : records.listRecords('measures').find(({ name }) => toTitleKey(name) === titleKey);
    if (measure) {
        const range = { min: measure.minValue, max: measure.maxValue };
        // Two devices can each define the same measure offline, so the name and unit identify it, not the id.
        return {
            key: `${toTitleKey(measure.name)} ${toTitleKey(measure.unit)}`,
            name: measure.name,
            unit: measure.unit,
            range,
            measure,
        };
    }
    return { key: titleKey, name: title, unit: '' };
}

/** An edited assessment keeps its scale for as long as it keeps its title, even if its measure has been renamed. */
export function findEditedScale(title: string, original: TScaleReference | undefined, records: IRecordReader): IScale {
    return findScale(original?.title === title ? original : { title }, records);
}

export function findScoreIssue(score: number | null, { range, instrument }: IScale): IFieldIssue | null {
    if (score === null || !range) {
        return null;
    }
    if (instrument && !Number.isInteger(score)) {
        return { field: 'score', reason: 'not_integer' };
    }
    if (score < range.min) {
        return { field: 'score', reason: 'too_small', limit: range.min };
    }
    return score > range.max ? { field: 'score', reason: 'too_large', limit: range.max } : null;
}

export function findAssessmentDateIssue(date: string, today: string): IFieldIssue | null {
    return date > today ? { field: 'date', reason: 'date_in_future' } : null;
}
