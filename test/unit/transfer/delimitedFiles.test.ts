import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/transfer/limits';
import { readImportFile } from '@/domain/transfer/reading/readImportFile';
import { IMPORT_DATE, parseContent, parseField, readContent } from '@/test/support/importFiles';

const HEADER = 'First name,Last name,Date of birth,Notes';
const CSV = `${HEADER}\nAna,D'Arcy-Núñez,1979-07-24,\nMei,司马,2016-03-01,\n`;

describe('files as people save them', () => {
    const contentByForm = {
        commas: CSV,
        semicolons: CSV.replaceAll(',', ';'),
        tabs: CSV.replaceAll(',', '\t'),
        'a byte-order mark': `\ufeff${CSV}`,
        'CRLF line ends': CSV.replaceAll('\n', '\r\n'),
        'CR line ends': CSV.replaceAll('\n', '\r'),
        'mixed line ends': CSV.replace('\n', '\r\n'),
        'no final line end': CSV.trimEnd(),
        'a title with commas above semicolons': `Patients, North clinic, 2026\n\n${CSV.replaceAll(',', ';')}`,
        'a sep= line': `sep=;\n${CSV.replaceAll(',', ';')}`,
        'empty rows': CSV.replaceAll('\n', '\n\n,,,\n  \n"","","",""\n'),
        'upper-case headers': CSV.replace(HEADER, HEADER.toUpperCase()),
        'spaces around quoted cells': CSV.replace(/[^,\n]+/g, ' "$&" '),
        'NUL padding': CSV.replace('Núñez', 'Núñez\0\0'),
        'decomposed accents': CSV.normalize('NFD'),
    };
    for (const [form, content] of Object.entries(contentByForm)) {
        test(`reads a file with ${form}`, async () => {
            assert.deepEqual(await parseField(content, 'lastName'), ["D'Arcy-Núñez", '司马']);
        });
    }

    test('keeps delimiters, quotes and line breaks inside a quoted cell', async () => {
        const content = `${HEADER}\nAna,Ruiz,1979-07-24,"One, ""two""\r\nthree"`;
        assert.deepEqual(await parseField(content, 'notes'), ['One, "two"\nthree']);
    });

    test('numbers rows as a spreadsheet program does', async () => {
        const { rows } = await parseContent(`Title\n\n${HEADER}\nAna,Ruiz,1979-07-24,"a\nb"\n\nRui,Costa,2016-03-01,`);
        assert.deepEqual(
            rows.map((row) => row.source.rowNumber),
            [4, 6],
        );
    });

    test('decodes a character that spans two decoding steps', async () => {
        const notes = '司'.repeat(19_000);
        assert.deepEqual(
            await parseField(HEADER + `\nAna,Ruiz,1979-07-24,${notes}`.repeat(4), 'notes'),
            Array(4).fill(notes),
        );
    });
});

describe('no row is dropped', () => {
    test('an unclosed quote affects its own row only', async () => {
        const content = `${HEADER}\nAna,Ruiz,1979-07-24,"open\nRui,Costa,2016-03-01,"closed"`;
        assert.deepEqual(await parseField(content, 'notes'), ['malformed_row', 'closed']);
    });

    test('a row with more cells than the header needs a fix', async () => {
        assert.deepEqual(await parseField(`${HEADER}\nAna,Ruiz,1979-07-24,nuts, shellfish`, 'notes'), [
            'malformed_row',
        ]);
    });

    test('the first row of a file without a header is data', async () => {
        const { tables } = await readContent('Ana,Ruiz,1979-07-24\nRui,Costa,2016-03-01');
        assert.equal(tables[0].rows.length, 2);
    });

    test('rows above the header are reported as titles', async () => {
        const { tables } = await readContent(`North clinic,,\n${CSV}`);
        assert.deepEqual(tables[0].titles, ['North clinic']);
    });
});

describe('refusals', () => {
    const cases = [
        ['Windows-1252 text', Buffer.from(`${HEADER}\nAna,Núñez,1979-07-24`, 'latin1'), 'not_utf8'],
        ['UTF-16 text', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'not_utf8'],
        ['UTF-16 text without a byte-order mark', Buffer.from(HEADER, 'utf16le'), 'not_utf8'],
        ['an .xls file', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), 'legacy_workbook'],
        ['a PDF', '%PDF-1.7', 'unsupported_format'],
        ['XML', '<?xml version="1.0"?><Patient/>', 'unsupported_format'],
        ['an empty file', '', 'no_patients'],
        ['a header without rows', HEADER, 'no_patients'],
        ['one row over the limit', HEADER + '\nAna,Ruiz'.repeat(MAX_IMPORT_ROW_COUNT + 1), 'too_many_rows'],
        ['a million rows', HEADER + '\nAna,Ruiz'.repeat(1_000_000), 'too_many_rows'],
        ['a thousand columns', `${HEADER}\n${'x,'.repeat(1_000)}`, 'too_many_columns'],
    ] as const;
    for (const [description, content, reason] of cases) {
        test(`refuses ${description}`, async () => {
            await assert.rejects(readContent(content), { reason });
        });
    }

    test('accepts exactly the row limit', async () => {
        const { tables } = await readContent(`Title\n${HEADER}${'\nAna,Ruiz'.repeat(MAX_IMPORT_ROW_COUNT)}`);
        assert.equal(tables[0].rows.length, MAX_IMPORT_ROW_COUNT);
    });

    test('refuses an oversized file without reading it', async () => {
        const source = { sizeBytes: MAX_IMPORT_BYTES + 1, readBytes: () => assert.fail('readBytes was called') };
        await assert.rejects(readImportFile(source, IMPORT_DATE), { reason: 'too_large' });
    });
});

test('patients above a second, fuller header are not taken for titles', async () => {
    const content = 'Name,DOB,\nAna Ruiz,1979-07-24,\nName,DOB,Phone\nRui Costa,2016-03-01,0100';
    assert.deepEqual(await parseField(content, 'lastName'), ['Ruiz', 'required', 'Costa']);
});
