// Parses sync requests. A malformed edit is refused alone, so the push schema leaves `edits` unparsed.

import { z } from 'zod';

import type { IEdit } from '@/domain/api/sync';
import { BYTES_PER_MEGABYTE, MAX_PUSH_EDIT_COUNT } from '@/domain/limits';
import { EditError } from '@/domain/sync/editError';
import { parseFields, parseReportingInput } from '@/domain/sync/editValidation';
import { combineFields, pickFields } from '@/domain/sync/fieldGroups';
import { TABLE_NAMES } from '@/domain/tables';
import { createTextField, idField } from '@/domain/validation/fields';
import { describeFieldIssue, toValueIssue } from '@/domain/validation/issues';

export const MAX_PAGE_RECORD_COUNT = 5_000;
/** A page ends with the record that reaches this size. */
export const MAX_PAGE_BYTES = 3 * BYTES_PER_MEGABYTE;
export const MAX_LOOKAHEAD_PAGE_COUNT = 20;

const MAX_CLIENT_ID_LENGTH = 128;

const clientIdField = createTextField(MAX_CLIENT_ID_LENGTH).min(1);
const stampField = z.int().min(0);
const integerParameter = z.string().regex(/^\d+$/).transform(Number);
/** Any year is accepted, since a device's clock can be arbitrarily wrong. */
const deviceTimeField = z.iso.datetime({ offset: true });

const editSchema = z.object({
    editId: clientIdField,
    table: z.enum(TABLE_NAMES),
    id: idField,
    updatedAt: deviceTimeField,
    base: stampField.nullish().transform((base) => base || null),
    fields: z.record(z.string(), z.unknown()),
    ifAbsent: z.boolean().optional(),
    origin: z.object({ deviceId: clientIdField, sequence: z.int() }).optional(),
    receipt: z.object({ timeMs: z.int().min(0), stamp: stampField.nullable() }).optional(),
    baseDigests: z.record(z.string(), idField).optional(),
});

export const pushRequestSchema = z.object({
    sentAt: deviceTimeField,
    edits: z.array(z.unknown()).max(MAX_PUSH_EDIT_COUNT),
    lastSeen: stampField.default(0),
});

export const pullQuerySchema = z.object({
    since: integerParameter.pipe(stampField).default(0),
    lastSeen: integerParameter.pipe(stampField).default(0),
    tier: z.enum(['summary', 'bulk']).optional(),
    limit: integerParameter.pipe(z.int().min(1).max(MAX_PAGE_RECORD_COUNT)).default(MAX_PAGE_RECORD_COUNT),
    layout: z.literal('columns').optional(),
    lookahead: integerParameter.pipe(z.int().max(MAX_LOOKAHEAD_PAGE_COUNT)).default(0),
});

export type TParsedPushRequest = z.output<typeof pushRequestSchema>;
export type TParsedPullQuery = z.output<typeof pullQuerySchema>;

/** Throws an EditError. */
export function parseEdit(input: unknown): IEdit {
    const result = parseReportingInput(editSchema, input);
    if (!result.success) {
        const [issue] = result.error.issues;
        const field = issue.path.join('.') || 'edit';
        throw new EditError('invalid_edit', describeFieldIssue({ field, ...toValueIssue(issue) }));
    }
    const { table, baseDigests } = result.data;
    const fields = parseFields(table, result.data.fields);
    return combineFields<IEdit>(result.data, {
        fields,
        baseDigests: baseDigests && pickFields(baseDigests, Object.keys(fields)),
    });
}
