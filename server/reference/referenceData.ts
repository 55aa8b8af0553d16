// Loads the diagnosis codes and their summaries from content/reference.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { IReferenceInfo } from '@/domain/api/reference';
import { diagnosisCodeField } from '@/domain/validation/fields';

const REFERENCE_DIRECTORY = 'content/reference';

const referenceFileSchema = z.array(
    z.strictObject({
        summary: z.string().min(1),
        keywords: z.array(z.string().min(1)).min(1),
        codes: z.array(z.strictObject({ code: diagnosisCodeField, title: z.string().min(1) })).min(1),
    }),
);

export interface IReferenceEntry extends IReferenceInfo {
    keywords: string[];
}

/** Returns one entry for each code. Throws when a file does not match the schema. */
export function loadReferenceEntries(): IReferenceEntry[] {
    return readdirSync(REFERENCE_DIRECTORY)
        .filter((fileName) => fileName.endsWith('.json'))
        .map((fileName) => readFileSync(path.join(REFERENCE_DIRECTORY, fileName), 'utf8'))
        .flatMap((json) => referenceFileSchema.parse(JSON.parse(json)))
        .flatMap(({ summary, keywords, codes }) =>
            codes.map(({ code, title }) => ({ code, title, summary, keywords })),
        );
}
