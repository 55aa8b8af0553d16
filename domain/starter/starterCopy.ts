// Copies starter topics into the clinician's library. Derived ids and `ifAbsent` make a repeated copy change nothing.

import type { IStarterTopic, TByLanguage } from '@/domain/api/starter';
import { getTranslationLanguage, type TLanguage } from '@/domain/languages';
import { buildCreateIfAbsent, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import { deriveStarterDisorderId, deriveStarterId, listStarterResources } from '@/domain/starter/starterResources';

interface IStarterCopyInput {
    topics: IStarterTopic[];
    /** The language of the copy. The other language becomes its translation. */
    language: TLanguage;
}

function toTranslatedFields<TText>(
    text: TByLanguage<TText>,
    language: TLanguage,
): TText & { translations: Partial<TByLanguage<TText>> } {
    const translationLanguage = getTranslationLanguage(language);
    return { ...text[language], translations: { [translationLanguage]: text[translationLanguage] } };
}

function buildDisorderCopy({ slug, code, disorder }: IStarterTopic, language: TLanguage): IChange {
    return buildCreateIfAbsent('disorders', deriveStarterDisorderId(slug), {
        ...disorder[language],
        ...toTranslatedFields({ en: { name: disorder.en.name }, es: { name: disorder.es.name } }, language),
        code,
        language,
        starterSlug: slug,
    });
}

function buildResourceCopies(topic: IStarterTopic, language: TLanguage): IChange[] {
    return listStarterResources(topic).map(({ key, fields, text }) =>
        buildCreateIfAbsent('resources', deriveStarterId(topic.slug, key), {
            ...fields,
            ...toTranslatedFields(text, language),
            disorderId: deriveStarterDisorderId(topic.slug),
            language,
            starterSlug: topic.slug,
        }),
    );
}

function buildQuestionCopies({ slug, quiz }: IStarterTopic, language: TLanguage): IChange[] {
    return quiz.questions.map((question, order) =>
        buildCreateIfAbsent('questions', deriveStarterId(slug, 'quiz', order), {
            ...toTranslatedFields(question, language),
            resourceId: deriveStarterId(slug, 'quiz'),
            order,
            correctIndex: question.correctIndex,
        }),
    );
}

function buildStepCopies({ slug, exercise }: IStarterTopic, language: TLanguage): IChange[] {
    return exercise.en.steps.map((englishText, order) =>
        buildCreateIfAbsent('exerciseSteps', deriveStarterId(slug, 'exercise', order), {
            ...toTranslatedFields({ en: { text: englishText }, es: { text: exercise.es.steps[order] } }, language),
            resourceId: deriveStarterId(slug, 'exercise'),
            order,
        }),
    );
}

function buildProgrammeCopy(topic: IStarterTopic, language: TLanguage): IChange {
    const { slug, programme } = topic;
    const resourceKeys = listStarterResources(topic).map(({ key }) => key);
    return buildCreateIfAbsent('programmes', deriveStarterId(slug, 'programme'), {
        name: programme[language].name,
        disorderId: deriveStarterDisorderId(slug),
        items: programme.items
            .filter(({ resource }) => resourceKeys.includes(resource))
            .map(({ resource, ...schedule }) => ({ ...schedule, resourceId: deriveStarterId(slug, resource) })),
    });
}

/** A deleted copy is restored as the clinician left it: edits stay, and so do deletions of single resources. */
export function buildStarterCopy({ topics, language }: IStarterCopyInput, { records }: IChangeContext): IChange[] {
    return topics.flatMap((topic) => {
        const existingDisorder = records.getRecord('disorders', deriveStarterDisorderId(topic.slug));
        return [
            existingDisorder
                ? buildUpdate('disorders', existingDisorder, { deleted: false })
                : buildDisorderCopy(topic, language),
            ...buildResourceCopies(topic, language),
            ...buildQuestionCopies(topic, language),
            ...buildStepCopies(topic, language),
            buildProgrammeCopy(topic, language),
        ];
    });
}
