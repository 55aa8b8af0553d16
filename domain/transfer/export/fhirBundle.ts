// Builds one patient's record as a FHIR R4 Bundle. Every reference resolves within the Bundle.

import type { Bundle } from '@medplum/fhirtypes';

import { getTreatmentPlan } from '@/domain/patients/treatmentPlan';
import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';
import { buildAppointmentResource, buildPlanResources } from '@/domain/transfer/export/fhirCare';
import { buildEducationResources } from '@/domain/transfer/export/fhirEducation';
import { toFullUrl } from '@/domain/transfer/export/fhirElements';
import { buildAssessmentObservation } from '@/domain/transfer/export/fhirObservations';
import {
    buildDisorderConditions,
    buildHealthRecordResources,
    buildPatientResource,
} from '@/domain/transfer/export/fhirPatient';

/** `records` must include the bulk tier. Absent elements are `undefined`, which `JSON.stringify` leaves out. */
export function buildFhirBundle(patient: TRecord<'patients'>, records: IRecordReader, now: Date): Bundle {
    const plan = getTreatmentPlan(patient.id, records);
    const resources = [
        buildPatientResource(patient),
        ...buildHealthRecordResources(patient),
        ...buildDisorderConditions(patient.id, records),
        ...(plan ? buildPlanResources(plan) : []),
        ...records.listByRoot('appointments', patient.id).map(buildAppointmentResource),
        ...records
            .listByRoot('assessments', patient.id)
            .map((assessment) => buildAssessmentObservation(assessment, records)),
        ...buildEducationResources(patient.id, records),
    ];
    return {
        resourceType: 'Bundle',
        type: 'collection',
        timestamp: now.toISOString(),
        entry: resources.map((resource) => ({ fullUrl: resource.id && toFullUrl(resource.id), resource })),
    };
}
