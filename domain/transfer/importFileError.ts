// The reasons for which a whole file is refused. The app translates `reason`; the command line prints `message`.

import { MAX_COLUMN_COUNT, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/transfer/limits';

const ERROR_MESSAGES = {
    too_large: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
    too_many_rows: `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
    too_many_columns: `The file has more than ${MAX_COLUMN_COUNT} columns. Delete the unused ones.`,
    workbook_too_large: 'The workbook is too large when decompressed. Save the sheet of patients as "CSV UTF-8".',
    not_utf8: 'The file is not UTF-8 text. In the spreadsheet program, choose Save As and then "CSV UTF-8".',
    legacy_workbook: 'The workbook is an .xls file or has a password. Save it as .xlsx without a password.',
    invalid_workbook: 'The file is not a readable .xlsx workbook. Save it again as .xlsx or as "CSV UTF-8".',
    unsupported_format: 'The file is not CSV, TSV, xlsx or FHIR R4 JSON.',
    invalid_json: 'The file is not valid JSON. Export it again as one FHIR R4 Patient or Bundle.',
    not_fhir: 'The JSON is not a FHIR R4 Patient or Bundle.',
    no_patients: 'The file contains no patients.',
};

export type TImportFileErrorReason = keyof typeof ERROR_MESSAGES;

export class ImportFileError extends Error {
    readonly reason: TImportFileErrorReason;

    constructor(reason: TImportFileErrorReason) {
        super(ERROR_MESSAGES[reason]);
        this.name = 'ImportFileError';
        this.reason = reason;
    }
}
