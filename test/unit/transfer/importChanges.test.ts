import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildUpdate } from '@/domain/records';
import { buildErasePatient } from '@/domain/settings/deletedRecords';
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
        importAgain: () => records.runBuilder(buildPatientImport, rows),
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

test('a row whose patient synced after the preview was built adds no one', async () => {
    const { importAgain } = await importOnePatient();
    assert.deepEqual(importAgain(), []);
});

test('an import after undo adds the patient again', async () => {
    const { records, undoImport, importAgain } = await importOnePatient();
    undoImport();
    importAgain();
    assert.equal(records.listRecords('patients').length, 1);
});

test('an import after an erasure does not reuse the erased id', async () => {
    const { records, patient, importAgain } = await importOnePatient();
    records.runBuilder(buildErasePatient, patient.id);
    records.removeRecord('patients', patient.id);
    assert.notEqual(importAgain()[0].id, patient.id);
});
