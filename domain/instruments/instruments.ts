// The built-in questionnaires.

import gad7 from '@/domain/instruments/data/gad-7.json';
import phq9 from '@/domain/instruments/data/phq-9.json';
import type { TLanguage } from '@/domain/languages';

export interface IInstrumentText {
    title: string;
    instructions: string;
    options: string[];
    items: string[];
    /** The closing question, which is not scored. */
    difficulty: { prompt: string; options: string[] } | null;
    credit: string;
}

export interface IScoreBand {
    minScore: number;
    label: Record<TLanguage, string>;
}

export interface IInstrument {
    id: string;
    shortName: string;
    loinc: { panelCode: string; totalCode: string; itemCodes: string[] };
    optionScores: number[];
    itemCount: number;
    /** In ascending order, from a `minScore` of 0. A higher score is worse. */
    bands: IScoreBand[];
    reliableChange: number;
    maxSkippedItemCount: number;
    /** Items that raise a risk flag when they score above 0 or are skipped. */
    flagItemIndexes: number[];
    /** Only languages that have an official text. */
    text: { en: IInstrumentText } & Partial<Record<TLanguage, IInstrumentText>>;
}

const INSTRUMENTS: IInstrument[] = [phq9, gad7];

export function getInstrumentText(instrument: IInstrument, language: TLanguage): IInstrumentText {
    return instrument.text[language] ?? instrument.text.en;
}

export function findInstrument(instrumentId: string): IInstrument | undefined {
    return INSTRUMENTS.find(({ id }) => id === instrumentId);
}

export function listInstruments(): readonly IInstrument[] {
    return INSTRUMENTS;
}
