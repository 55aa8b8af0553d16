// Converts an assessment to a FHIR Observation. A questionnaire's total and items carry their LOINC codes.

import type { Observation, ObservationComponent } from '@medplum/fhirtypes';

import { findScale } from '@/domain/assessments/scale';
import type { IInstrument } from '@/domain/instruments/instruments';
import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';
import {
    LOINC_SYSTEM,
    toHl7Concept,
    toList,
    toNotes,
    toReference,
    toText,
} from '@/domain/transfer/export/fhirElements';

const SCORE_UNIT = { unit: 'score', system: 'http://unitsofmeasure.org', code: '{score}' };

function buildItemComponents(instrument: IInstrument, answers: (number | null)[]): ObservationComponent[] {
    return answers.slice(0, instrument.itemCount).map((answerIndex, itemIndex) => {
        const code = {
            coding: [{ system: LOINC_SYSTEM, code: instrument.loinc.itemCodes[itemIndex] }],
            text: instrument.text.en.items[itemIndex],
        };
        return answerIndex === null
            ? { code, dataAbsentReason: toHl7Concept('data-absent-reason', 'asked-declined') }
            : { code, valueInteger: instrument.optionScores[answerIndex] };
    });
}

export function buildAssessmentObservation(assessment: TRecord<'assessments'>, records: IRecordReader): Observation {
    const { score } = assessment;
    const { instrument, measure } = findScale(assessment, records);
    const unit = instrument ? SCORE_UNIT : { unit: toText(measure?.unit) };
    return {
        resourceType: 'Observation',
        id: assessment.id,
        status: assessment.enteredInError ? 'entered-in-error' : 'final',
        category: [toHl7Concept('observation-category', 'survey')],
        code: {
            coding: instrument && [{ system: LOINC_SYSTEM, code: instrument.loinc.totalCode }],
            text: toText(assessment.title),
        },
        subject: toReference(assessment.patientId),
        effectiveDateTime: assessment.date,
        valueQuantity: score === null ? undefined : { value: score, ...unit },
        dataAbsentReason: score === null ? toHl7Concept('data-absent-reason', 'unknown') : undefined,
        note: toNotes([assessment.notes]),
        component: instrument && toList(buildItemComponents(instrument, assessment.answers ?? [])),
    };
}
