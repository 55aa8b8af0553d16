import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { TUntypedRecord } from '@/domain/tables';
import { decodeShard, encodeShard } from '@/services/records/shardEncoding';

function buildRecord(id: string, fields: object): TUntypedRecord {
    const updatedAt = '2026-01-01T00:00:00.000Z';
    return { id, ownerId: 'owner-1', rootId: 'root-1', stamp: 1, updatedAt, deleted: false, ...fields };
}

function roundTripRecords(records: TUntypedRecord[]): TUntypedRecord[] {
    return decodeShard(JSON.parse(JSON.stringify(encodeShard(records))));
}

test('a shard preserves the type and content of every JSON value', () => {
    const values = [0, '0', '', false, 'false', null, 'null', -1, 1.5, [], '[]', ['a'], { nested: [1] }];
    const records = values.map((value, index) => buildRecord(`id-${index}`, { value }));
    assert.deepEqual(roundTripRecords(records), records);
});

test('a field that only some records have stays absent from the others', () => {
    const records = [buildRecord('id-1', { first: 'a' }), buildRecord('id-2', { second: null })];
    assert.deepEqual(roundTripRecords(records), records);
});

test('a value that repeats across records and fields is stored once', () => {
    const records = ['id-1', 'id-2'].map((id) => buildRecord(id, { patientId: 'root-1' }));
    assert.equal(JSON.stringify(encodeShard(records)).match(/root-1/g)?.length, 1);
});

test('equal arrays in different records are stored once', () => {
    const records = ['id-1', 'id-2'].map((id) => buildRecord(id, { questions: [{ prompt: 'Which inhaler?' }] }));
    assert.equal(JSON.stringify(encodeShard(records)).match(/Which inhaler/g)?.length, 1);
});
