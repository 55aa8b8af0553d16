// Synced records about the account itself: its settings, kept conflict values and permanent erasures.

import { z } from 'zod';

import { deriveId } from '@/domain/ids';
import { defineTable } from '@/domain/tables/defineTable';
import { idField, instantField, labelField, lineField } from '@/domain/validation/fields';

/** The id of each clinician's only `clinicSettings` record. */
export const CLINIC_SETTINGS_ID = deriveId('clinicSettings');

export const clinicSettings = defineTable({
    fields: {
        crisisContact: lineField.default(''),
    },
});

/**
 * A value that lost to a concurrent edit. Only the server creates one, with the `rootId` of the record in conflict.
 * A device resolves it by setting `deleted`.
 */
export const conflicts = defineTable({
    fields: {
        table: labelField,
        recordId: idField,
        fields: z.record(z.string(), z.unknown()),
        editedAt: instantField,
    },
    immutableFields: ['table', 'recordId', 'fields', 'editedAt'],
});

/** Permanently removes every record whose root is `patientId`, and remains as the tombstone that tells each device. */
export const patientErasures = defineTable({
    fields: {
        patientId: idField,
    },
    isAppendOnly: true,
});
