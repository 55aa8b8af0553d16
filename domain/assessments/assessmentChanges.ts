// Records, corrects and invalidates assessments, and updates their history events.

import { findEditedScale } from '@/domain/assessments/scale';
import { buildHistoryCorrections, buildHistoryEvent, listHistory } from '@/domain/history';
import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

type TAssessment = TRecord<'assessments'>;

interface IAssessmentInput {
    patientId: string;
    original?: TAssessment;
    values: Pick<TAssessment, 'title' | 'score' | 'date' | 'notes'>;
}

export function buildAssessmentEvent(
    { id, patientId, title, score }: Pick<TAssessment, 'id' | 'patientId' | 'title' | 'score'>,
    context: IChangeContext,
): IChange {
    const detail = { action: 'assessment_recorded' as const, title, score: score ?? undefined };
    return buildHistoryEvent({ patientId, sourceId: id, detail }, context);
}

/** A corrected title or score replaces the assessment's history event. */
export function buildAssessmentSave(
    { patientId, original, values }: IAssessmentInput,
    context: IChangeContext,
): IChange[] {
    const measureId = findEditedScale(values.title, original, context.records).measure?.id ?? null;
    const fields = { ...values, measureId };
    if (!original) {
        const id = context.createId();
        return [
            buildCreate('assessments', id, { ...fields, patientId, recordedAt: context.now.toISOString() }),
            buildAssessmentEvent({ ...fields, id, patientId }, context),
        ];
    }
    const update = buildUpdate('assessments', original, fields);
    if (original.title === values.title && original.score === values.score) {
        return [update];
    }
    return [
        update,
        ...buildHistoryCorrections({ patientId, sourceId: original.id, enteredInError: true }, context),
        buildAssessmentEvent({ ...original, ...fields }, context),
    ];
}

/** The assessment stays visible, and leaves every chart and trend. Its flags are not affected. */
export function buildAssessmentInvalidation(assessment: TAssessment, context: IChangeContext): IChange[] {
    const { id, patientId } = assessment;
    return [
        buildUpdate('assessments', assessment, { enteredInError: true }),
        ...buildHistoryCorrections({ patientId, sourceId: id, enteredInError: true }, context),
    ];
}

/** Restores the assessment's history events, except those of a title or score that a correction has replaced. */
export function buildAssessmentReinstatement(assessment: TAssessment, { records }: IChangeContext): IChange[] {
    const events = listHistory(assessment.patientId, records).filter(({ sourceId }) => sourceId === assessment.id);
    const latestScoreEvent = events.find(({ kind }) => kind === 'assessment');
    return [
        buildUpdate('assessments', assessment, { enteredInError: false }),
        ...events
            .filter((event) => event.kind !== 'assessment' || event === latestScoreEvent)
            .map((event) => buildUpdate('historyEvents', event, { enteredInError: false })),
    ];
}
