// Matches a table's columns to patient fields by their headers.

import { lookUpEnglishHeader, lookUpSpanishHeader, type THeaderMeaning } from '@/domain/transfer/parsing/headerNames';
import { hasDeathTerm } from '@/domain/transfer/parsing/values';
import type { IImportTable, TColumnMapping, TImportField } from '@/domain/transfer/types';

const MAX_HEADER_LENGTH = 200;
/** A remark in brackets, or a date pattern such as "dd/mm/yyyy". */
const FORMAT_HINT_PATTERN = /\([^()]*\)|\[[^[\]]*\]|\b[dmya]{1,4}[/.-][dm]{1,3}[/.-][dmya]{1,4}\b/gi;
const PATIENT_QUALIFIER_PATTERN = /^\W*(?:patient|client|pt\b)(?:['’]s)?|(?:del?[ _])?(?:paciente|cliente)\W*$/gi;
const ORDINAL_SUFFIX_PATTERN = /\d\W*$/;

/** Several columns can feed these fields. For any other, the first matching column is used. */
const REPEATABLE_MEANINGS: THeaderMeaning[] = [
    'phone',
    'notes',
    'allergies',
    'conditions',
    'medications',
    'deceased',
    'status',
];

/** Returns `header` and ever shorter forms of it: "Patient phone 2 (home)" ends as "phone". */
function listHeaderForms(header: string): string[] {
    const withoutHint = header.slice(0, MAX_HEADER_LENGTH).replace(FORMAT_HINT_PATTERN, '');
    const withoutSubject = withoutHint.replace(PATIENT_QUALIFIER_PATTERN, '');
    return [...new Set([header, withoutHint, withoutSubject, withoutSubject.replace(ORDINAL_SUFFIX_PATTERN, '')])];
}

function getHeaderMeaning(header: string): THeaderMeaning | undefined {
    return listHeaderForms(header)
        .map((form) => lookUpEnglishHeader(form) ?? lookUpSpanishHeader(form))
        .find((meaning) => meaning !== undefined);
}

export function isSpanishHeader(header: string): boolean {
    return listHeaderForms(header).some((form) => lookUpSpanishHeader(form) !== undefined);
}

export function isBirthDateHeader(header: string): boolean {
    return getHeaderMeaning(header) === 'dob';
}

export function countKnownHeaders(cells: string[]): number {
    return new Set(cells.flatMap((cell) => getHeaderMeaning(cell) ?? [])).size;
}

/** "Name" is the first name beside a surname column, the last name beside a first name column, or else the whole name. */
function resolveNameColumn(meanings: (THeaderMeaning | undefined)[]): TImportField | null {
    const hasFirstName = meanings.includes('firstName');
    if (meanings.includes('lastName')) {
        return hasFirstName ? null : 'firstName';
    }
    return hasFirstName ? 'lastName' : 'fullName';
}

function listColumnCells(table: IImportTable, columnIndex: number): string[] {
    return table.rows.map((row) => row.cells[columnIndex] ?? '');
}

/** Keeps one full name column, and none beside both name columns. A "Patient" column may hold numbers, not names. */
function removeRedundantFullNames(mapping: TColumnMapping, table: IImportTable): TColumnMapping {
    const hasBothNames = mapping.includes('firstName') && mapping.includes('lastName');
    const indexWithNames = mapping.findIndex(
        (field, index) =>
            field === 'fullName' && listColumnCells(table, index).some((cell) => /[\s,]/.test(cell.trim())),
    );
    const keptIndex = indexWithNames === -1 ? mapping.indexOf('fullName') : indexWithNames;
    return mapping.map((field, index) =>
        field === 'fullName' && (hasBothNames || index !== keptIndex) ? null : field,
    );
}

export function matchColumns(table: IImportTable): TColumnMapping {
    const meanings = table.headers.map(getHeaderMeaning);
    const mapping = meanings.map((meaning, columnIndex) => {
        if (
            meaning === undefined ||
            (meanings.indexOf(meaning) < columnIndex && !REPEATABLE_MEANINGS.includes(meaning))
        ) {
            return null;
        }
        switch (meaning) {
            case 'name':
                return resolveNameColumn(meanings);
            case 'secondLastName':
                return 'lastName';
            case 'status':
                return [...new Set(listColumnCells(table, columnIndex))].some(hasDeathTerm) ? 'deceased' : null;
            default:
                return meaning;
        }
    });
    return removeRedundantFullNames(mapping, table);
}

/** Returns the required fields that no column feeds. */
export function listUnmappedFields(mapping: TColumnMapping): TImportField[] {
    const requiredFields: TImportField[] = mapping.includes('fullName') ? ['dob'] : ['firstName', 'lastName', 'dob'];
    return requiredFields.filter((field) => !mapping.includes(field));
}

/** Returns the index of the first table that lacks the fewest required fields. */
export function findPatientTableIndex(tables: IImportTable[]): number {
    const unmappedCounts = tables.map((table) => listUnmappedFields(matchColumns(table)).length);
    return unmappedCounts.indexOf(Math.min(...unmappedCounts));
}

/** Maps `columnIndex` to `field`, and takes a field that has one value away from its former column. */
export function remapColumn(mapping: TColumnMapping, columnIndex: number, field: TImportField | null): TColumnMapping {
    const isRepeatable =
        field === null || field === 'firstName' || field === 'lastName' || REPEATABLE_MEANINGS.includes(field);
    return mapping.map((currentField, index) => {
        if (index === columnIndex) {
            return field;
        }
        return currentField === field && !isRepeatable ? null : currentField;
    });
}
