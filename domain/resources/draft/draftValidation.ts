// Validates the fields that a draft's format uses, each with the schema of the table field that it is saved to.

import { z } from 'zod';

import { MAX_ITEM_COUNT, MIN_OPTION_COUNT } from '@/domain/limits';
import { findVideoUrlIssue, parseMediaId } from '@/domain/media/mediaUrl';
import {
    getItemTextPath,
    hasText,
    isItemTranslated,
    listQuestionTexts,
    listTextVersions,
    type IQuestionDraft,
    type IResourceDraft,
    type TItemListName,
} from '@/domain/resources/draft/resourceDraft';
import { exerciseSteps, questions, resources } from '@/domain/tables/libraryTables';
import { articleField, labelField, lineField, mediaUrlField, percentField } from '@/domain/validation/fields';
import { reportIssue, toValueIssue } from '@/domain/validation/issues';

type TFieldCheck = [path: string, value: unknown, schema: z.ZodType];

const itemListSchema = z.array(z.unknown()).min(1).max(MAX_ITEM_COUNT);
const videoUrlSchema = mediaUrlField.refine(
    (url) => parseMediaId(url) !== null || findVideoUrlIssue(url) === null,
    reportIssue('invalid_media_url'),
);
const correctOptionSchema = z.boolean().refine(Boolean, reportIssue('correct_index_out_of_range'));

function listQuestionChecks(question: IQuestionDraft, path: string, draft: IResourceDraft): TFieldCheck[] {
    const texts = listQuestionTexts(question);
    const versions = listTextVersions({ hasTranslation: isItemTranslated(texts, draft) });
    if (!hasText(texts, versions)) {
        return [];
    }
    const { prompt, options, reason, points, correctIndex } = question;
    const allIndexes = [...options.keys()];
    const filledIndexes = allIndexes.filter((index) => hasText([options[index]], versions));
    const checkedIndexes =
        filledIndexes.length < MIN_OPTION_COUNT ? allIndexes.slice(0, MIN_OPTION_COUNT) : filledIndexes;
    return [
        ...versions.flatMap((version): TFieldCheck[] => [
            [`${path}.prompt.${version}`, prompt[version], questions.fields.prompt],
            [`${path}.reason.${version}`, reason[version], questions.fields.reason],
            ...checkedIndexes.map((index): TFieldCheck => [
                `${path}.options.${index}.${version}`,
                options[index][version],
                questions.fields.options.element,
            ]),
        ]),
        [`${path}.correctIndex`, correctIndex !== null && filledIndexes.includes(correctIndex), correctOptionSchema],
        [`${path}.points`, points, questions.fields.points],
    ];
}

function listStepChecks(draft: IResourceDraft): TFieldCheck[][] {
    return draft.steps.map(({ text }, index) => {
        const versions = listTextVersions({ hasTranslation: isItemTranslated([text], draft) });
        return hasText([text], versions)
            ? versions.map((version) => [`steps.${index}.text.${version}`, text[version], exerciseSteps.fields.text])
            : [];
    });
}

/** `checksByItem` holds an empty array for a blank item. When every item is blank, the first one's text is required. */
function listActivityChecks(
    draft: IResourceDraft,
    listName: TItemListName,
    checksByItem: TFieldCheck[][],
): TFieldCheck[] {
    const filledItems = checksByItem.filter((checks) => checks.length > 0);
    const isEveryItemBlank = checksByItem.length > 0 && filledItems.length === 0;
    return [
        ['passMarkPct', draft.passMarkPct, percentField],
        isEveryItemBlank
            ? [getItemTextPath(listName, 0), '', lineField.min(1)]
            : [listName, filledItems, itemListSchema],
        ...filledItems.flat(),
    ];
}

function listFormatChecks(draft: IResourceDraft): TFieldCheck[] {
    const sourceNoteCheck: TFieldCheck = ['sourceNote', draft.sourceNote, resources.fields.sourceNote];
    switch (draft.format) {
        case 'quiz':
            return listActivityChecks(
                draft,
                'questions',
                draft.questions.map((question, index) => listQuestionChecks(question, `questions.${index}`, draft)),
            );
        case 'exercise':
            return listActivityChecks(draft, 'steps', listStepChecks(draft));
        case 'questionnaire':
            return [['instrumentId', draft.instrumentId, labelField]];
        case 'video':
            return listTextVersions(draft).map((version) => [
                `video.${version}`,
                draft.video[version].mediaUrl,
                version === 'original' ? videoUrlSchema : videoUrlSchema.nullable(),
            ]);
        case 'pdf':
            return [['pdf.original', draft.pdf.original.mediaUrl, mediaUrlField], sourceNoteCheck];
        case 'article':
            return [
                ...listTextVersions(draft).map((version): TFieldCheck => [
                    `articleMarkdown.${version}`,
                    draft.articleMarkdown[version],
                    version === 'original' ? articleField.trim().min(1) : articleField,
                ]),
                sourceNoteCheck,
            ];
    }
}

export const resourceDraftSchema = z.custom<IResourceDraft>().superRefine((draft, context) => {
    const commonChecks = listTextVersions(draft).flatMap((version): TFieldCheck[] => [
        [`title.${version}`, draft.title[version], resources.fields.title],
        [`description.${version}`, draft.description[version], resources.fields.description],
    ]);
    for (const [path, value, schema] of [...commonChecks, ...listFormatChecks(draft)]) {
        const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
        if (issue) {
            context.addIssue({ code: 'custom', path: path.split('.'), input: value, params: toValueIssue(issue) });
        }
    }
});
