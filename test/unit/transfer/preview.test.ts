import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPatientIndex, buildPreview, NO_DECISIONS } from '@/domain/transfer/preview';
import { parseContent } from '@/test/support/importFiles';

async function previewRows(lines: string[], { patients = [], fix = undefined, selection = undefined } = {}) {
    const { rows } = await parseContent(['Name,DOB,Deceased', ...lines].join('\n'));
    const { importKey } = rows[0].source;
    return buildPreview(rows, await buildPatientIndex(patients), {
        fixes: fix ? new Map([[importKey, fix]]) : NO_DECISIONS.fixes,
        selections: selection ? new Map([[importKey, selection]]) : NO_DECISIONS.selections,
    });
}

test('only ready rows are selected at first', async () => {
    const rows = await previewRows([
        'Rui Costa,2016-03-01,',
        'Rui Costa,2016-03-01,',
        'Ana Ruiz,1950-01-01,yes',
        'Mei Lin,1979,',
    ]);
    assert.deepEqual(
        rows.map((row) => `${row.status} ${row.isSelected}`),
        ['ready true', 'duplicate false', 'deceased false', 'needsFix false'],
    );
});

test('a row that matches a patient despite case and accents is a likely duplicate', async () => {
    const patients = [{ id: '1', firstName: 'Ana', lastName: "D'Arcy-Núñez", dob: '1979-07-24', importKey: null }];
    const rows = await previewRows(['ana darcy nunez,1979-07-24,', 'ana darcy nunez,1979-07-25,'], { patients });
    assert.deepEqual(
        rows.map((row) => row.status),
        ['duplicate', 'ready'],
    );
});

test('a duplicate within the file names the first row', async () => {
    const rows = await previewRows(['Rui Costa,2016-03-01,', '"Costa, RUI",1 March 2016,']);
    assert.equal(rows[1].duplicateRowNumber, 2);
});

test('a fix makes the row ready', async () => {
    const [{ status, row }] = await previewRows(['Mei Lin,1979,'], { fix: { dob: '1979-07-24' } });
    assert.deepEqual([status, row.patient.dob], ['ready', '1979-07-24']);
});

test('a row that was fixed and imported is recognized in the unchanged file', async () => {
    const [{ row }] = await previewRows(['Mei,1979,'], { fix: { lastName: 'Lin', dob: '1979-07-24' } });
    const patients = [{ id: '1', ...row.patient, importKey: row.source.importKey }];
    const [{ status }] = await previewRows(['Mei,1979,'], { patients });
    assert.equal(status, 'imported');
});

test('a checked deceased row is selected', async () => {
    const [row] = await previewRows(['Ana Ruiz,1950-01-01,yes'], {
        selection: { status: 'deceased', isSelected: true },
    });
    assert.equal(row.isSelected, true);
});

test('a selection does not carry over to another status', async () => {
    const [row] = await previewRows(['Mei Lin,1979,'], { selection: { status: 'ready', isSelected: true } });
    assert.equal(row.isSelected, false);
});
