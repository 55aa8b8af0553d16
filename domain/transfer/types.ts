// An import file as tables of text, and the settings with which a table is interpreted.

/** In the order in which the column picker offers them. */
export const IMPORT_FIELDS = [
    'firstName',
    'lastName',
    'fullName',
    'dob',
    'sex',
    'phone',
    'notes',
    'allergies',
    'conditions',
    'medications',
    'preferredLanguage',
    'textSize',
    'isCalmMode',
    'deceased',
    'exportedId',
] as const;

export type TImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, by column index. Null is a column that is not imported. */
export type TColumnMapping = (TImportField | null)[];

export type TDateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface IRawRow {
    /** From 1: the row as a spreadsheet program numbers it, or the Patient's position in a FHIR file. */
    rowNumber: number;
    cells: string[];
    /** Broken quoting or extra cells mean that values may be in the wrong columns. */
    isMalformed: boolean;
}

export interface IRawTable {
    sheetName: string | null;
    /** Empty rows are left out. */
    rows: IRawRow[];
}

export interface ISourceRow extends IRawRow {
    /** Derived from `cells` alone, so neither a changed mapping nor a manual fix changes it. */
    importKey: string;
}

export interface IImportTable {
    sheetName: string | null;
    /** One for each column. Empty where the column has no header. */
    headers: string[];
    /** The text of each non-empty row above the header. */
    titles: string[];
    rows: ISourceRow[];
}

export interface IImportFile {
    format: 'delimited' | 'xlsx' | 'fhir';
    /** At least one. Only a workbook can have more. */
    tables: IImportTable[];
}

/** How ambiguous values are read. Null leaves them as issues. */
export interface IColumnConventions {
    dateOrder: TDateOrder | null;
    /** "M" is "male" or "masculino" in most files, and "mujer" in some Spanish ones. */
    sexOfLetterM: 'male' | 'female' | null;
}
