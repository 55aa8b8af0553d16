// The parts of FHIR R4 resources that the import reads. An element of the wrong type is treated as absent, so that one
// faulty Patient becomes a row to fix and does not refuse the file.

import { z } from 'zod';

function createOptional<TSchema extends z.ZodType>(schema: TSchema): z.ZodCatch<z.ZodOptional<TSchema>> {
    return schema.optional().catch(undefined);
}

/** Accepts a single value in place of an array. */
function createList<TSchema extends z.ZodType>(schema: TSchema): z.ZodType<z.output<TSchema>[]> {
    return z
        .preprocess((value) => (Array.isArray(value) ? value : [value]) as unknown[], z.array(schema))
        .default([])
        .catch([]);
}

const textSchema = createOptional(z.string());
const referenceSchema = createOptional(z.object({ reference: textSchema, display: textSchema }));
const periodSchema = createOptional(z.object({ end: textSchema }));

/** Releases before R4 wrote some statuses as a bare code. */
const conceptSchema = createOptional(
    z.preprocess(
        (value) => (typeof value === 'string' ? { coding: [{ code: value }] } : value),
        z.object({ text: textSchema, coding: createList(z.object({ code: textSchema, display: textSchema })) }),
    ),
);

export const envelopeSchema = z.object({
    resourceType: z.string(),
    id: textSchema,
    entry: createList(z.object({ fullUrl: textSchema, resource: z.unknown().optional() }).catch({})),
    contained: createList(z.unknown()),
});

export const patientSchema = z.object({
    name: createList(
        z.object({
            use: textSchema,
            text: textSchema,
            family: createList(z.string()),
            given: createList(z.string().nullable()),
            period: periodSchema,
        }),
    ),
    birthDate: textSchema,
    gender: textSchema,
    telecom: createList(
        z.object({
            system: textSchema,
            value: createOptional(z.union([z.string(), z.number().transform(String)])),
            use: textSchema,
            rank: createOptional(z.number()),
            period: periodSchema,
        }),
    ),
    deceasedBoolean: createOptional(z.union([z.boolean(), z.stringbool()])),
    deceasedDateTime: textSchema,
    communication: createList(z.object({ language: conceptSchema, preferred: createOptional(z.boolean()) })),
});

/** An AllergyIntolerance, Condition, MedicationRequest, MedicationStatement or Medication. */
export const clinicalResourceSchema = z.object({
    subject: referenceSchema,
    patient: referenceSchema,
    code: conceptSchema,
    clinicalStatus: conceptSchema,
    verificationStatus: conceptSchema,
    status: textSchema,
    doNotPerform: createOptional(z.boolean()),
    medicationCodeableConcept: conceptSchema,
    medicationReference: referenceSchema,
    reaction: createList(z.object({ substance: conceptSchema })),
});

export type TFhirConcept = z.output<typeof conceptSchema>;
export type TFhirPatient = z.output<typeof patientSchema>;
export type TFhirClinicalResource = z.output<typeof clinicalResourceSchema>;
