// The resources of a starter topic, and the ids that every device derives for a clinician's copy of it.

import type { IStarterTopic, TByLanguage, TStarterVideo } from '@/domain/api/starter';
import { DEFAULT_PASS_MARK_PCT } from '@/domain/activities/scoring';
import { deriveId } from '@/domain/ids';
import { findInstrument, getInstrumentText, type IInstrument } from '@/domain/instruments/instruments';
import type { TLanguage } from '@/domain/languages';
import { formatMediaUrl } from '@/domain/media/mediaUrl';
import { FORMAT_FIELDS, type TFormatFields } from '@/domain/resources/format';
import type { TFieldsInput } from '@/domain/tables';

type TResourceInput = TFieldsInput<'resources'>;
type TTranslatableField = 'title' | 'description' | 'articleMarkdown' | 'mediaUrl' | 'mediaFileName';
type TResourceText = Pick<TResourceInput, TTranslatableField>;

export interface IStarterResource {
    /** The value by which the topic's programme refers to the resource. */
    key: string;
    fields: TFormatFields & Omit<TResourceInput, 'disorderId' | TTranslatableField>;
    text: TByLanguage<TResourceText>;
}

/** Stored records depend on these ids, so a released topic must keep its slug and the order of its items. */
export function deriveStarterId(slug: string, ...keyParts: (string | number)[]): string {
    return deriveId('starter', slug, ...keyParts);
}

export function deriveStarterDisorderId(slug: string): string {
    return deriveStarterId(slug, 'disorder');
}

export function deriveStarterMediaId(videoSlug: string, language: TLanguage): string {
    return deriveId('starterVideo', videoSlug, language);
}

function mapLanguages(getText: (language: TLanguage) => TResourceText): TByLanguage<TResourceText> {
    return { en: getText('en'), es: getText('es') };
}

export function toArticleResource({ article, figures, sources }: IStarterTopic): IStarterResource {
    const sourceNote = sources.map(({ title, publisher }) => `${title} (${publisher})`).join('; ');
    return { key: 'article', fields: { ...FORMAT_FIELDS.article, figures, sourceNote }, text: article };
}

export function toVideoResource(video: TStarterVideo): IStarterResource {
    return {
        key: `video:${video.slug}`,
        fields: FORMAT_FIELDS.video,
        text: mapLanguages((language) => ({
            ...video[language],
            mediaUrl: formatMediaUrl(deriveStarterMediaId(video.slug, language)),
            mediaFileName: `${video[language].title}.mp4`,
        })),
    };
}

function toActivityResource(topic: IStarterTopic, key: 'quiz' | 'exercise', itemCount: number): IStarterResource {
    const itemIds = Array.from({ length: itemCount }, (_, order) => deriveStarterId(topic.slug, key, order));
    return {
        key,
        fields: { ...FORMAT_FIELDS[key], passMarkPct: DEFAULT_PASS_MARK_PCT, itemIds },
        text: mapLanguages((language) => {
            const { title, description } = topic[key][language];
            return { title, description };
        }),
    };
}

function toQuestionnaireResource(instrument: IInstrument): IStarterResource {
    return {
        key: `instrument:${instrument.id}`,
        fields: { ...FORMAT_FIELDS.questionnaire, instrumentId: instrument.id },
        text: mapLanguages((language) => ({ title: getInstrumentText(instrument, language).title })),
    };
}

/** Leaves out a questionnaire whose instrument this version of the app does not include. */
export function listStarterResources(topic: IStarterTopic): IStarterResource[] {
    const instruments = topic.instruments.flatMap((instrumentId) => findInstrument(instrumentId) ?? []);
    return [
        toArticleResource(topic),
        ...topic.videos.map(toVideoResource),
        toActivityResource(topic, 'quiz', topic.quiz.questions.length),
        toActivityResource(topic, 'exercise', topic.exercise.en.steps.length),
        ...instruments.map(toQuestionnaireResource),
    ];
}
