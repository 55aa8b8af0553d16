// Writes the patient list as CSV that a spreadsheet program opens safely and that the import reads back unchanged.

import Papa from 'papaparse';

import type { TLanguage } from '@/domain/languages';
import { normalizeSearchText } from '@/domain/search';
import type { TFields, TRecord } from '@/domain/tables';
import { escapeFormula } from '@/domain/transfer/formulaEscaping';
import { mapInSlices } from '@/domain/transfer/timeSlicing';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

type TExportedField = Exclude<keyof TFields<'patients'>, 'importKey'> | 'id';

/** Part of the file format, not interface text: each must be a header that the import knows. */
const HEADERS: Record<TExportedField, Record<TLanguage, string>> = {
    firstName: { en: 'First name', es: 'Nombre' },
    lastName: { en: 'Last name', es: 'Apellidos' },
    dob: { en: 'Date of birth', es: 'Fecha de nacimiento' },
    sex: { en: 'Sex', es: 'Sexo' },
    phone: { en: 'Phone', es: 'Teléfono' },
    notes: { en: 'Notes', es: 'Notas' },
    allergies: { en: 'Allergies', es: 'Alergias' },
    conditions: { en: 'Conditions', es: 'Afecciones' },
    medications: { en: 'Medications', es: 'Medicamentos' },
    preferredLanguage: { en: 'Language', es: 'Idioma' },
    textSize: { en: 'Text size', es: 'Tamaño del texto' },
    isCalmMode: { en: 'Calm mode', es: 'Modo tranquilo' },
    id: { en: 'Kenwell ID', es: 'Kenwell ID' },
};

const VALUE_LABELS = {
    female: { en: 'Female', es: 'Femenino' },
    male: { en: 'Male', es: 'Masculino' },
    other: { en: 'Other', es: 'Otro' },
    unstated: { en: 'Not stated', es: 'Sin especificar' },
    en: { en: 'English', es: 'Inglés' },
    es: { en: 'Spanish', es: 'Español' },
    standard: { en: 'Standard', es: 'Estándar' },
    large: { en: 'Large', es: 'Grande' },
    largest: { en: 'Largest', es: 'Muy grande' },
    yes: { en: 'Yes', es: 'Sí' },
    no: { en: 'No', es: 'No' },
} satisfies Record<string, Record<TLanguage, string>>;

const EXPORTED_FIELDS = Object.keys(HEADERS) as TExportedField[];

function formatLine(cells: string[]): string {
    return `${Papa.unparse([cells.map(escapeFormula)], { quotes: true })}\r\n`;
}

function toCells(patient: TRecord<'patients'>, language: TLanguage): string[] {
    const cells: Record<TExportedField, string> = {
        ...patient,
        sex: VALUE_LABELS[patient.sex][language],
        phone: patient.phone ?? '',
        preferredLanguage: VALUE_LABELS[patient.preferredLanguage][language],
        textSize: VALUE_LABELS[patient.textSize][language],
        isCalmMode: VALUE_LABELS[patient.isCalmMode ? 'yes' : 'no'][language],
    };
    return EXPORTED_FIELDS.map((field) => cells[field]);
}

/** Sorts by last name, then first name. */
export async function buildPatientCsv(patients: TRecord<'patients'>[], language: TLanguage): Promise<string> {
    const rows = await mapInSlices(patients, (patient) => ({
        sortKey: normalizeSearchText(`${patient.lastName} ${patient.firstName} ${patient.id}`),
        line: formatLine(toCells(patient, language)),
    }));
    const lines = rows.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1)).map(({ line }) => line);
    const headerLine = formatLine(EXPORTED_FIELDS.map((field) => HEADERS[field][language]));
    return BYTE_ORDER_MARK + headerLine + lines.join('');
}
