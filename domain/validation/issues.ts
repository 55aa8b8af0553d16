// One language-neutral description of an invalid value. Forms translate it, and the server returns it.

import type { z } from 'zod';

const REASON_DESCRIPTIONS = {
    required: 'is required',
    invalid: 'has an invalid type or format',
    name_too_short: 'must have at least {limit} characters',
    too_short: 'must have at least {limit} characters',
    too_long: 'must have at most {limit} characters',
    too_small: 'must be at least {limit}',
    too_large: 'must be at most {limit}',
    too_few: 'must have at least {limit} items',
    too_many: 'must have at most {limit} items',
    not_integer: 'must be an integer',
    unsupported_character: 'contains a NUL character or an unpaired surrogate',
    invalid_date: 'must be an ISO 8601 date or instant from 1900 to 2199',
    date_in_future: 'must not be in the future',
    invalid_diagnosis_code: 'must be a letter, 2 digits, an optional "." and up to 4 characters, such as F41.1',
    invalid_media_url: 'must be an https URL or a /media/<id> path',
    correct_index_out_of_range: 'must be the index of one of the options',
    translation_option_count: 'must have as many options as the question',
    range_inverted: 'must be greater than minValue',
    outside_range: 'must lie between minValue and maxValue',
    unknown_field: 'is not a field of this table',
    immutable_field: 'cannot change after the record is created',
} as const;

export type TIssueReason = keyof typeof REASON_DESCRIPTIONS;

export interface IValueIssue {
    reason: TIssueReason;
    limit?: number;
}

export interface IFieldIssue extends IValueIssue {
    field: string;
}

const MINIMUM_REASONS: Record<string, TIssueReason> = { string: 'too_short', array: 'too_few' };
const MAXIMUM_REASONS: Record<string, TIssueReason> = { string: 'too_long', array: 'too_many' };

/** Builds the second argument of zod's `refine`, so that `toValueIssue` can recover `reason` and `limit`. */
export function reportIssue(reason: TIssueReason, limit?: number): { params: IValueIssue; abort: true } {
    return { params: { reason, limit }, abort: true };
}

export function toValueIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): IValueIssue {
    switch (issue.code) {
        case 'custom':
            return (issue.params as IValueIssue | undefined) ?? { reason: 'invalid' };
        case 'too_small':
            if (issue.origin === 'string' && issue.minimum === 1) {
                return { reason: 'required' };
            }
            return { reason: MINIMUM_REASONS[issue.origin] ?? 'too_small', limit: Number(issue.minimum) };
        case 'too_big':
            return { reason: MAXIMUM_REASONS[issue.origin] ?? 'too_large', limit: Number(issue.maximum) };
        case 'invalid_format':
            return { reason: issue.format.startsWith('date') ? 'invalid_date' : 'invalid' };
        case 'invalid_type':
            if (issue.expected === 'int') {
                return { reason: 'not_integer' };
            }
            return { reason: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
        default:
            return { reason: 'invalid' };
    }
}

/** Describes `issue` for an API client. The value itself is left out, since it may be patient data. */
export function describeFieldIssue(issue: IFieldIssue): string {
    return `Field "${issue.field}" ${REASON_DESCRIPTIONS[issue.reason].replace('{limit}', String(issue.limit))}.`;
}
