import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { buildKeepCurrentValues, buildRestoreOtherValues, listOpenConflicts } from '@/domain/review/conflicts';
import { describeFieldValue } from '@/domain/review/fieldValue';
import { listRecordNames } from '@/domain/review/recordName';
import { getTable, TABLE_NAMES } from '@/domain/tables';
import labels from '@/locales/en/sync.json';
import { MemoryRecords } from '@/test/support/memoryRecords';

/** Only the server creates conflicts, so this wraps `records` in a reader that has one. */
function listConflictsWith(records, table, record, fields) {
    const conflict = { id: 'conflict-1', table, recordId: record.id, fields, editedAt: record.updatedAt };
    return listOpenConflicts({ getRecord: (...key) => records.getRecord(...key), listRecords: () => [conflict] });
}

function listConflictingFields() {
    return TABLE_NAMES.map(getTable)
        .filter((table) => !table.isAppendOnly)
        .flatMap(({ fields, parent, immutableFields, conflictFreeFields }) => {
            const excludedFields = [parent?.field, ...immutableFields, ...conflictFreeFields];
            return Object.entries(fields).filter(([field]) => !excludedFields.includes(field));
        });
}

test('every field that can conflict has a label', () => {
    const unlabelledFields = listConflictingFields().filter(([field]) => !(field in labels.fields));

    assert.deepEqual(
        unlabelledFields.map(([field]) => field),
        [],
    );
});

test('every enum value that can conflict has a label', () => {
    const enumValues = listConflictingFields().flatMap(([, schema]) => {
        const jsonSchema = z.toJSONSchema(schema);
        return jsonSchema.enum ?? jsonSchema.anyOf?.[0].enum ?? [];
    });

    assert.ok(enumValues.includes('needs_retry'));
    assert.deepEqual(
        enumValues.filter((value) => value !== null && !(value in labels.options)),
        [],
    );
});

for (const [table, field, record, expectedValue] of [
    ['patients', 'notes', { notes: '2026-03-01' }, { kind: 'text', value: '2026-03-01' }],
    ['patients', 'dob', { dob: '2016-03-01' }, { kind: 'date', value: '2016-03-01' }],
    ['patients', 'sex', { sex: 'unstated' }, { kind: 'option', value: 'unstated' }],
    ['patients', 'phone', { phone: null }, { kind: 'empty' }],
    ['assignments', 'dueDate', { dueDate: '2026-03-01' }, { kind: 'date', value: '2026-03-01' }],
    ['programmes', 'disorderId', { disorderId: crypto.randomUUID() }, { kind: 'unknownRecord' }],
    ['resources', 'mediaUrl', { mediaUrl: `/media/${crypto.randomUUID()}` }, { kind: 'uploadedFile' }],
    ['questions', 'correctIndex', { options: ['No', 'Yes'], correctIndex: 1 }, { kind: 'text', value: 'Yes' }],
]) {
    test(`${table}.${field} is described as ${expectedValue.kind}`, () => {
        assert.deepEqual(describeFieldValue(table, field, record, new MemoryRecords()), expectedValue);
    });
}

test('an assignment is named by its patient and its resource', () => {
    const records = new MemoryRecords();
    const patient = records.addRecord('patients', { firstName: 'Rui', lastName: 'Costa' });
    const resource = records.addRecord('resources', { title: 'Sleep quiz' });
    const assignment = records.addRecord('assignments', { patientId: patient.id, resourceId: resource.id });

    assert.deepEqual(listRecordNames({ ...assignment, table: 'assignments' }, records), ['Rui Costa', 'Sleep quiz']);
});

test('a conflict whose value is the current one again is not listed', () => {
    const records = new MemoryRecords();
    const patient = records.addRecord('patients', { notes: 'Same' });

    assert.deepEqual(listConflictsWith(records, 'patients', patient, { notes: 'Same' }), []);
});

test('restoring the other value saves it and settles the conflict', () => {
    const records = new MemoryRecords();
    const question = records.addRecord('questions', { options: ['A', 'B'], correctIndex: 0 });
    const otherValues = { options: ['A', 'B', 'C'], correctIndex: 2 };
    const [openConflict] = listConflictsWith(records, 'questions', question, otherValues);

    const changes = buildRestoreOtherValues(openConflict).map(({ id, fields }) => [id, fields]);

    assert.deepEqual(changes, [
        [question.id, otherValues],
        ['conflict-1', { deleted: true }],
    ]);
});

test('keeping the current value only settles the conflict', () => {
    const records = new MemoryRecords();
    const patient = records.addRecord('patients', { notes: 'Current' });
    const [openConflict] = listConflictsWith(records, 'patients', patient, { notes: 'Other' });

    const changes = buildKeepCurrentValues(openConflict).map(({ id, fields }) => [id, fields]);

    assert.deepEqual(changes, [['conflict-1', { deleted: true }]]);
});
