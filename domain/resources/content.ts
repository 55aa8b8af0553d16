// Gathers a resource with its questions or steps, and selects the language in which a patient sees it.

import type { TLanguage } from '@/domain/languages';
import type { IRecordReader } from '@/domain/records';
import { getResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';

const OPTIONAL_TRANSLATION_FIELDS = ['description', 'articleMarkdown', 'mediaUrl'] as const;

export interface IResourceContent {
    resource: TRecord<'resources'>;
    questions: TRecord<'questions'>[];
    steps: TRecord<'exerciseSteps'>[];
    /** False for a quiz or exercise that has no items, or some of whose items have not synced to this device. */
    isComplete: boolean;
}

interface IActivityItem {
    id: string;
    resourceId: string;
    order: number;
}

interface ITranslatable {
    translations: Partial<Record<TLanguage, object>>;
}

function selectItems<TItem extends IActivityItem>(items: TItem[], resourceId: string): TItem[] {
    return items
        .filter((item) => item.resourceId === resourceId)
        .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

/** Includes items that `itemIds` omits, since two devices can each add an item to the same activity. */
export function getResourceContent(resource: TRecord<'resources'>, records: IRecordReader): IResourceContent {
    const questions = selectItems(records.listByRoot('questions', resource.disorderId), resource.id);
    const steps = selectItems(records.listByRoot('exerciseSteps', resource.disorderId), resource.id);
    const format = getResourceFormat(resource);
    if (format !== 'quiz' && format !== 'exercise') {
        return { resource, questions, steps, isComplete: true };
    }
    const itemTable = format === 'quiz' ? 'questions' : 'exerciseSteps';
    const itemCount = format === 'quiz' ? questions.length : steps.length;
    const hasEveryItem = resource.itemIds.every((id) => records.getRecord(itemTable, id) !== undefined);
    return { resource, questions, steps, isComplete: itemCount > 0 && hasEveryItem };
}

function isFilled(value: unknown): boolean {
    return typeof value === 'string' ? value.trim() !== '' : value !== null;
}

/** Returns `record` with its text in `language`. A value that has no translation keeps the record's own language. */
export function localizeRecord<TValue extends ITranslatable>(record: TValue, language: TLanguage): TValue {
    const translatedEntries = Object.entries(record.translations[language] ?? {}).filter(([, value]) =>
        isFilled(value),
    );
    return { ...record, ...Object.fromEntries(translatedEntries) };
}

/** Returns the language of `field` in `localizeRecord(record, language)`. `sourceLanguage` is that of the resource. */
export function getTextLanguage<TTranslation>(
    record: { translations: Partial<Record<TLanguage, TTranslation>> },
    field: keyof NoInfer<TTranslation>,
    { language, sourceLanguage }: { language: TLanguage; sourceLanguage: TLanguage },
): TLanguage {
    const translation = record.translations[language];
    return translation && isFilled(translation[field]) ? language : sourceLanguage;
}

/** Does not cover a questionnaire's items, or a question's reason, which is marked where it is shown. */
export function isFullyTranslated({ resource, questions, steps }: IResourceContent, language: TLanguage): boolean {
    if (resource.language === language) {
        return true;
    }
    const translation = resource.translations[language];
    return (
        translation !== undefined &&
        OPTIONAL_TRANSLATION_FIELDS.every((field) => isFilled(translation[field]) || !isFilled(resource[field])) &&
        [...questions, ...steps].every((item) => item.translations[language] !== undefined)
    );
}
