// An instrument's items and its closing question, as one list in the order of an attempt's answers.

import type { IInstrumentText } from '@/domain/instruments/instruments';

interface IQuestion {
    prompt: string;
    options: string[];
    isScored: boolean;
}

export function listQuestions({ items, options, difficulty }: IInstrumentText): IQuestion[] {
    const scoredQuestions = items.map((prompt) => ({ prompt, options, isScored: true }));
    return difficulty ? [...scoredQuestions, { ...difficulty, isScored: false }] : scoredQuestions;
}
