import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { strToU8, zipSync } from 'fflate';

import { MAX_WORKBOOK_XML_BYTES } from '@/domain/transfer/limits';
import { parseContent, parseField, readContent } from '@/test/support/importFiles';
import { buildWorkbook, type TWorkbookCell } from '@/test/support/workbooks';

const HEADER = ['Name', 'DOB', 'Phone'];
const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildPatientWorkbook(dob: TWorkbookCell, phone: TWorkbookCell = null, options = {}) {
    return buildWorkbook({ Patients: [HEADER, ['Ana Ruiz', dob, phone]] }, options);
}

/** Overwrites the uncompressed size that the zip's central directory declares for the worksheet. */
function declareWorksheetSize(workbook: Uint8Array, sizeBytes: number) {
    const bytes = Buffer.from(workbook);
    const sizeOffsetFromName = -22;
    bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(WORKSHEET_PATH) + sizeOffsetFromName);
    return bytes;
}

describe('cells', () => {
    test('a date cell is read by its value, whatever its format', async () => {
        assert.deepEqual(await parseField(buildPatientWorkbook({ value: 29040, format: 'mm/dd/yy' }), 'dob'), [
            '1979-07-04',
        ]);
    });

    test('a date cell follows the 1904 date system', async () => {
        const workbook = buildPatientWorkbook({ value: 27578, format: 'dd/mm/yyyy' }, null, { isDate1904: true });
        assert.deepEqual(await parseField(workbook, 'dob'), ['1979-07-04']);
    });

    test('a year typed into a date cell needs a fix', async () => {
        assert.deepEqual(await parseField(buildPatientWorkbook({ value: 1979, format: 'dd/mm/yyyy' }), 'dob'), [
            'incomplete_date',
        ]);
    });

    const phoneCases = [
        [7700900123, '7700900123'],
        [{ value: 7700900123, format: '00000\\ 000000' }, '07700 900123'],
        [{ value: 612345678, format: '0#" "##" "##" "##" "##' }, '06 12 34 56 78'],
        [{ value: 34600111222, format: '\\+0' }, '+34600111222'],
    ] as const;
    for (const [cell, expectedPhone] of phoneCases) {
        test(`a number shown as ${expectedPhone} is read as shown`, async () => {
            assert.deepEqual(await parseField(buildPatientWorkbook('1979-07-24', cell), 'phone'), [expectedPhone]);
        });
    }

    test('reads namespace prefixes, inline strings and formula results', async () => {
        const worksheetXml = `<x:worksheet><x:sheetData>
            <x:row r="1"><x:c r="A1" t="s"><x:v>0</x:v></x:c><x:c r="B1" t="s"><x:v>1</x:v></x:c></x:row><x:row r="2"/>
            <x:row r="3"><x:c r="A3" t="str"><x:f>D3&amp;E3</x:f><x:v>Rui Costa</x:v></x:c>
            <x:c r="B3" t="inlineStr"><x:is><x:t>2016-03-01</x:t></x:is></x:c></x:row></x:sheetData></x:worksheet>`;
        const workbook = buildWorkbook({ Patients: [HEADER] }, { parts: { [WORKSHEET_PATH]: worksheetXml } });
        assert.deepEqual(await parseField(workbook, 'lastName'), ['Costa']);
    });
});

describe('sheets', () => {
    test('keeps values and row numbers across batches, titles and empty rows', async () => {
        const names = Array.from({ length: 450 }, (_value, index) => `<Núñez&${index}>`);
        const dataRows = names.map((name) => [`Ana ${name}`, '1979-07-24']);
        const { rows } = await parseContent(
            buildWorkbook({ Patients: [['North clinic'], [null], HEADER, ...dataRows] }),
        );
        assert.deepEqual(
            rows.map((row) => [row.source.rowNumber, row.patient.lastName]),
            names.map((name, index) => [index + 4, name]),
        );
    });

    test('finds the patients behind a cover sheet', async () => {
        const workbook = buildWorkbook({
            Cover: [['Report'], ['Printed in June']],
            Patients: [HEADER, ['Ana Ruiz', '1979-07-24']],
        });
        assert.deepEqual(await parseField(workbook, 'lastName'), ['Ruiz']);
    });

    test('returns every sheet that has rows', async () => {
        const rows = [HEADER, ['Ana Ruiz', '1979-07-24']];
        const { tables } = await readContent(buildWorkbook({ Adults: rows, Empty: [], Children: rows }));
        assert.deepEqual(
            tables.map((table) => table.sheetName),
            ['Adults', 'Children'],
        );
    });

    test('rows that are only formatted do not count towards the limit', async () => {
        const workbook = buildWorkbook({
            Patients: [HEADER, ['Ana Ruiz', '1979-07-24'], ...Array(25_000).fill([null])],
        });
        assert.deepEqual(await parseField(workbook, 'lastName'), ['Ruiz']);
    });
});

describe('refusals', () => {
    test('refuses a sheet over the row limit', async () => {
        await assert.rejects(readContent(buildWorkbook({ Patients: Array(25_000).fill(['Ana']) })), {
            reason: 'too_many_rows',
        });
    });

    test('refuses a workbook that declares more XML than the limit', async () => {
        const parts = { [WORKSHEET_PATH]: new Uint8Array(MAX_WORKBOOK_XML_BYTES) };
        const workbook = buildWorkbook({ Patients: [] }, { parts });
        await assert.rejects(readContent(workbook), { reason: 'workbook_too_large' });
    });

    test('refuses a workbook that expands beyond its declared size', async () => {
        const workbook = buildWorkbook({ Patients: [] }, { parts: { [WORKSHEET_PATH]: new Uint8Array(5_000_000) } });
        await assert.rejects(readContent(declareWorksheetSize(workbook, 100)), { reason: 'workbook_too_large' });
    });

    test('refuses a value in the last column of the grid', async () => {
        const worksheetXml = '<worksheet><sheetData><row r="1"><c r="XFD1"><v>1</v></c></row></sheetData></worksheet>';
        const workbook = buildWorkbook({ Patients: [] }, { parts: { [WORKSHEET_PATH]: worksheetXml } });
        await assert.rejects(readContent(workbook), { reason: 'too_many_columns' });
    });

    test('refuses a zip that is not a workbook', async () => {
        await assert.rejects(readContent(zipSync({ 'notes.txt': strToU8('text') })), { reason: 'invalid_workbook' });
    });

    test('refuses a truncated workbook', async () => {
        await assert.rejects(readContent(buildPatientWorkbook('1979-07-24').subarray(0, 600)), {
            reason: 'invalid_workbook',
        });
    });
});
