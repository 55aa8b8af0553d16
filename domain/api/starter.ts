// The requests and responses of the starter library's endpoints.

import type { TLanguage } from '@/domain/languages';
import type { TFields } from '@/domain/tables';

export type TByLanguage<TValue> = Record<TLanguage, TValue>;

type TResourceText = Pick<TFields<'resources'>, 'title' | 'description'>;
type TQuestionText = Pick<TFields<'questions'>, 'prompt' | 'options' | 'reason'>;
type TProgrammeSchedule = Omit<TFields<'programmes'>['items'][number], 'resourceId'>;

export type TDisorderText = Pick<
    TFields<'disorders'>,
    'name' | 'category' | 'symptomTags' | 'causes' | 'symptoms' | 'treatment'
>;

export type TStarterVideo = TByLanguage<TResourceText> & { slug: string };

export interface IStarterTopic {
    slug: string;
    code: string;
    disorder: TByLanguage<TDisorderText>;
    article: TByLanguage<TResourceText & { articleMarkdown: string }>;
    figures: TFields<'resources'>['figures'];
    quiz: TByLanguage<TResourceText> & { questions: (TByLanguage<TQuestionText> & { correctIndex: number })[] };
    exercise: TByLanguage<TResourceText & { steps: string[] }>;
    videos: TStarterVideo[];
    instruments: string[];
    /** An item's `resource` is `article`, `quiz`, `exercise`, `video:<slug>` or `instrument:<id>`. */
    programme: TByLanguage<{ name: string }> & { items: (TProgrammeSchedule & { resource: string })[] };
    sources: { title: string; publisher: string; url: string }[];
}

export interface IStarterTopicSummary extends Pick<IStarterTopic, 'slug' | 'code'> {
    disorder: TByLanguage<Pick<TDisorderText, 'name' | 'category' | 'symptomTags'>>;
    resourceCount: number;
}

export interface IStarterListResponse {
    topics: IStarterTopicSummary[];
}

export interface IStarterVideoCopyRequest {
    videoSlugs: string[];
}
