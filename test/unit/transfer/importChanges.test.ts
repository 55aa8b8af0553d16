import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildUpdate } from '@/domain/records';
import { buildImportUndo, buildPatientImport } from '@/domain/transfer/importChanges';
import { buildPatientIndex, buildPreview, NO_DECISIONS } from '@/domain/transfer/preview';
import { parseContent } from '@/test/support/importFiles';
import { MemoryRecords } from '@/test/support/memoryRecords';

async function importOnePatient() {
    const records = new MemoryRecords();
    const { rows } = await parseContent('Name,DOB\nAna Ruiz,1979-07-24');
    const creations = records.runBuilder(buildPatientImport, rows);
    return {
        records,
        patient: records.getRecord('patients', creations[0].id),
        undoImport: () => records.runBuilder(buildImportUndo, creations),
        getRowStatus: async () =>
            buildPreview(rows, await buildPatientIndex(records.listRecords('patients')), NO_DECISIONS)[0].status,
    };
}

test('the same file again adds no one', async () => {
    const { getRowStatus } = await importOnePatient();
    assert.equal(await getRowStatus(), 'imported');
});

test('undo removes the imported patients only', async () => {
    const { records, undoImport } = await importOnePatient();
    const otherPatient = records.addRecord('patients');
    undoImport();
    assert.deepEqual(records.listRecords('patients'), [otherPatient]);
});

test('after undo the file can be imported again', async () => {
    const { undoImport, getRowStatus } = await importOnePatient();
    undoImport();
    assert.equal(await getRowStatus(), 'ready');
});

test('undo keeps a patient who has been edited', async () => {
    const { records, patient, undoImport } = await importOnePatient();
    records.applyChanges([buildUpdate('patients', patient, { allergies: 'Peanut' })]);
    assert.deepEqual(undoImport(), []);
});

test('undo keeps a patient who has been given an appointment', async () => {
    const { records, patient, undoImport } = await importOnePatient();
    records.addRecord('appointments', { patientId: patient.id });
    assert.deepEqual(undoImport(), []);
});
