import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { matchColumns, remapColumn } from '@/domain/transfer/parsing/columns';
import { parseContent, parseField } from '@/test/support/importFiles';

function buildCsv(header: string, values: string[]) {
    return [`Name;DOB;${header}`, ...values.map((value) => `Ana Ruiz;1979-07-24;${value}`)].join('\n');
}

describe('matching', () => {
    const cases = [
        ['FIRST|last_name|BirthDate|Gender', ['firstName', 'lastName', 'dob', 'sex']],
        ['Nombre|Apellidos|F. Nac.|Teléfono', ['firstName', 'lastName', 'dob', 'phone']],
        ['Nombre(s)|Apellido paterno|Apellido materno', ['firstName', 'lastName', 'lastName']],
        ["Patient's name|D.O.B. (dd/mm/yyyy)|Phone 2", ['fullName', 'dob', 'phone']],
        ['Nombre del paciente|Alergias|Diagnóstico', ['fullName', 'allergies', 'conditions']],
        ['Full name|First name|Surname', [null, 'firstName', 'lastName']],
        ['Birthplace|Maiden|Last visit|Emergency contact phone|Patient ID', [null, null, null, null, null]],
    ] as const;
    for (const [headers, expectedMapping] of cases) {
        test(`matches ${headers}`, () => {
            assert.deepEqual(
                matchColumns({ sheetName: null, headers: headers.split('|'), titles: [], rows: [] }),
                expectedMapping,
            );
        });
    }

    test('prefers a column of names to a "Patient" column of numbers', async () => {
        assert.deepEqual(await parseField('Patient #,Name,DOB\n1001,Ana Ruiz,1979-07-24', 'lastName'), ['Ruiz']);
    });

    test('choosing another birth date column releases the former one', () => {
        assert.deepEqual(remapColumn(['dob', null], 1, 'dob'), [null, 'dob']);
    });
});

describe('a single name column', () => {
    const cases = [
        ['Name', 'Costa, Rui', 'Rui', 'Costa'],
        ['Name', 'Rui Costa', 'Rui', 'Costa'],
        ['Name', 'Mary Ann Lee', 'Mary Ann', 'Lee'],
        ['Name', 'Jan van der Berg', 'Jan', 'van der Berg'],
        ['Name', 'Van Morris', 'Van', 'Morris'],
        ['Name', 'Sam Lee, Jr.', 'Sam', 'Lee Jr.'],
        ['Nombre completo', 'María José García López', 'María José', 'García López'],
        ['Apellidos y nombre', 'García López María', 'María', 'García López'],
    ];
    for (const [header, name, firstName, lastName] of cases) {
        test(`splits "${name}" under "${header}"`, async () => {
            const [{ patient }] = (await parseContent(`${header};DOB\n${name};1979-07-24`)).rows;
            assert.deepEqual([patient.firstName, patient.lastName], [firstName, lastName]);
        });
    }

    test('one word needs a fix', async () => {
        assert.deepEqual(await parseField('Name;DOB\nAna;1979-07-24', 'lastName'), ['required']);
    });
});

describe('sex', () => {
    test('reads the usual spellings', async () => {
        const sexes = await parseField(buildCsv('Sex', ['F', 'm', 'Mujer', 'VARÓN', 'Non-binary', 'N/A', '']), 'sex');
        assert.deepEqual(sexes, ['female', 'male', 'female', 'male', 'other', 'unstated', 'unstated']);
    });

    test('"M" beside "H" is mujer', async () => {
        assert.deepEqual(await parseField(buildCsv('Sexo', ['M', 'H']), 'sex'), ['female', 'male']);
    });

    test('"M" beside "F" is masculino', async () => {
        assert.deepEqual(await parseField(buildCsv('Sexo', ['M', 'F']), 'sex'), ['male', 'female']);
    });

    test('"M" alone under a Spanish header raises the question', async () => {
        assert.equal((await parseContent(buildCsv('Sexo', ['M']))).isLetterMAmbiguous, true);
    });

    test('a numeric code needs a fix', async () => {
        assert.deepEqual(await parseField(buildCsv('Sex', ['1']), 'sex'), ['unknown_sex']);
    });
});

describe('other values', () => {
    test('a phone number keeps its leading zero or plus', async () => {
        const phones = await parseField(
            buildCsv('Phone', ['07700 900123', '+34600111222', "'0612", '="0612"', '-']),
            'phone',
        );
        assert.deepEqual(phones, ['07700 900123', '+34600111222', '0612', '0612', null]);
    });

    test('a phone number in scientific notation needs a fix', async () => {
        assert.deepEqual(await parseField(buildCsv('Phone', ['4.47701E+11']), 'phone'), ['rounded_phone']);
    });

    test('a second phone number is kept in the notes', async () => {
        const { rows } = await parseContent(buildCsv('Phone;Mobile', ['0100;0200', ';0200']));
        assert.deepEqual(
            rows.map(({ patient }) => [patient.phone, patient.notes]),
            [
                ['0100', 'Mobile: 0200'],
                ['0200', ''],
            ],
        );
    });

    test('a language that the app does not offer is kept in the notes', async () => {
        assert.deepEqual(await parseField(buildCsv('Language', ['Vietnamese', 'es-MX']), 'notes'), [
            'Language: Vietnamese',
            '',
        ]);
    });

    test('a date of death or a yes marks a patient as deceased', async () => {
        const { rows } = await parseContent(buildCsv('Deceased', ['2020-01-05', 'Sí', 'No', '0', '0000-00-00', '']));
        assert.deepEqual(
            rows.map((row) => row.isDeceased),
            [true, true, false, false, false, false],
        );
    });

    for (const [header, cell, expected] of [
        ['Status', 'Deceased (2020)', true],
        ['Status', 'Inactive - deceased', true],
        ['Deceased', 'Yes (hospice)', true],
        ['Deceased', '5 de enero de 2020', true],
        ['Deceased', 'Not deceased', false],
        ['Deceased', 'Discharged 2021', false],
    ]) {
        test(`"${cell}" under "${header}" sets isDeceased to ${expected}`, async () => {
            assert.equal((await parseContent(buildCsv(header, [cell]))).rows[0].isDeceased, expected);
        });
    }

    test('a courtesy title is not part of the first name', async () => {
        assert.deepEqual(await parseField('Name,DOB\nMrs Jane Doe,1979-07-24\nDr. Rui Costa,1979-07-24', 'firstName'), [
            'Jane',
            'Rui',
        ]);
    });

    test('a status column can mark a patient as deceased', async () => {
        const { rows } = await parseContent(buildCsv('Status', ['Active', 'Deceased']));
        assert.deepEqual(
            rows.map((row) => row.isDeceased),
            [false, true],
        );
    });
});
