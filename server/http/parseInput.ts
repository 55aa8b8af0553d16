// Validates a request's body or query against a zod schema.

import type { z } from 'zod';

import { describeFieldIssue, toValueIssue } from '@/domain/validation/issues';
import { HttpError } from '@/server/http/httpError';

/** Returns the parsed `input`, or throws a 400 that names the first invalid field. */
export function parseInput<TSchema extends z.ZodType>(schema: TSchema, input: unknown): z.output<TSchema> {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) {
        return result.data;
    }
    const [firstIssue] = result.error.issues;
    const issue = { field: firstIssue.path.join('.') || 'body', ...toValueIssue(firstIssue) };
    throw new HttpError(400, 'invalid_request', describeFieldIssue(issue), { issue });
}
