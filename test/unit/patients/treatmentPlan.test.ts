import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildPlanUpdate, EMPTY_PLAN, getTreatmentPlan } from '@/domain/patients/treatmentPlan';
import { buildUpdate } from '@/domain/records';
import { MemoryRecords } from '@/test/support/memoryRecords';

const fields = { ...EMPTY_PLAN, goals: 'Sleep seven hours' };

function createPlan() {
    const records = new MemoryRecords();
    const patientId = records.addRecord('patients').id;
    records.runBuilder(buildPlanUpdate, { patientId, original: undefined, fields });
    return { records, patientId, plan: getTreatmentPlan(patientId, records) };
}

describe('buildPlanUpdate', () => {
    it('adds a plan_updated event', () => {
        assert.deepEqual(
            createPlan()
                .records.listRecords('historyEvents')
                .map(({ kind }) => kind),
            ['plan_updated'],
        );
    });

    it('changes nothing when the values are the same', () => {
        const { records, patientId, plan } = createPlan();
        assert.deepEqual(records.runBuilder(buildPlanUpdate, { patientId, original: plan, fields }), []);
    });

    it('shows a plan that is written after an API client deleted the previous one', () => {
        const { records, patientId, plan } = createPlan();
        records.applyChanges([buildUpdate('treatmentPlans', plan, { deleted: true })]);
        records.runBuilder(buildPlanUpdate, {
            patientId,
            original: undefined,
            fields: { ...EMPTY_PLAN, goals: 'Walk daily' },
        });
        assert.equal(getTreatmentPlan(patientId, records).goals, 'Walk daily');
    });

    it('keeps the goals of a plan that synced while the empty form was open', () => {
        const { records, patientId } = createPlan();
        records.runBuilder(buildPlanUpdate, {
            patientId,
            original: undefined,
            fields: { ...EMPTY_PLAN, interventions: 'CBT-I' },
        });
        const plans = records.listRecords('treatmentPlans').map(({ goals, interventions }) => [goals, interventions]);
        assert.deepEqual(plans, [['Sleep seven hours', 'CBT-I']]);
    });
});
