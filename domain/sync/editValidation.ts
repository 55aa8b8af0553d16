// Validates the fields of an edit against its table's description. Each function throws an EditError.

import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { createFieldError } from '@/domain/sync/editError';
import { combineFields } from '@/domain/sync/fieldGroups';
import { getTable, type TTableName, type TUntypedFields } from '@/domain/tables';
import type { IValidationContext } from '@/domain/tables/defineTable';
import { toValueIssue } from '@/domain/validation/issues';

/** A client may send a whole record as `fields`. The server sets these keys itself. */
const IGNORED_KEYS = new Set(['id', 'ownerId', 'rootId', 'updatedAt', 'stamp']);
const MAX_REPORTED_NAME_LENGTH = 80;

const deletedField = z.boolean();
const defaultsByTable = new Map<TTableName, TUntypedFields>();

/** `toValueIssue` needs the input of an issue. Reporting it slows every parse, so only a failed one is repeated with it. */
export function parseReportingInput<TOutput>(
    schema: z.ZodType<TOutput>,
    input: unknown,
): z.ZodSafeParseResult<TOutput> {
    const result = schema.safeParse(input);
    return result.success ? result : schema.safeParse(input, { reportInput: true });
}

function parseField(table: TTableName, field: string, value: unknown): unknown {
    const schemas = getTable(table).fields;
    if (field !== 'deleted' && !Object.hasOwn(schemas, field)) {
        throw createFieldError({ field: field.slice(0, MAX_REPORTED_NAME_LENGTH), reason: 'unknown_field' });
    }
    const schema = field === 'deleted' ? deletedField : schemas[field];
    const result = parseReportingInput(schema, value);
    if (!result.success) {
        throw createFieldError({ field, ...toValueIssue(result.error.issues[0]) });
    }
    return result.data;
}

function isImmutable(table: TTableName, field: string): boolean {
    const { parent, immutableFields, isAppendOnly } = getTable(table);
    return isAppendOnly ? field !== 'enteredInError' : field === parent?.field || immutableFields.includes(field);
}

/** Returns the normalized values of `fields`, without metadata keys and undefined values. */
export function parseFields(table: TTableName, fields: TUntypedFields): TUntypedFields {
    const parsedFields: TUntypedFields = {};
    for (const [field, value] of Object.entries(fields)) {
        if (value !== undefined && !IGNORED_KEYS.has(field)) {
            parsedFields[field] = parseField(table, field, value);
        }
    }
    return parsedFields;
}

export function getDefaultFields(table: TTableName): TUntypedFields {
    let defaults = defaultsByTable.get(table);
    if (!defaults) {
        const entries = Object.entries(getTable(table).fields)
            .map(([field, schema]): [string, unknown] => [field, schema.safeParse(undefined).data])
            .filter(([, value]) => value !== undefined);
        defaults = { ...Object.fromEntries(entries), deleted: false };
        defaultsByTable.set(table, defaults);
    }
    return defaults;
}

/** Checks that the parsed `fields`, with the table's defaults, make a complete and valid record. */
export function validateCreate(table: TTableName, fields: TUntypedFields, context: IValidationContext): void {
    const description = getTable(table);
    const recordFields = combineFields(getDefaultFields(table), fields);
    const missingField = Object.keys(description.fields).find((field) => recordFields[field] === undefined);
    if (missingField) {
        throw createFieldError({ field: missingField, reason: 'required' });
    }
    if (description.isAppendOnly && fields.deleted === true) {
        throw createFieldError({ field: 'deleted', reason: 'immutable_field' });
    }
    const issue = description.findIssue?.(recordFields, context);
    if (issue) {
        throw createFieldError(issue);
    }
}

/** Checks that the parsed `fields` may be written over `record`. An issue that `record` already has is ignored. */
export function validateUpdate(
    table: TTableName,
    record: TUntypedFields,
    fields: TUntypedFields,
    context: IValidationContext,
): void {
    for (const [field, value] of Object.entries(fields)) {
        if (isImmutable(table, field) && !isEqual(value, record[field])) {
            throw createFieldError({ field, reason: 'immutable_field' });
        }
    }
    const { findIssue } = getTable(table);
    const issue = findIssue?.({ ...record, ...fields }, context);
    if (issue && (issue.field in fields || !findIssue?.(record, context))) {
        throw createFieldError(issue);
    }
}
