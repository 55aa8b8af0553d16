// The resource editor's values. A draft has the fields of every format, so that changing the format loses no input,
// and pairs each text with its translation, so that reordering or removing an option cannot misalign the two.

import { DEFAULT_PASS_MARK_PCT } from '@/domain/activities/scoring';
import { getTranslationLanguage, type TLanguage } from '@/domain/languages';
import type { IResourceContent } from '@/domain/resources/content';
import { getResourceFormat, type TResourceFormat } from '@/domain/resources/format';
import type { TFields, TRecord } from '@/domain/tables';

export type TItemListName = 'questions' | 'steps';
export type TTextVersion = 'original' | 'translation';
export type TDraftText = Record<TTextVersion, string>;
type TDraftMedia = Record<TTextVersion, Pick<TFields<'resources'>, 'mediaUrl' | 'mediaFileName'>>;

export interface IQuestionDraft {
    /** Null for a question that has not been saved. */
    recordId: string | null;
    prompt: TDraftText;
    options: TDraftText[];
    correctIndex: number | null;
    points: number | null;
    reason: TDraftText;
}

export interface IStepDraft {
    recordId: string | null;
    text: TDraftText;
}

export interface IResourceDraft {
    format: TResourceFormat;
    language: TLanguage;
    hasTranslation: boolean;
    title: TDraftText;
    description: TDraftText;
    articleMarkdown: TDraftText;
    video: TDraftMedia;
    pdf: TDraftMedia;
    isGuideline: boolean;
    sourceNote: string | null;
    passMarkPct: number | null;
    instrumentId: string | null;
    questions: IQuestionDraft[];
    steps: IStepDraft[];
}

export function createDraftText(original?: string | null, translation?: string | null): TDraftText {
    return { original: original ?? '', translation: translation ?? '' };
}

export function createQuestionDraft(): IQuestionDraft {
    return {
        recordId: null,
        prompt: createDraftText(),
        options: [createDraftText(), createDraftText()],
        correctIndex: null,
        points: 1,
        reason: createDraftText(),
    };
}

export function createStepDraft(): IStepDraft {
    return { recordId: null, text: createDraftText() };
}

function createDraftMedia(original?: TDraftMedia['original'], translation?: TDraftMedia['translation']): TDraftMedia {
    return {
        original: { mediaUrl: original?.mediaUrl ?? null, mediaFileName: original?.mediaFileName ?? null },
        translation: { mediaUrl: translation?.mediaUrl ?? null, mediaFileName: translation?.mediaFileName ?? null },
    };
}

export function createResourceDraft(format: TResourceFormat, language: TLanguage): IResourceDraft {
    return {
        format,
        language,
        hasTranslation: false,
        title: createDraftText(),
        description: createDraftText(),
        articleMarkdown: createDraftText(),
        video: createDraftMedia(),
        pdf: createDraftMedia(),
        isGuideline: false,
        sourceNote: null,
        passMarkPct: DEFAULT_PASS_MARK_PCT,
        instrumentId: null,
        questions: [createQuestionDraft()],
        steps: [createStepDraft()],
    };
}

function toQuestionDraft(question: TRecord<'questions'>, translationLanguage: TLanguage): IQuestionDraft {
    const translation = question.translations[translationLanguage];
    return {
        recordId: question.id,
        prompt: createDraftText(question.prompt, translation?.prompt),
        options: question.options.map((option, index) => createDraftText(option, translation?.options[index])),
        correctIndex: question.correctIndex,
        points: question.points,
        reason: createDraftText(question.reason, translation?.reason),
    };
}

export function toResourceDraft({ resource, questions, steps }: IResourceContent): IResourceDraft {
    const translationLanguage = getTranslationLanguage(resource.language);
    const translation = resource.translations[translationLanguage];
    return {
        format: getResourceFormat(resource),
        language: resource.language,
        hasTranslation: [resource, ...questions, ...steps].some((record) => translationLanguage in record.translations),
        title: createDraftText(resource.title, translation?.title),
        description: createDraftText(resource.description, translation?.description),
        articleMarkdown: createDraftText(resource.articleMarkdown, translation?.articleMarkdown),
        video: createDraftMedia(resource, translation),
        pdf: createDraftMedia(resource, translation),
        isGuideline: resource.isGuideline,
        sourceNote: resource.sourceNote,
        passMarkPct: resource.passMarkPct ?? DEFAULT_PASS_MARK_PCT,
        instrumentId: resource.instrumentId,
        questions: questions.map((question) => toQuestionDraft(question, translationLanguage)),
        steps: steps.map(({ id, text, translations }) => ({
            recordId: id,
            text: createDraftText(text, translations[translationLanguage]?.text),
        })),
    };
}

/** Lists the versions that the editor shows and that a save writes. */
export function listTextVersions({ hasTranslation }: Pick<IResourceDraft, 'hasTranslation'>): TTextVersion[] {
    return hasTranslation ? ['original', 'translation'] : ['original'];
}

/** A question, option or step without text in any of `versions` is neither validated nor saved. */
export function hasText(texts: TDraftText[], versions: TTextVersion[]): boolean {
    return texts.some((text) => versions.some((version) => text[version].trim() !== ''));
}

/** Returns the form path of a question's prompt or a step's text. */
export function getItemTextPath(
    listName: TItemListName,
    index: number,
): `questions.${number}.prompt.original` | `steps.${number}.text.original` {
    return listName === 'questions' ? `questions.${index}.prompt.original` : `steps.${index}.text.original`;
}

export function listQuestionTexts({ prompt, options, reason }: IQuestionDraft): TDraftText[] {
    return [prompt, ...options, reason];
}

/** A question or step may stay untranslated in a translated resource. A patient then sees its original. */
export function isItemTranslated(itemTexts: TDraftText[], draft: IResourceDraft): boolean {
    return draft.hasTranslation && hasText(itemTexts, ['translation']);
}

function listDraftMediaUrls({ video, pdf }: IResourceDraft): string[] {
    return [...Object.values(video), ...Object.values(pdf)].flatMap(({ mediaUrl }) => mediaUrl ?? []);
}

/** Includes the files of a format or translation that the draft no longer uses. */
export function listAddedMediaUrls(draft: IResourceDraft, initialDraft: IResourceDraft): string[] {
    const initialUrls = listDraftMediaUrls(initialDraft);
    return listDraftMediaUrls(draft).filter((mediaUrl) => !initialUrls.includes(mediaUrl));
}
