import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parseContent, parseField, readContent } from '@/test/support/importFiles';

const PATIENT = {
    resourceType: 'Patient',
    id: 'ana',
    name: [{ family: 'Ruiz', given: ['Ana'] }],
    birthDate: '1979-07-24',
};
const subject = { reference: 'Patient/ana' };

function buildPatientJson(elements: object) {
    return JSON.stringify({ ...PATIENT, ...elements });
}

function buildBundleJson(resources: object[]) {
    const entry = resources.map((resource, index) => ({ fullUrl: `urn:uuid:entry-${index}`, resource }));
    return JSON.stringify({ resourceType: 'Bundle', type: 'collection', entry });
}

function buildCondition(text: string, elements: object = {}) {
    return { resourceType: 'Condition', subject, code: { text }, ...elements };
}

function buildStatus(code: string) {
    return { coding: [{ code }] };
}

describe('Patient', () => {
    test('uses the official name', async () => {
        const name = [
            { use: 'maiden', family: 'Soto', given: ['Ana'] },
            { use: 'official', family: 'Ruiz', given: ['Ana'] },
        ];
        assert.deepEqual(await parseField(buildPatientJson({ name }), 'lastName'), ['Ruiz']);
    });

    test('splits a name that has only text', async () => {
        assert.deepEqual(await parseField(buildPatientJson({ name: [{ text: 'Rui Costa' }] }), 'lastName'), ['Costa']);
    });

    test('uses the current phone number with the best rank', async () => {
        const telecom = [
            { system: 'email', value: 'ana@clinic.example', rank: 1 },
            { system: 'phone', value: '0100', use: 'old', rank: 1 },
            { system: 'phone', value: '0300', rank: 3 },
            { system: 'phone', value: '0200', rank: 2 },
        ];
        assert.deepEqual(await parseField(buildPatientJson({ telecom }), 'phone'), ['0200']);
    });

    test('a birth year alone needs a fix', async () => {
        assert.deepEqual(await parseField(buildPatientJson({ birthDate: '1979' }), 'dob'), ['incomplete_date']);
    });

    test('a Patient without usable elements is a row to fix', async () => {
        const content = buildBundleJson([{ resourceType: 'Patient', name: 7 }, PATIENT]);
        assert.deepEqual(await parseField(content, 'lastName'), ['required', 'Ruiz']);
    });

    test('either deceased element marks the patient', async () => {
        const elements = [{ deceasedBoolean: true }, { deceasedDateTime: '2020' }, { deceasedBoolean: false }];
        const { rows } = await parseContent(buildBundleJson(elements.map((element) => ({ ...PATIENT, ...element }))));
        assert.deepEqual(
            rows.map((row) => row.isDeceased),
            [true, true, false],
        );
    });
});

describe('health record', () => {
    test('takes only active conditions', async () => {
        const content = buildBundleJson([
            PATIENT,
            buildCondition('Asthma', { clinicalStatus: buildStatus('active') }),
            buildCondition('Migraine'),
            buildCondition('Sprain', { clinicalStatus: buildStatus('resolved') }),
            buildCondition('Cough', { abatementDateTime: '2020-01-01' }),
            buildCondition('Diabetes', { verificationStatus: buildStatus('refuted') }),
        ]);
        assert.deepEqual(await parseField(content, 'conditions'), ['Asthma\nMigraine']);
    });

    test('gives each patient their own items', async () => {
        const content = buildBundleJson([
            PATIENT,
            { ...PATIENT, id: 'rui' },
            buildCondition('Asthma', { subject: { reference: 'urn:uuid:entry-1' } }),
            buildCondition('Migraine', { subject: { reference: 'https://ehr.example/Patient/ana/_history/2' } }),
            buildCondition('Diabetes', { subject: { reference: 'Patient/someone-else' } }),
        ]);
        assert.deepEqual(await parseField(content, 'conditions'), ['Migraine', 'Asthma']);
    });

    test('takes active medications, by concept or by reference', async () => {
        const request = { resourceType: 'MedicationRequest', subject, status: 'active' };
        const content = buildBundleJson([
            PATIENT,
            { ...request, medicationCodeableConcept: { coding: [{ display: 'Salbutamol' }] } },
            { ...request, medicationReference: { reference: 'Medication/one' } },
            { ...request, status: 'stopped', medicationCodeableConcept: { text: 'Ibuprofen' } },
            { ...request, doNotPerform: true, medicationCodeableConcept: { text: 'Aspirin' } },
            { resourceType: 'Medication', id: 'one', code: { text: 'Metformin' } },
        ]);
        assert.deepEqual(await parseField(content, 'medications'), ['Salbutamol\nMetformin']);
    });

    test('an allergy without a name is still recorded', async () => {
        const content = buildBundleJson([PATIENT, { resourceType: 'AllergyIntolerance', patient: subject }]);
        assert.deepEqual(await parseField(content, 'allergies'), ['(not named in the imported file)']);
    });
});

describe('refusals', () => {
    const cases = [
        ['truncated JSON', '{"resourceType": "Pat', 'invalid_json'],
        ['JSON that is not FHIR', '[{"firstName": "Ana"}]', 'not_fhir'],
        ['a Bundle without a Patient', buildBundleJson([buildCondition('Asthma')]), 'no_patients'],
    ];
    for (const [description, content, reason] of cases) {
        test(`refuses ${description}`, async () => {
            await assert.rejects(readContent(content), { reason });
        });
    }
});

describe('Patients that share an id', () => {
    const OTHER_PATIENT = { ...PATIENT, name: [{ family: 'Costa', given: ['Rui'] }] };

    function buildNestedBundleJson(resourceLists: object[][]) {
        return buildBundleJson(resourceLists.map((resources) => JSON.parse(buildBundleJson(resources))));
    }

    test('each keeps the conditions of its own nested Bundle', async () => {
        const json = buildNestedBundleJson([
            [PATIENT, buildCondition('Asthma')],
            [OTHER_PATIENT, buildCondition('Gout')],
        ]);
        assert.deepEqual(await parseField(json, 'conditions'), ['Asthma', 'Gout']);
    });

    test('each keeps the conditions of its own server', async () => {
        const entry = [
            { fullUrl: 'https://a.example/fhir/Patient/ana', resource: PATIENT },
            { fullUrl: 'https://a.example/fhir/Condition/1', resource: buildCondition('Asthma') },
            { fullUrl: 'https://b.example/fhir/Patient/ana', resource: OTHER_PATIENT },
        ];
        assert.deepEqual(await parseField(JSON.stringify({ resourceType: 'Bundle', entry }), 'conditions'), [
            'Asthma',
            '',
        ]);
    });

    test('a repeated Patient has the conditions of all its copies in its first row', async () => {
        const json = buildNestedBundleJson([
            [PATIENT, buildCondition('Asthma')],
            [PATIENT, buildCondition('Gout')],
        ]);
        assert.equal((await parseField(json, 'conditions'))[0], 'Asthma\nGout');
    });
});
