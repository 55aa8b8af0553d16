// Describes the value of any field from its schema, so that a conflict can show it without ids or enum values.

import { z } from 'zod';

import { parseMediaId } from '@/domain/media/mediaUrl';
import type { IRecordReader } from '@/domain/records';
import { getRecordName } from '@/domain/review/recordName';
import { getTable, type TFields, type TTableName, type TUntypedFields } from '@/domain/tables';
import { calendarDateField, idField, instantField } from '@/domain/validation/fields';

export interface IProgrammeItemValue {
    title: string | null;
    dueAfterDays: number;
    repeatEveryDays: number | null;
    occurrenceCount: number;
}

export type TFieldValue =
    | { kind: 'empty' | 'uploadedFile' | 'unknownRecord' }
    | { kind: 'text' | 'option' | 'date' | 'instant'; value: string }
    | { kind: 'number'; value: number }
    | { kind: 'boolean'; value: boolean }
    | { kind: 'programmeItems'; value: IProgrammeItemValue[] };

function unwrapSchema(schema: unknown): unknown {
    return schema instanceof z.ZodDefault || schema instanceof z.ZodNullable ? unwrapSchema(schema.unwrap()) : schema;
}

/** Lists the text inside nested lists and objects, without the addresses of uploaded files. */
function listTexts(value: unknown): string[] {
    if (typeof value === 'object' && value !== null) {
        return Object.values(value).flatMap(listTexts);
    }
    return typeof value === 'string' && value !== '' && !parseMediaId(value) ? [value] : [];
}

function describeText(text: string | null | undefined): TFieldValue {
    return text ? { kind: 'text', value: text } : { kind: 'empty' };
}

function describeString(table: TTableName, field: string, value: string, records: IRecordReader): TFieldValue {
    const { fields, references } = getTable(table);
    const schema = unwrapSchema(fields[field]);
    if (schema === idField) {
        const reference = references.find((candidate) => candidate.field === field);
        const name = reference && getRecordName(reference.table, value, records);
        return name ? describeText(name) : { kind: 'unknownRecord' };
    }
    if (schema === calendarDateField) {
        return { kind: 'date', value };
    }
    if (schema === instantField) {
        return { kind: 'instant', value };
    }
    if (schema instanceof z.ZodEnum) {
        return { kind: 'option', value };
    }
    return field === 'mediaUrl' && parseMediaId(value) ? { kind: 'uploadedFile' } : describeText(value);
}

/** Returns null unless `field` needs more than its schema to be understood. */
function describeSpecialField(field: string, record: TUntypedFields, records: IRecordReader): TFieldValue | null {
    switch (field) {
        case 'correctIndex': {
            const { options, correctIndex } = record as TFields<'questions'>;
            return describeText(options[correctIndex]);
        }
        case 'figures':
            return describeText((record as TFields<'resources'>).figures.map(({ name }) => name).join('\n'));
        case 'answers':
            return describeText((record as TFields<'assessments'>).answers?.map((answer) => answer ?? '–').join(', '));
        case 'items': {
            const items = (record as TFields<'programmes'>).items.map(({ resourceId, ...schedule }) => ({
                title: getRecordName('resources', resourceId, records),
                ...schedule,
            }));
            return { kind: 'programmeItems', value: items };
        }
        default:
            return null;
    }
}

export function describeFieldValue(
    table: TTableName,
    field: string,
    record: TUntypedFields,
    records: IRecordReader,
): TFieldValue {
    const specialValue = describeSpecialField(field, record, records);
    if (specialValue !== null) {
        return specialValue;
    }
    const value = record[field];
    switch (typeof value) {
        case 'string':
            return describeString(table, field, value, records);
        case 'number':
            return { kind: 'number', value };
        case 'boolean':
            return { kind: 'boolean', value };
        default:
            return describeText(listTexts(value).join('\n'));
    }
}
