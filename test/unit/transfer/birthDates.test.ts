import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parseContent, parseField } from '@/test/support/importFiles';

function buildCsv(dates: string[]) {
    return ['Name;DOB', ...dates.map((date) => `Ana Ruiz;${date}`)].join('\n');
}

describe('spellings', () => {
    const spellings = [
        '1979-07-24',
        '1979/7/24',
        '19790724',
        '24071979',
        '24/07/1979',
        '7/24/1979',
        '24.07.1979',
        '24-Jul-79',
        '24JUL1979',
        'July 24th, 1979',
        'Tuesday, 24 July 1979',
        '24 de julio de 1979',
        '1979年7月24日',
        '1979-07-24T23:30:00-10:00',
        '7/24/1979 12:00:00 AM',
        '29060',
    ];
    for (const spelling of spellings) {
        test(`reads ${spelling}`, async () => {
            assert.deepEqual(await parseField(buildCsv([spelling]), 'dob'), ['1979-07-24']);
        });
    }
});

describe('dates that need a fix', () => {
    const reasonsByDate = {
        '': 'required',
        '1979': 'incomplete_date',
        '1979-07': 'incomplete_date',
        'July 1979': 'incomplete_date',
        '24/07/19': 'ambiguous_century',
        '15/06/26': 'ambiguous_century',
        '30/02/1979': 'unreadable_date',
        '1879-07-24': 'unreadable_date',
        'about 40': 'unreadable_date',
        '2026-06-16': 'date_in_future',
    };
    for (const [date, reason] of Object.entries(reasonsByDate)) {
        test(`reports "${date}" as ${reason}`, async () => {
            assert.deepEqual(await parseField(buildCsv([date]), 'dob'), [reason]);
        });
    }

    test('a two-digit year that would be in the future is in the last century', async () => {
        assert.deepEqual(await parseField(buildCsv(['16/06/26']), 'dob'), ['1926-06-16']);
    });
});

describe('day or month first', () => {
    test('one day-first date settles the column', async () => {
        assert.deepEqual(await parseField(buildCsv(['04/07/1979', '25/12/1980']), 'dob'), ['1979-07-04', '1980-12-25']);
    });

    test('one month-first date settles the column', async () => {
        assert.deepEqual(await parseField(buildCsv(['04/07/1979', '12/25/1980']), 'dob'), ['1979-04-07', '1980-12-25']);
    });

    test('a column of ambiguous dates raises the question and yields no date', async () => {
        const { ambiguousDateText, rows } = await parseContent(buildCsv(['04/07/1979', '1980-12-25']));
        assert.deepEqual([ambiguousDateText, rows[0].patient.dob], ['04/07/1979', '']);
    });

    test('a column that contradicts itself leaves only its ambiguous dates open', async () => {
        const dates = await parseField(buildCsv(['25/12/1980', '12/25/1980', '04/07/1979']), 'dob');
        assert.deepEqual(dates, ['1980-12-25', '1980-12-25', 'ambiguous_date_order']);
    });

    test('the answer settles the column', async () => {
        assert.deepEqual(await parseField(buildCsv(['04/07/1979']), 'dob', { dateOrder: 'monthFirst' }), [
            '1979-04-07',
        ]);
    });

    test('a date whose day equals its month raises no question', async () => {
        assert.equal((await parseContent(buildCsv(['05/05/1979']))).ambiguousDateText, null);
    });

    test('a column with a leading two-digit year is not read as day first', async () => {
        assert.deepEqual(await parseField(buildCsv(['79-07-24', '15-07-28']), 'dob'), [
            '1979-07-24',
            'ambiguous_century',
        ]);
    });
});
