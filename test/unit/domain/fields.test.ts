import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
    calendarDateField,
    diagnosisCodeField,
    instantField,
    mediaUrlField,
    personNameField,
    textField,
} from '@/domain/validation/fields';
import { toValueIssue } from '@/domain/validation/issues';

function getIssueReason(schema, value) {
    const result = schema.safeParse(value);
    return result.success ? null : toValueIssue(result.error.issues[0]).reason;
}

describe('personNameField', () => {
    for (const name of ["D'Arcy-Núñez", '司马', '=1+1 Smith', '<b>Lee', '𠮷田', 'a'.repeat(80), '𠮷'.repeat(80)]) {
        it(`keeps ${name.slice(0, 12)} unchanged`, () => assert.equal(personNameField.parse(name), name));
    }

    it('trims before it counts', () => assert.equal(getIssueReason(personNameField, ' O '), 'name_too_short'));
    it('counts an astral character once', () => assert.equal(getIssueReason(personNameField, '𠮷'), 'name_too_short'));
    it('requires a value', () => assert.equal(getIssueReason(personNameField, '  '), 'required'));
    it('rejects 81 characters', () => assert.equal(getIssueReason(personNameField, 'a'.repeat(81)), 'too_long'));
});

describe('textField', () => {
    it('rejects a NUL character', () => assert.equal(getIssueReason(textField, 'a\0b'), 'unsupported_character'));
    it('rejects an unpaired surrogate', () =>
        assert.equal(getIssueReason(textField, '\ud83d'), 'unsupported_character'));
    it('accepts a surrogate pair', () => assert.equal(textField.parse('🙂'), '🙂'));
});

describe('diagnosisCodeField', () => {
    const expectedCodes = { f411: 'F41.1', ' f41.1': 'F41.1', i10: 'I10', 'I10.': 'I10', s060x0a: 'S06.0X0A' };
    for (const [input, expected] of Object.entries(expectedCodes)) {
        it(`normalizes "${input}" to ${expected}`, () => assert.equal(diagnosisCodeField.parse(input), expected));
    }

    for (const input of ['41.1', 'F4', 'FF1.1', 'F41.12345', '']) {
        it(`rejects "${input}"`, () =>
            assert.equal(getIssueReason(diagnosisCodeField, input), 'invalid_diagnosis_code'));
    }
});

describe('calendarDateField', () => {
    it('accepts a leap day', () => assert.equal(calendarDateField.parse('2024-02-29'), '2024-02-29'));

    for (const input of ['2023-02-29', '0079-04-07', '07/04/1979']) {
        it(`rejects ${input}`, () => assert.equal(getIssueReason(calendarDateField, input), 'invalid_date'));
    }
});

describe('instantField', () => {
    it('converts an offset to UTC', () => {
        assert.equal(instantField.parse('2027-03-14T09:00:00-05:00'), '2027-03-14T14:00:00.000Z');
    });

    it('rejects text that is no instant', () => assert.equal(getIssueReason(instantField, 'soon'), 'invalid_date'));
});

describe('mediaUrlField', () => {
    for (const url of ['https://clinic.example/video.mp4', '/media/6f1c3f0e-8a57-4d0b-9b52-3c7a4be1d209']) {
        it(`accepts ${url}`, () => assert.equal(mediaUrlField.parse(url), url));
    }

    for (const url of ['http://clinic.example/video.mp4', '//clinic.example/video.mp4', '/account']) {
        it(`rejects ${url}`, () => assert.equal(getIssueReason(mediaUrlField, url), 'invalid_media_url'));
    }
});
