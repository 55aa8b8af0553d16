// How the Disorder tab groups and filters the library.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { listUsedLabels } from '@/domain/disorders/disorderGroups';
import { countResourcesByType, listDisorderRows, listResourceRows } from '@/domain/disorders/libraryRows';
import { FORMAT_FIELDS } from '@/domain/resources/format';
import { MemoryRecords } from '@/test/support/memoryRecords';

function formatRows(rows) {
    return rows.map((row) => row.disorder?.name ?? row.resource?.title ?? `# ${row.label}`);
}

describe('library rows', () => {
    const records = new MemoryRecords();
    const panic = records.addRecord('disorders', {
        name: 'Pánico',
        category: 'anxiety',
        symptomTags: ['Worry', 'fear'],
    });
    const anxiety = records.addRecord('disorders', {
        name: 'GAD',
        category: 'Anxiety',
        symptomTags: ['worry'],
        code: 'F41.1',
    });
    records.addRecord('disorders', { name: 'Asthma', category: 'Lungs' });
    records.addRecord('resources', { disorderId: panic.id, title: 'Panic quiz' });
    records.addRecord('resources', { disorderId: anxiety.id, title: 'Worry quiz' });
    records.addRecord('resources', { disorderId: anxiety.id, title: 'Worry article', ...FORMAT_FIELDS.article });

    it('groups by category, ignoring case', () => {
        assert.deepEqual(formatRows(listDisorderRows('category', '', records)), [
            '# Anxiety',
            'GAD',
            'Pánico',
            '# Lungs',
            'Asthma',
        ]);
    });

    it('lists a disorder under each of its symptoms, and untagged ones last', () => {
        const rows = listDisorderRows('symptom', '', records);

        assert.deepEqual(formatRows(rows), ['# fear', 'Pánico', '# worry', 'GAD', 'Pánico', '# ', 'Asthma']);
    });

    it('searches names, ignoring case and accents', () => {
        assert.deepEqual(formatRows(listDisorderRows('category', 'PANIC', records)), ['# anxiety', 'Pánico']);
    });

    it('searches codes', () => {
        assert.deepEqual(formatRows(listDisorderRows('category', 'f41', records)), ['# Anxiety', 'GAD']);
    });

    it('shows only the searched symptom', () => {
        assert.deepEqual(formatRows(listDisorderRows('symptom', 'worry', records)), ['# worry', 'GAD', 'Pánico']);
    });

    it('lists one type of resource for all disorders', () => {
        const rows = listResourceRows({ type: 'activity', disorderId: null, query: '' }, records);

        assert.deepEqual(formatRows(rows), ['# GAD', 'Worry quiz', '# Pánico', 'Panic quiz']);
    });

    it('lists one type of resource for the selected disorder', () => {
        const rows = listResourceRows({ type: 'activity', disorderId: panic.id, query: '' }, records);

        assert.deepEqual(formatRows(rows), ['# Pánico', 'Panic quiz']);
    });

    it('counts resources by type', () => {
        assert.deepEqual(countResourcesByType(null, records), { activity: 2, video: 0, document: 1 });
        assert.deepEqual(countResourcesByType(panic.id, records), { activity: 1, video: 0, document: 0 });
    });

    it('suggests the most used tag first', () => {
        assert.deepEqual(listUsedLabels(records.listRecords('disorders'), 'symptom'), ['worry', 'fear']);
    });
});
