// Serves the bundled reference data: a code's summary, and codes that fit a name.

import { Router } from 'express';
import { z } from 'zod';

import type { ICodeSuggestionsResponse } from '@/domain/api/reference';
import { labelField } from '@/domain/validation/fields';
import { parseInput } from '@/server/http/parseInput';
import { loadReferenceIndex } from '@/server/reference/referenceIndex';

const infoQuerySchema = z.object({ code: z.string() });
const suggestionQuerySchema = z.object({ name: labelField });

export function createReferenceRouter(): Router {
    const referenceIndex = loadReferenceIndex();
    const router = Router();

    router.get('/reference', (request, response) => {
        const { code } = parseInput(infoQuerySchema, request.query);
        response.json(referenceIndex.getInfo(code));
    });

    router.get('/reference/suggestions', (request, response) => {
        const { name } = parseInput(suggestionQuerySchema, request.query);
        response.json({ suggestions: referenceIndex.suggestCodes(name) } satisfies ICodeSuggestionsResponse);
    });

    return router;
}
