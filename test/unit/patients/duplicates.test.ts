import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findDuplicatePatient } from '@/domain/patients/duplicates';

const PATIENT = { id: 'rui', firstName: 'Rui', lastName: 'Costa', dob: '2016-03-01' };
const records = { listRecords: () => [PATIENT] };

test('finds the same name in another case', () => {
    assert.equal(findDuplicatePatient({ firstName: 'rui', lastName: 'costa', dob: PATIENT.dob }, records), PATIENT);
});

test('another birth date is another person', () => {
    assert.equal(findDuplicatePatient({ firstName: 'Rui', lastName: 'Costa', dob: '2016-01-03' }, records), undefined);
});

test('a patient is not their own duplicate', () => {
    assert.equal(findDuplicatePatient(PATIENT, records), undefined);
});
