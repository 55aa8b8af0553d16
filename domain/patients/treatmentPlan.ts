// A patient's one treatment plan.

import { buildHistoryEvent } from '@/domain/history';
import { deriveId } from '@/domain/ids';
import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareDescending } from '@/domain/sorting';
import type { TFields, TRecord } from '@/domain/tables';

type TPlanFields = Omit<TFields<'treatmentPlans'>, 'patientId'>;

export const EMPTY_PLAN: TPlanFields = { goals: '', interventions: '', reviewDate: null };

interface IPlanUpdate {
    patientId: string;
    original: TRecord<'treatmentPlans'> | undefined;
    fields: TPlanFields;
}

/** An API client can create a plan under an id of its own, so the plan edited last is the patient's plan. */
export function getTreatmentPlan(patientId: string, records: IRecordReader): TRecord<'treatmentPlans'> | undefined {
    return records.listByRoot('treatmentPlans', patientId).sort(compareDescending((plan) => plan.updatedAt))[0];
}

export function isReviewDue({ reviewDate }: Pick<TPlanFields, 'reviewDate'>, today: string): boolean {
    return reviewDate !== null && reviewDate <= today;
}

/** An API client can delete the plan. A creation under its id would leave it deleted, so it is restored instead. */
function buildPlanCreation(patientId: string, fields: TPlanFields, records: IRecordReader): IChange {
    const id = deriveId('treatmentPlans', patientId);
    const plan = records.getRecord('treatmentPlans', id);
    return plan?.deleted
        ? buildUpdate('treatmentPlans', plan, { ...fields, deleted: false })
        : buildCreate('treatmentPlans', id, { patientId, ...fields });
}

/** Returns no change, and so no history event, when `fields` equal the plan's. */
export function buildPlanUpdate({ patientId, original, fields }: IPlanUpdate, context: IChangeContext): IChange[] {
    const previous = original ?? EMPTY_PLAN;
    const fieldNames = Object.keys(EMPTY_PLAN) as (keyof TPlanFields)[];
    if (fieldNames.every((name) => fields[name] === previous[name])) {
        return [];
    }
    const planChange = original
        ? buildUpdate('treatmentPlans', original, fields)
        : buildPlanCreation(patientId, fields, context.records);
    const detail = { action: 'plan_updated' as const };
    return [planChange, buildHistoryEvent({ patientId, sourceId: planChange.id, detail }, context)];
}
