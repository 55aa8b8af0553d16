// Gathers a resource with its questions or steps, and selects the language in which a patient sees it.

import type { TLanguage } from '@/domain/languages';
import type { IRecordReader } from '@/domain/records';
import { getResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';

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

/** Returns `record` with its text in `language`. A value that has no translation keeps the record's own language. */
export function localizeRecord<TValue extends ITranslatable>(record: TValue, language: TLanguage): TValue {
    const translatedEntries = Object.entries(record.translations[language] ?? {}).filter(([, value]) => value !== null);
    return { ...record, ...Object.fromEntries(translatedEntries) };
}

/** Tells whether all of the resource exists in `language`. A questionnaire's items are not covered by this. */
export function isFullyTranslated({ resource, questions, steps }: IResourceContent, language: TLanguage): boolean {
    if (resource.language === language) {
        return true;
    }
    const translation = resource.translations[language];
    if (!translation) {
        return false;
    }
    switch (getResourceFormat(resource)) {
        case 'article':
            return translation.articleMarkdown !== null;
        case 'video':
        case 'pdf':
            return translation.mediaUrl !== null;
        default:
            return [...questions, ...steps].every((item) => item.translations[language] !== undefined);
    }
}
