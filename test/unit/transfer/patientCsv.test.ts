import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';
import Papa from 'papaparse';

import { LANGUAGES } from '@/domain/languages';
import { SEXES, TEXT_SIZES } from '@/domain/tables/patientTables';
import { buildPatientCsv } from '@/domain/transfer/export/patientCsv';
import { importedPatientSchema } from '@/domain/transfer/parsing/parseRow';
import { buildPatientIndex, buildPreview, NO_DECISIONS } from '@/domain/transfer/preview';
import { parseContent } from '@/test/support/importFiles';

const PATIENT = importedPatientSchema.parse({ firstName: 'Ana', lastName: 'Ruiz', dob: '1979-07-04' });

const textArbitrary = fc.string({
    unit: fc.constantFrom(...'=+-@\'",;|\t\r\n 01aBñ司😀', 'n\u0301', 'N/A', '&lt;b&gt;'),
});
const patientArbitrary = fc
    .record({
        firstName: textArbitrary,
        lastName: textArbitrary,
        dob: fc.constantFrom('1900-01-01', '1905-06-01', '1979-07-04', '2016-03-01'),
        sex: fc.constantFrom(...SEXES),
        phone: textArbitrary.map((text) => text.trim() || null),
        notes: textArbitrary,
        allergies: textArbitrary,
        conditions: textArbitrary,
        medications: textArbitrary,
        preferredLanguage: fc.constantFrom(...LANGUAGES),
        textSize: fc.constantFrom(...TEXT_SIZES),
        isCalmMode: fc.boolean(),
    })
    .map((fields) => importedPatientSchema.safeParse(fields).data)
    .filter((patient) => patient !== undefined);

function exportPatients(patients, language = 'en') {
    return buildPatientCsv(
        patients.map((patient) => ({ id: randomUUID(), ...patient })),
        language,
    );
}

async function listSelectedPatients(csv: string, existingPatients = []) {
    const { rows } = await parseContent(csv);
    const preview = buildPreview(rows, await buildPatientIndex(existingPatients), NO_DECISIONS);
    return preview.filter(({ isSelected }) => isSelected).map(({ row }) => row.patient);
}

test('any patient imports back unchanged, from an export in either language', async () => {
    const property = fc.asyncProperty(patientArbitrary, fc.constantFrom(...LANGUAGES), async (patient, language) => {
        assert.deepEqual(await listSelectedPatients(await exportPatients([patient], language)), [patient]);
    });
    await fc.assert(property, { numRuns: 500 });
});

test('no exported cell starts as a formula', async () => {
    const property = fc.asyncProperty(patientArbitrary, async (patient) => {
        for (const cell of Papa.parse(await exportPatients([patient]), { delimiter: ',' }).data.flat()) {
            assert.doesNotMatch(cell, /^(\s*[=+\-@]|[\t\r])/);
        }
    });
    await fc.assert(property);
});

test('a formula-like name and a phone number with a plus import back unchanged', async () => {
    const patient = { ...PATIENT, lastName: '=1+1 Smith', phone: '+34 600 111 222' };
    assert.deepEqual(await listSelectedPatients(await exportPatients([patient])), [patient]);
});

test('two patients with the same name and birth date import back as two', async () => {
    assert.deepEqual(await listSelectedPatients(await exportPatients([PATIENT, PATIENT])), [PATIENT, PATIENT]);
});

test('an export adds no one to its own account, even after a patient is renamed', async () => {
    const patient = { ...PATIENT, id: randomUUID() };
    const csv = await exportPatients([patient]);
    assert.deepEqual(await listSelectedPatients(csv, [{ ...patient, lastName: 'Soto' }]), []);
});
