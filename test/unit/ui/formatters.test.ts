// Dates, ages and sizes as people read them.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { I18N_BY_LANGUAGE } from '@/locales/i18n';
import { createFormatters } from '@/services/formatting/formatters';
import { getInitials } from '@/services/formatting/initials';

const english = createFormatters('en-GB', I18N_BY_LANGUAGE.en.t);
const spanish = createFormatters('es-419', I18N_BY_LANGUAGE.es.t);

beforeEach(() => {
    process.env.TZ = 'America/New_York';
});

test('a calendar date reads the same after the device changes time zone', () => {
    for (const timeZone of ['Pacific/Auckland', 'Pacific/Honolulu']) {
        process.env.TZ = timeZone;
        assert.equal(english.formatLongDate('2016-03-01'), '1 March 2016');
    }
});

test('a date is worded in the language of its formatters', () => {
    assert.equal(spanish.formatLongDate('2016-03-01'), '1 de marzo de 2016');
});

test('an instant shows local time on both sides of a daylight saving transition', () => {
    assert.equal(english.formatTime('2027-03-13T19:30:00.000Z'), '14:30');
    assert.equal(english.formatTime('2027-03-15T18:30:00.000Z'), '14:30');
});

test('a relative date follows the local day of an instant', () => {
    assert.equal(english.formatRelativeDate('2027-01-09T03:00:00.000Z', '2027-01-08'), 'Today');
    assert.equal(spanish.formatRelativeDate('2027-01-09T06:00:00.000Z', '2027-01-08'), 'Mañana');
});

test('a relative date shows the year only when it differs', () => {
    assert.equal(english.formatRelativeDate('2027-03-01', '2027-01-08'), '1 Mar');
    assert.equal(english.formatRelativeDate('2026-03-01', '2027-01-08'), '1 Mar 2026');
});

test('an age increases on the birthday', () => {
    assert.equal(english.formatAge('1980-03-01', '2027-02-28'), '46 years');
    assert.equal(english.formatAge('1980-03-01', '2027-03-01'), '47 years');
});

test("an infant's age is in months or days", () => {
    assert.equal(spanish.formatAge('2025-07-08', '2027-01-08'), '18 meses');
    assert.equal(english.formatAge('2027-01-07', '2027-01-08'), '1 day');
});

test('a relative time uses its largest whole unit', () => {
    const now = new Date('2027-01-08T12:00:00Z');
    assert.equal(english.formatRelativeTime('2027-01-08T11:59:30Z', now), 'just now');
    assert.equal(english.formatRelativeTime('2027-01-08T10:30:00Z', now), '1 hour ago');
    assert.equal(spanish.formatRelativeTime('2027-01-05T10:30:00Z', now), 'hace 3 días');
});

test('a byte size uses binary multiples, as the media limits do', () => {
    assert.deepEqual([0, 1536, 25 * 1_048_576].map(english.formatByteSize), ['0 B', '1.5 KB', '25 MB']);
});

test('initials are letters in any script', () => {
    assert.deepEqual(["ana maría D'Arcy", '司马', '=1+1 Smith', 'Ñandú Øre'].map(getInitials), ['AD', '司', 'S', 'ÑØ']);
});

test('initials exclude titles and credentials', () => {
    const names = ['Dr. Ada Reyes', 'Dra Ana Ruiz', 'Ada Reyes, MD', 'Dr. Reyes', 'Drew Ruiz'];

    assert.deepEqual(names.map(getInitials), ['AR', 'AR', 'AR', 'R', 'DR']);
});
