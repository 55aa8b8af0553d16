// Looks up a diagnosis code exactly, and ranks codes by how well their title and keywords match a disorder's name.

import MiniSearch from 'minisearch';

import type { IReferenceCode, IReferenceInfo } from '@/domain/api/reference';
import { normalizeSearchText } from '@/domain/search';
import { normalizeDiagnosisCode } from '@/domain/validation/fields';
import { HttpError } from '@/server/http/httpError';
import { loadReferenceEntries, type IReferenceEntry } from '@/server/reference/referenceData';

const MAX_SUGGESTION_COUNT = 5;
/** A result whose score is below this fraction of the best score is not suggested. */
const MIN_RELATIVE_SCORE = 0.4;
/** Shorter terms are abbreviations, such as MS or OA, and must match a whole word. */
const MIN_PREFIX_LENGTH = 4;
/** Keywords hold the everyday names that clinicians type, and titles the formal ones. */
const KEYWORD_BOOST = 3;
/** A name rarely gives severity or side, so the code for the unspecified form is the likeliest. */
const UNSPECIFIED_BOOST = 1.5;
const UNSPECIFIED_TITLE_PATTERN = /\b(unspecified|uncomplicated|without complications)$/;

/** Words that occur in the names of unrelated conditions. */
const STOP_WORDS = new Set(
    'a and in of the with disease disorder problem problems syndrome con de del el en la y enfermedad problemas sindrome trastorno'.split(
        ' ',
    ),
);

interface IReferenceIndex {
    /** Throws a 404 HttpError for an unknown code. */
    getInfo(code: string): IReferenceInfo;
    suggestCodes(name: string): IReferenceCode[];
}

function splitTerms(text: string): string[] {
    return normalizeSearchText(text)
        .split(/[^\p{L}\p{N}]+/u)
        .filter((term) => !STOP_WORDS.has(term));
}

export function loadReferenceIndex(): IReferenceIndex {
    const entries = loadReferenceEntries();
    const entriesByCode = new Map(entries.map((entry) => [entry.code, entry]));
    const searchIndex = new MiniSearch<IReferenceEntry>({
        idField: 'code',
        fields: ['title', 'keywords'],
        tokenize: splitTerms,
    });
    searchIndex.addAll(entries);

    function getInfo(typedCode: string): IReferenceInfo {
        const entry = entriesByCode.get(normalizeDiagnosisCode(typedCode));
        if (!entry) {
            throw new HttpError(404, 'not_found', 'The reference data has no entry for "code".');
        }
        return { code: entry.code, title: entry.title, summary: entry.summary };
    }

    function suggestCodes(name: string): IReferenceCode[] {
        const results = searchIndex.search(name, {
            boost: { keywords: KEYWORD_BOOST },
            prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
            boostDocument: (code: string) =>
                UNSPECIFIED_TITLE_PATTERN.test(getInfo(code).title) ? UNSPECIFIED_BOOST : 1,
        });
        return results
            .slice(0, MAX_SUGGESTION_COUNT)
            .filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE)
            .map(({ id }) => getInfo(id as string))
            .map(({ code, title }) => ({ code, title }));
    }

    return { getInfo, suggestCodes };
}
