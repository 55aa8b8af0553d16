// The built-in questionnaires.

import gad7 from '@/domain/instruments/data/gad-7.json';
import phq9 from '@/domain/instruments/data/phq-9.json';

const INSTRUMENTS = [phq9, gad7];

export type TInstrument = (typeof INSTRUMENTS)[number];

export function findInstrument(instrumentId: string): TInstrument | undefined {
    return INSTRUMENTS.find(({ id }) => id === instrumentId);
}

export function listInstruments(): readonly TInstrument[] {
    return INSTRUMENTS;
}
