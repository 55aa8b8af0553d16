// Prints what importing a file into an empty account would do, with the app's own reader.
// Usage: npm run -s import:preview -- FILE [--date-order day-first|month-first] [--letter-m male|female]

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toCalendarDate } from '@/domain/dates';
import { formatPatientName } from '@/domain/patients/name';
import { findPatientTableIndex, matchColumns } from '@/domain/transfer/parsing/columns';
import { isImportIssueReason, type IRowIssue, type TImportIssueReason } from '@/domain/transfer/parsing/parseRow';
import { parseTable } from '@/domain/transfer/parsing/parseTable';
import { buildPatientIndex, buildPreview, NO_DECISIONS, type IPreviewRow } from '@/domain/transfer/preview';
import { readImportFile } from '@/domain/transfer/reading/readImportFile';
import type { IColumnConventions, IImportTable } from '@/domain/transfer/types';
import { describeFieldIssue } from '@/domain/validation/issues';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--date-order day-first|month-first] [--letter-m male|female]';

const ISSUE_DESCRIPTIONS: Record<TImportIssueReason, (text: string) => string> = {
    unreadable_date: (text) => `Birth date "${text}" is not a date.`,
    incomplete_date: (text) => `Birth date "${text}" needs a day, a month and a year.`,
    ambiguous_century: (text) => `Birth date "${text}" has a two-digit year that could be in either century.`,
    ambiguous_date_order: (text) =>
        `Birth date "${text}" is ambiguous: does the day or the month come first? Pass --date-order day-first or month-first.`,
    unknown_sex: (text) =>
        text.toLowerCase() === 'm'
            ? 'Sex "M" could be "masculino" or "mujer". Pass --letter-m male or female.'
            : `Sex "${text}" is not a known spelling.`,
    rounded_phone: (text) => `Phone "${text}" was rounded by a spreadsheet program.`,
    malformed_row: () => 'The row has an unclosed quote or more cells than the header.',
};

function describeIssue({ field, reason, limit, text }: IRowIssue): string {
    return isImportIssueReason(reason)
        ? ISSUE_DESCRIPTIONS[reason](text)
        : describeFieldIssue({ field: String(field), reason, limit });
}

function describeProblem({ row, status, duplicateRowNumber }: IPreviewRow): string {
    const name = formatPatientName(row.patient);
    switch (status) {
        case 'deceased':
            return `${name} is deceased, and is left out unless ticked.`;
        case 'duplicate':
            return `${name} is a likely duplicate of row ${duplicateRowNumber}, and is left out unless ticked.`;
        default:
            return row.issues.map(describeIssue).join(' ');
    }
}

function parseChoice<TValue>(text: string | undefined, choices: Record<string, TValue>): TValue | null {
    if (text !== undefined && !Object.hasOwn(choices, text)) {
        throw new Error(USAGE);
    }
    return text === undefined ? null : choices[text];
}

function parseArguments(): { filePath: string; answers: IColumnConventions } {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { 'date-order': { type: 'string' }, 'letter-m': { type: 'string' } },
    });
    if (positionals.length !== 1) {
        throw new Error(USAGE);
    }
    return {
        // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
        filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
        answers: {
            dateOrder: parseChoice(values['date-order'], {
                'day-first': 'dayFirst',
                'month-first': 'monthFirst',
            } as const),
            sexOfLetterM: parseChoice(values['letter-m'], { male: 'male', female: 'female' } as const),
        },
    };
}

function hasNameColumn(table: IImportTable): boolean {
    return matchColumns(table).some((field) => field === 'fullName' || field === 'firstName' || field === 'lastName');
}

async function printPreview(): Promise<void> {
    const { filePath, answers } = parseArguments();
    const today = toCalendarDate(new Date());
    const source = { sizeBytes: (await stat(filePath)).size, readBytes: () => readFile(filePath) };
    const { tables } = await readImportFile(source, today);
    if (!hasNameColumn(tables[findPatientTableIndex(tables)])) {
        throw new Error(
            'No column of names was found. Add a header row, such as "First name, Last name, Date of birth".',
        );
    }

    const emptyIndex = await buildPatientIndex([]);
    const output = { patients: [] as object[], problems: [] as object[] };
    for (const table of tables) {
        const hasNames = hasNameColumn(table);
        const { rows } = await parseTable(table, { mapping: matchColumns(table), today, answers });
        for (const previewRow of buildPreview(rows, emptyIndex, NO_DECISIONS)) {
            const location = {
                row: previewRow.row.source.rowNumber,
                sheet: tables.length > 1 ? table.sheetName : undefined,
            };
            if (previewRow.status === 'ready') {
                output.patients.push(previewRow.row.patient);
            } else {
                const message = hasNames ? describeProblem(previewRow) : 'The sheet has no column of names.';
                output.problems.push({ ...location, message });
            }
        }
    }
    console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
