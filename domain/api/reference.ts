// The responses of the reference endpoints.

import type { TLanguage } from '@/domain/languages';

/** The language of every title and summary. */
export const REFERENCE_LANGUAGE: TLanguage = 'en';

export interface IReferenceCode {
    code: string;
    title: string;
}

export interface IReferenceInfo extends IReferenceCode {
    summary: string;
}

export interface ICodeSuggestionsResponse {
    suggestions: IReferenceCode[];
}
