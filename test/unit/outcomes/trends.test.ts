import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildAssessmentInvalidation, buildAssessmentSave } from '@/domain/assessments/assessmentChanges';
import { buildMeasureDeletion, buildMeasureSave } from '@/domain/assessments/measures';
import { findEditedScale, findScale, findScoreIssue } from '@/domain/assessments/scale';
import { listComparisons, listTrends, listWorsenedScaleNames } from '@/domain/assessments/trends';
import { MemoryRecords } from '@/test/support/memoryRecords';

const PEAK_FLOW = {
    name: 'Peak flow',
    unit: 'L/min',
    minValue: 50,
    maxValue: 800,
    betterDirection: 'higher',
    target: 450,
};

/** Records each [title, score] pair one day after the one before it. */
function createPatient(entries) {
    const records = new MemoryRecords();
    const measure = records.addRecord('measures', PEAK_FLOW);
    const patientId = records.addRecord('patients').id;
    entries.forEach(([title, score], index) => {
        const values = { title, score, date: `2026-02-0${index + 1}`, notes: '' };
        records.runBuilder(buildAssessmentSave, { patientId, values });
    });
    return { records, measure, patientId, getTrends: () => listTrends(patientId, records) };
}

const describeComparisons = (trend) => listComparisons(trend).map(({ since, change }) => `${change} since ${since}`);

describe('listTrends', () => {
    it('groups titles that differ in case or spacing', () => {
        const { getTrends } = createPatient([
            ['Berg balance', 40],
            ['berg  Balance', 44],
            ['Pain', 3],
        ]);
        assert.deepEqual(
            getTrends().map(({ scores }) => scores.map(({ score }) => score)),
            [[3], [40, 44]],
        );
    });

    it('keeps one chart for a title whose measure has been deleted', () => {
        const { records, measure, patientId, getTrends } = createPatient([['Peak flow', 300]]);
        records.runBuilder(buildMeasureDeletion, measure);
        records.addRecord('assessments', { patientId, title: 'Peak flow', score: 320 });
        assert.equal(getTrends().length, 1);
    });

    for (const [unit, expectedCount] of [
        ['L/min', 1],
        ['L/s', 2],
    ]) {
        it(`makes ${expectedCount} charts for two measures of one name, in L/min and ${unit}`, () => {
            const { records, patientId, getTrends } = createPatient([['Peak flow', 300]]);
            const measureId = records.addRecord('measures', { ...PEAK_FLOW, unit }).id;
            records.addRecord('assessments', { patientId, measureId, title: 'Peak flow', score: 320 });
            assert.equal(getTrends().length, expectedCount);
        });
    }

    it('follows a renamed measure', () => {
        const { records, measure, getTrends } = createPatient([['peak flow', 300]]);
        records.runBuilder(buildMeasureSave, { original: measure, fields: { ...PEAK_FLOW, name: 'PEF' } });
        assert.equal(getTrends()[0].scale.name, 'PEF');
    });
});

describe('listComparisons', () => {
    it('makes none from one score', () => {
        assert.deepEqual(describeComparisons(createPatient([['PHQ-9', 12]]).getTrends()[0]), []);
    });

    it('reports a relapse that is still better than the first score', () => {
        const [trend] = createPatient([
            ['PHQ-9', 20],
            ['phq9', 5],
            ['PHQ 9', 11],
        ]).getTrends();
        assert.deepEqual(describeComparisons(trend), ['improved since first', 'worse since previous']);
    });

    it("uses a measure's better direction", () => {
        const [trend] = createPatient([
            ['Peak flow', 300],
            ['Peak flow', 380],
        ]).getTrends();
        assert.deepEqual(describeComparisons(trend), ['improved since first']);
    });

    it('does not classify the change of a title that has no direction', () => {
        assert.deepEqual(
            describeComparisons(
                createPatient([
                    ['Weight', 70],
                    ['Weight', 80],
                ]).getTrends()[0],
            ),
            [],
        );
    });
});

describe('listWorsenedScaleNames', () => {
    const WORSENING = [
        ['GAD-7', 8],
        ['GAD-7', 12],
    ];

    it('names a reliably worse instrument', () => {
        const { records, patientId } = createPatient(WORSENING);
        assert.deepEqual(listWorsenedScaleNames(patientId, records), ['GAD-7']);
    });

    it('ignores a score entered in error', () => {
        const { records, patientId, getTrends } = createPatient(WORSENING);
        records.runBuilder(buildAssessmentInvalidation, getTrends()[0].assessments[0]);
        assert.deepEqual(listWorsenedScaleNames(patientId, records), []);
    });
});

describe('findScoreIssue', () => {
    it('refuses a fractional questionnaire total', () => {
        assert.equal(findScoreIssue(9.5, findScale({ title: 'PHQ-9' }, new MemoryRecords())).reason, 'not_integer');
    });

    it('checks a corrected score against the range of a measure that has been renamed', () => {
        const { records, measure, getTrends } = createPatient([['Peak flow', 300]]);
        records.runBuilder(buildMeasureSave, { original: measure, fields: { ...PEAK_FLOW, name: 'PEF' } });
        const scale = findEditedScale('Peak flow', getTrends()[0].assessments[0], records);
        assert.equal(findScoreIssue(3000, scale).reason, 'too_large');
    });

    for (const [score, expected] of [
        [49, 'too_small'],
        [50, undefined],
        [800, undefined],
        [801, 'too_large'],
    ]) {
        it(`reports ${expected} for a peak flow of ${score}`, () => {
            const scale = findScale({ title: 'Peak flow' }, createPatient([]).records);
            assert.equal(findScoreIssue(score, scale)?.reason, expected);
        });
    }
});

describe('buildAssessmentSave', () => {
    it('replaces the history event of a corrected score', () => {
        const { records, patientId, getTrends } = createPatient([['Pain', 30]]);
        const [original] = getTrends()[0].assessments;
        const values = { title: 'Pain', score: 3, date: original.date, notes: '' };
        records.runBuilder(buildAssessmentSave, { patientId, original, values });
        const events = records
            .listRecords('historyEvents')
            .map(({ detail, enteredInError }) => [detail.score, enteredInError]);
        assert.deepEqual(events, [
            [30, true],
            [3, false],
        ]);
    });
});
