// Converts the education that a patient was given to FHIR: a Procedure for each assignment, and an Observation for
// each result.

import type { Observation, Procedure } from '@medplum/fhirtypes';

import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';
import { toHl7Concept, toReference, toText } from '@/domain/transfer/export/fhirElements';

const EDUCATION_CATEGORY = { coding: [{ system: 'http://snomed.info/sct', code: '409073007', display: 'Education' }] };

const PROCEDURE_STATUSES: Record<TRecord<'assignments'>['status'], Procedure['status']> = {
    assigned: 'preparation',
    in_progress: 'in-progress',
    completed: 'completed',
};

function buildProcedure(assignment: TRecord<'assignments'>, resource: TRecord<'resources'> | undefined): Procedure {
    return {
        resourceType: 'Procedure',
        id: assignment.id,
        status: PROCEDURE_STATUSES[assignment.status],
        category: EDUCATION_CATEGORY,
        code: resource && { text: toText(resource.title) },
        subject: toReference(assignment.patientId),
        performedDateTime: assignment.completedAt ?? undefined,
    };
}

function buildResultObservation(
    result: TRecord<'activityResults'>,
    patientId: string,
    hasProcedure: boolean,
): Observation {
    return {
        resourceType: 'Observation',
        id: result.id,
        partOf: hasProcedure ? [toReference(result.assignmentId)] : undefined,
        status: result.enteredInError ? 'entered-in-error' : 'final',
        category: [toHl7Concept('observation-category', 'survey')],
        code: { text: toText(result.title) ?? 'Activity result' },
        subject: toReference(patientId),
        effectiveDateTime: result.finishedAt,
        valueQuantity: { value: result.scorePct, unit: '%', system: 'http://unitsofmeasure.org', code: '%' },
        interpretation: [{ text: result.passed ? 'Passed' : 'Not passed' }],
    };
}

/** Leaves out withdrawn assignments, and questionnaires, which are exported as assessments. */
export function buildEducationResources(patientId: string, records: IRecordReader): (Procedure | Observation)[] {
    const procedures = records.listByRoot('assignments', patientId).flatMap((assignment) => {
        const resource = records.getRecord('resources', assignment.resourceId);
        return resource?.activityKind === 'questionnaire' ? [] : [buildProcedure(assignment, resource)];
    });
    const procedureIds = new Set(procedures.map(({ id }) => id));
    const observations = records
        .listByRoot('activityResults', patientId)
        .map((result) => buildResultObservation(result, patientId, procedureIds.has(result.assignmentId)));
    return [...procedures, ...observations];
}
