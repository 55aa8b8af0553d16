// Converts a patient's details, health record and disorders to FHIR resources.

import type { AllergyIntolerance, Condition, MedicationStatement, Patient } from '@medplum/fhirtypes';

import { deriveId } from '@/domain/ids';
import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';
import { listLines, toHl7Concept, toReference, toText } from '@/domain/transfer/export/fhirElements';

const ICD_10_CM_SYSTEM = 'http://hl7.org/fhir/sid/icd-10-cm';
const LANGUAGE_SYSTEM = 'urn:ietf:bcp:47';

export function buildPatientResource(patient: TRecord<'patients'>): Patient {
    const phone = toText(patient.phone);
    return {
        resourceType: 'Patient',
        id: patient.id,
        name: [{ use: 'official', family: toText(patient.lastName), given: listLines(patient.firstName) }],
        telecom: phone ? [{ system: 'phone', value: phone }] : undefined,
        gender: patient.sex === 'unstated' ? 'unknown' : patient.sex,
        birthDate: patient.dob,
        communication: [
            { language: { coding: [{ system: LANGUAGE_SYSTEM, code: patient.preferredLanguage }] }, preferred: true },
        ],
    };
}

/** The health record is free text, so each line becomes one resource that has text and no code. */
export function buildHealthRecordResources(
    patient: TRecord<'patients'>,
): (AllergyIntolerance | Condition | MedicationStatement)[] {
    const subject = toReference(patient.id);
    return [
        ...listLines(patient.allergies).map((text): AllergyIntolerance => ({
            resourceType: 'AllergyIntolerance',
            id: deriveId('AllergyIntolerance', patient.id, text),
            clinicalStatus: toHl7Concept('allergyintolerance-clinical', 'active'),
            code: { text },
            patient: subject,
        })),
        ...listLines(patient.conditions).map((text): Condition => ({
            resourceType: 'Condition',
            id: deriveId('Condition', patient.id, text),
            clinicalStatus: toHl7Concept('condition-clinical', 'active'),
            code: { text },
            subject,
        })),
        ...listLines(patient.medications).map((text): MedicationStatement => ({
            resourceType: 'MedicationStatement',
            id: deriveId('MedicationStatement', patient.id, text),
            status: 'active',
            medicationCodeableConcept: { text },
            subject,
        })),
    ];
}

export function buildDisorderConditions(patientId: string, records: IRecordReader): Condition[] {
    return records.listByRoot('patientDisorders', patientId).map((link) => {
        const disorder = records.getRecord('disorders', link.disorderId);
        return {
            resourceType: 'Condition',
            id: link.id,
            clinicalStatus: toHl7Concept('condition-clinical', link.status),
            category: [toHl7Concept('condition-category', 'problem-list-item')],
            code: disorder && {
                coding: disorder.code ? [{ system: ICD_10_CM_SYSTEM, code: disorder.code }] : undefined,
                text: toText(disorder.name),
            },
            subject: toReference(patientId),
            recordedDate: link.assignedAt,
        };
    });
}
