// Converts a FHIR R4 Patient or Bundle to a table with one row for each Patient, so that one preview serves all formats.

import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/transfer/limits';
import { parseLanguage } from '@/domain/transfer/parsing/values';
import { splitFullName } from '@/domain/transfer/parsing/names';
import {
    collectHealthRecords,
    type IHealthRecordItem,
    type THealthRecordField,
} from '@/domain/transfer/reading/fhirHealthRecords';
import {
    getConceptCode,
    getConceptText,
    listResources,
    type IFhirResource,
} from '@/domain/transfer/reading/fhirResources';
import { envelopeSchema, patientSchema, type TFhirPatient } from '@/domain/transfer/reading/fhirSchema';
import { mapInSlices } from '@/domain/transfer/timeSlicing';
import type { IRawTable } from '@/domain/transfer/types';

const HEADERS = [
    'First name',
    'Last name',
    'Date of birth',
    'Sex',
    'Phone',
    'Allergies',
    'Conditions',
    'Medications',
    'Language',
    'Deceased',
];
const FORMER_USES = ['old', 'maiden'];
const PHONE_SYSTEMS = ['phone', 'sms'];

function isCurrent({ use = '', period }: { use?: string; period?: { end?: string } }, today: string): boolean {
    return !FORMER_USES.includes(use) && (period?.end === undefined || period.end >= today.slice(0, period.end.length));
}

/** Prefers the current official name, then the usual one, then any current one. */
function getName({ name: names }: TFhirPatient, today: string): { firstName: string; lastName: string } {
    const currentNames = names.filter((name) => isCurrent(name, today));
    const name =
        currentNames.find(({ use }) => use === 'official') ??
        currentNames.find(({ use = 'usual' }) => use === 'usual') ??
        currentNames.at(0) ??
        names.at(0);
    const firstName = name?.given.join(' ') ?? '';
    const lastName = name?.family.join(' ') ?? '';
    return name?.text && !firstName && !lastName ? splitFullName(name.text, 1) : { firstName, lastName };
}

function getPhone({ telecom }: TFhirPatient, today: string): string {
    const phones = telecom.filter(
        (point) => PHONE_SYSTEMS.includes(point.system ?? '') && point.value && isCurrent(point, today),
    );
    const bestRank = phones.reduce((lowest, { rank = Infinity }) => Math.min(lowest, rank), Infinity);
    return phones.find(({ rank = Infinity }) => rank === bestRank)?.value ?? '';
}

function getLanguage({ communication }: TFhirPatient): string {
    const language = (communication.find(({ preferred }) => preferred) ?? communication.at(0))?.language;
    return parseLanguage(getConceptCode(language) ?? '') ?? getConceptText(language) ?? '';
}

function joinItems(items: IHealthRecordItem[], field: THealthRecordField): string {
    return [...new Set(items.filter((item) => item.field === field).map((item) => item.text))].join('\n');
}

/** Returns the cells in the order of `HEADERS`. */
function toCells(patient: TFhirPatient, items: IHealthRecordItem[], today: string): string[] {
    const { firstName, lastName } = getName(patient, today);
    return [
        firstName,
        lastName,
        patient.birthDate ?? '',
        patient.gender ?? '',
        getPhone(patient, today),
        joinItems(items, 'allergies'),
        joinItems(items, 'conditions'),
        joinItems(items, 'medications'),
        getLanguage(patient),
        patient.deceasedBoolean || patient.deceasedDateTime ? 'yes' : '',
    ];
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new ImportFileError('invalid_json');
    }
}

async function parseResources(text: string): Promise<IFhirResource[]> {
    const json = parseJson(text);
    const { data: root } = envelopeSchema.safeParse(json);
    if (root?.resourceType === 'Patient') {
        return listResources(json);
    }
    if (root?.resourceType === 'Bundle') {
        return (await mapInSlices(root.entry, (entry) => listResources(entry.resource, entry.fullUrl))).flat();
    }
    throw new ImportFileError('not_fhir');
}

export async function readFhir(text: string, today: string): Promise<IRawTable> {
    const resources = await parseResources(text);
    const patients = resources.filter(({ resourceType }) => resourceType === 'Patient');
    if (patients.length > MAX_IMPORT_ROW_COUNT) {
        throw new ImportFileError('too_many_rows');
    }
    const itemsByPatient = await collectHealthRecords(resources);
    const rows = await mapInSlices(patients, (patient, index) => ({
        rowNumber: index + 1,
        cells: toCells(patientSchema.parse(patient.json), itemsByPatient.get(patient) ?? [], today),
        isMalformed: false,
    }));
    return { sheetName: null, rows: [{ rowNumber: 0, cells: HEADERS, isMalformed: false }, ...rows] };
}
