// Converts one row's cells to a patient's fields, with an issue for each value that needs a fix.

import { z } from 'zod';

import { DEFAULT_LANGUAGE } from '@/domain/languages';
import { getDuplicateKey } from '@/domain/patients/duplicates';
import type { TFields } from '@/domain/tables';
import { findBirthDateIssue, patients } from '@/domain/tables/patientTables';
import { BIRTH_DATE_FAILURES, parseBirthDate } from '@/domain/transfer/parsing/birthDates';
import { splitFullName } from '@/domain/transfer/parsing/names';
import {
    isAbsentValue,
    isDeceasedValue,
    isScientificNotation,
    isYes,
    parseLanguage,
    parsePhone,
    parseSex,
    parseTextSize,
} from '@/domain/transfer/parsing/values';
import type { IColumnConventions, ISourceRow, TColumnMapping, TImportField } from '@/domain/transfer/types';
import { toValueIssue, type TIssueReason } from '@/domain/validation/issues';

export const importedPatientSchema = z.object(patients.fields).omit({ importKey: true });

export type TImportedPatient = Omit<TFields<'patients'>, 'importKey'>;

/** The issues that only a file can have, as opposed to those that a form reports too. */
const IMPORT_ISSUE_REASONS = [...BIRTH_DATE_FAILURES, 'unknown_sex', 'rounded_phone', 'malformed_row'] as const;

export type TImportIssueReason = (typeof IMPORT_ISSUE_REASONS)[number];

export interface IRowIssue {
    /** Null for an issue with the row as a whole. */
    field: keyof TImportedPatient | null;
    reason: TImportIssueReason | TIssueReason;
    limit?: number;
    /** The value as the file has it. */
    text: string;
}

export interface IParsedRow {
    source: ISourceRow;
    /** Valid only when `issues` is empty. A value that could not be read is empty or the field's default. */
    patient: TImportedPatient;
    issues: IRowIssue[];
    duplicateKey: string;
    isDeceased: boolean;
    /** The patient's id in the account from which Kenwell exported the file, or an empty string. */
    exportedId: string;
}

export interface IRowContext extends IColumnConventions {
    mapping: TColumnMapping;
    today: string;
    surnameCount: number;
    isSurnameFirst: boolean;
    headers: string[];
}

export function isImportIssueReason(reason: string): reason is TImportIssueReason {
    return IMPORT_ISSUE_REASONS.some((importReason) => importReason === reason);
}

/** Returns the non-empty cells of the columns that are mapped to `field`. */
export function listFieldCells({ cells }: ISourceRow, mapping: TColumnMapping, field: TImportField): string[] {
    return cells.filter((cell, index) => mapping[index] === field && cell !== '');
}

function joinWords(cells: string[]): string {
    return cells.join(' ').replace(/\s+/g, ' ').trim();
}

/** Reads the fields that are free text. A Kenwell export is taken verbatim; other files are normalized. */
function readTextFields(
    getCells: (field: TImportField) => string[],
    context: IRowContext,
    isVerbatim: boolean,
): Pick<TImportedPatient, 'firstName' | 'lastName' | 'phone' | 'notes' | 'allergies' | 'conditions' | 'medications'> {
    const readName = (field: TImportField): string =>
        isVerbatim ? getCells(field).join(' ') : joinWords(getCells(field)).normalize('NFC');
    const readLines = (field: TImportField): string =>
        getCells(field)
            .map((cell) => (isVerbatim ? cell : cell.trim().replace(/\r\n?/g, '\n')))
            .filter(Boolean)
            .join('\n');
    const fullName = splitFullName(readName('fullName'), context.surnameCount, context.isSurnameFirst);
    return {
        firstName: readName('firstName') || fullName.firstName,
        lastName: readName('lastName') || fullName.lastName,
        phone:
            getCells('phone')
                .map((cell) => (isVerbatim ? cell : parsePhone(cell)))
                .find(Boolean) ?? null,
        notes: readLines('notes'),
        allergies: readLines('allergies'),
        conditions: readLines('conditions'),
        medications: readLines('medications'),
    };
}

/** Returns a line of notes for each value that has no field: a second phone number, or an unsupported language. */
function listUnstoredValues({ cells }: ISourceRow, { mapping, headers }: IRowContext, phone: string | null): string[] {
    return cells.flatMap((cell, index) => {
        const isOtherPhone = mapping[index] === 'phone' && cell !== phone && parsePhone(cell) !== (phone ?? '');
        const isOtherLanguage = mapping[index] === 'preferredLanguage' && parseLanguage(cell) === undefined;
        const isUnstored = (isOtherPhone || isOtherLanguage) && !isAbsentValue(cell);
        return isUnstored ? [[headers[index], cell.trim()].filter(Boolean).join(': ')] : [];
    });
}

function readBirthDate(text: string, { dateOrder, today }: IRowContext): { dob: string; issue: IRowIssue | null } {
    if (text === '') {
        return { dob: '', issue: { field: 'dob', reason: 'required', text } };
    }
    const result = parseBirthDate(text, dateOrder, today);
    if ('failure' in result) {
        return { dob: '', issue: { field: 'dob', reason: result.failure, text } };
    }
    const issue = findBirthDateIssue({ dob: result.date }, { today });
    return { dob: result.date, issue: issue && { field: 'dob', reason: issue.reason, text } };
}

/** Leaves out `dob`, for which `readBirthDate` gives a more exact reason. */
function listSchemaIssues(error: z.ZodError | undefined, draft: TImportedPatient): IRowIssue[] {
    return (error?.issues ?? []).flatMap((issue) => {
        const field = issue.path[0] as keyof TImportedPatient;
        return field === 'dob' ? [] : [{ field, ...toValueIssue(issue), text: String(draft[field]) }];
    });
}

export function parseRow(source: ISourceRow, context: IRowContext): IParsedRow {
    const getCells = (field: TImportField): string[] => listFieldCells(source, context.mapping, field);
    const getText = (field: TImportField): string => joinWords(getCells(field));

    const exportedId = getText('exportedId');
    const isVerbatim = exportedId !== '';
    const { firstName, lastName, ...textFields } = readTextFields(getCells, context, isVerbatim);
    const birthDate = readBirthDate(getText('dob'), context);
    const sex = parseSex(getText('sex'), context.sexOfLetterM);

    const draft: TImportedPatient = {
        firstName,
        lastName,
        dob: birthDate.dob,
        sex: sex ?? 'unstated',
        ...textFields,
        preferredLanguage: parseLanguage(getText('preferredLanguage')) ?? DEFAULT_LANGUAGE,
        textSize: parseTextSize(getText('textSize')) ?? 'standard',
        isCalmMode: isYes(getText('isCalmMode')),
    };
    draft.notes = [draft.notes, ...listUnstoredValues(source, context, draft.phone)].filter(Boolean).join('\n');

    const { data: patient = draft, error } = importedPatientSchema.safeParse(draft);
    const issues = listSchemaIssues(error, draft);
    if (birthDate.issue) {
        issues.push(birthDate.issue);
    }
    if (!sex) {
        issues.push({ field: 'sex', reason: 'unknown_sex', text: getText('sex') });
    }
    if (draft.phone !== null && isScientificNotation(draft.phone)) {
        issues.push({ field: 'phone', reason: 'rounded_phone', text: draft.phone });
    }
    if (source.isMalformed) {
        issues.push({ field: null, reason: 'malformed_row', text: source.cells.join(' | ') });
    }

    const isDeceased = getCells('deceased').some(isDeceasedValue);
    return { source, patient, issues, duplicateKey: getDuplicateKey(patient), isDeceased, exportedId };
}
