// Converts a valid draft to the fields of its resource, questions and steps.

import { getTranslationLanguage, type TLanguage } from '@/domain/languages';
import {
    hasText,
    isItemTranslated,
    listQuestionTexts,
    listTextVersions,
    type IResourceDraft,
    type TTextVersion,
} from '@/domain/resources/draft/resourceDraft';
import type { TFieldsInput } from '@/domain/tables';

export type TItemTable = 'questions' | 'exerciseSteps';

export interface IDraftItem<TTable extends TItemTable> {
    recordId: string | null;
    fields: Omit<TFieldsInput<TTable>, 'resourceId' | 'order'>;
}

type TEditedResourceFields = Omit<TFieldsInput<'resources'>, 'disorderId' | 'type'>;

function combineVersions<TText>(
    { language }: IResourceDraft,
    isTranslated: boolean,
    getText: (version: TTextVersion) => TText,
): TText & { translations: Partial<Record<TLanguage, TText>> } {
    const translations = isTranslated ? { [getTranslationLanguage(language)]: getText('translation') } : {};
    return { ...getText('original'), translations };
}

export function toResourceFields(draft: IResourceDraft): TEditedResourceFields {
    const { format, language, isGuideline, sourceNote, passMarkPct, instrumentId, articleMarkdown } = draft;
    const text = combineVersions(draft, draft.hasTranslation, (version) => ({
        title: draft.title[version],
        description: draft.description[version],
        ...((format === 'video' || format === 'pdf') && draft[format][version]),
        ...(format === 'article' && {
            articleMarkdown: hasText([articleMarkdown], [version]) ? articleMarkdown[version] : null,
        }),
    }));
    switch (format) {
        case 'quiz':
        case 'exercise':
            return { ...text, language, passMarkPct };
        case 'questionnaire':
            return { ...text, language, instrumentId };
        case 'video':
            return { ...text, language };
        case 'pdf':
        case 'article':
            return { ...text, language, isGuideline, sourceNote };
    }
}

export function toQuestionItems(draft: IResourceDraft): IDraftItem<'questions'>[] {
    const versions = listTextVersions(draft);
    return draft.questions
        .filter((question) => hasText(listQuestionTexts(question), versions))
        .map((question) => {
            const options = question.options.filter((option) => hasText([option], versions));
            const text = combineVersions(draft, isItemTranslated(listQuestionTexts(question), draft), (version) => ({
                prompt: question.prompt[version],
                options: options.map((option) => option[version]),
                reason: question.reason[version],
            }));
            const correctIndex = options.indexOf(question.options[question.correctIndex!]);
            return { recordId: question.recordId, fields: { ...text, correctIndex, points: question.points! } };
        });
}

export function toStepItems(draft: IResourceDraft): IDraftItem<'exerciseSteps'>[] {
    return draft.steps
        .filter(({ text }) => hasText([text], listTextVersions(draft)))
        .map(({ recordId, text }) => ({
            recordId,
            fields: combineVersions(draft, isItemTranslated([text], draft), (version) => ({ text: text[version] })),
        }));
}
