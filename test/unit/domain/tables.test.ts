import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getLatestCalendarDate } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import { getTable, TABLE_NAMES } from '@/domain/tables';
import { findBirthDateIssue } from '@/domain/tables/patientTables';

describe('TABLES', () => {
    it('lists each table after the tables that it refers to', () => {
        TABLE_NAMES.forEach((name, index) => {
            const { parent, references } = getTable(name);
            for (const { table } of parent ? [parent, ...references] : references) {
                assert.ok(TABLE_NAMES.slice(0, index).includes(table), `${name} must follow ${table}`);
            }
        });
    });
});

describe('deriveId', () => {
    it('returns the id that stored records already have', () => {
        assert.equal(deriveId('clinicSettings'), 'a2c3b94e-649e-5456-92b9-45e0ed6e4544');
    });
});

describe('findBirthDateIssue', () => {
    it('rejects tomorrow', () => {
        assert.equal(findBirthDateIssue({ dob: '2027-03-11' }, { today: '2027-03-10' })?.reason, 'date_in_future');
    });

    it('accepts, on the server, a date that has begun only east of UTC', () => {
        const today = getLatestCalendarDate(new Date('2027-03-10T12:00:00Z'));
        assert.equal(findBirthDateIssue({ dob: '2027-03-11' }, { today }), null);
    });
});
