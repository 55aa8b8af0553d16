// Builds the FHIR data types that several resources share. FHIR allows no empty string and no empty array.

import type { Annotation, CodeableConcept } from '@medplum/fhirtypes';

export const LOINC_SYSTEM = 'http://loinc.org';

/** A FHIR string may not contain control characters other than tab, line feed and carriage return. */
const CONTROL_CHARACTERS_PATTERN = /[^\t\n\r\u0020-\uffff]/g;

export function toFullUrl(id: string): string {
    return `urn:uuid:${id}`;
}

export function toReference(id: string): { reference: string } {
    return { reference: toFullUrl(id) };
}

export function toText(text: string | null | undefined): string | undefined {
    return text?.replace(CONTROL_CHARACTERS_PATTERN, ' ').trim() || undefined;
}

export function toList<TItem>(items: TItem[]): TItem[] | undefined {
    return items.length > 0 ? items : undefined;
}

export function toNotes(texts: string[]): Annotation[] | undefined {
    return toList(texts.flatMap((text) => toText(text) ?? []).map((text) => ({ text })));
}

/** Builds a concept from one of HL7's own code systems, such as `condition-clinical`. */
export function toHl7Concept(codeSystemName: string, code: string): CodeableConcept {
    return { coding: [{ system: `http://terminology.hl7.org/CodeSystem/${codeSystemName}`, code }] };
}

/** Returns the distinct non-empty lines of free text. */
export function listLines(text: string): string[] {
    return [...new Set(text.split(/[\r\n]+/).flatMap((line) => toText(line) ?? []))];
}
