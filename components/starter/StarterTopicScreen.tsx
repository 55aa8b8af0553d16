// Previews every part of a starter topic, in either language, before it is added.

import { useLocalSearchParams, useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { NotFoundPage } from '@/components/feedback/NotFoundPage';
import { UnsavedResourceViewer } from '@/components/resources/UnsavedResourceViewer';
import { StarterRequestState } from '@/components/starter/StarterRequestState';
import { TopicExercise, TopicQuiz, type ITopicPartProps } from '@/components/starter/TopicActivities';
import { TopicOverview } from '@/components/starter/TopicOverview';
import { Button } from '@/components/ui/Button';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import { Page } from '@/components/ui/layout/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { IStarterTopic } from '@/domain/api/starter';
import { LANGUAGES } from '@/domain/languages';
import { deriveStarterDisorderId, toArticleResource } from '@/domain/starter/starterResources';
import { useAddStarterTopics } from '@/hooks/starter/useAddStarterTopics';
import { useAddedStarterSlugs, useStarterTopic } from '@/hooks/starter/useStarterLibrary';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { hasStatus } from '@/services/api/apiError';

const TOPIC_PARTS = ['overview', 'article', 'quiz', 'exercise'] as const;
const SCROLLED_PART_COMPONENTS = { overview: TopicOverview, quiz: TopicQuiz, exercise: TopicExercise };

type TTopicPart = (typeof TOPIC_PARTS)[number];

function TopicPart({ part, topic, language }: ITopicPartProps & { part: TTopicPart }): ReactNode {
    if (part === 'article') {
        const { fields } = toArticleResource(topic);
        const { title, articleMarkdown } = topic.article[language];
        return (
            <UnsavedResourceViewer
                language={language}
                fields={{ ...fields, title, articleMarkdown: `# ${title}\n\n${articleMarkdown}` }}
            />
        );
    }
    const PartComponent = SCROLLED_PART_COMPONENTS[part];
    return (
        <ScrollView key={part} contentContainerClassName="gap-6 px-4 pt-2 pb-10" {...FOCUSABLE_SCROLL_PROPS}>
            <PartComponent topic={topic} language={language} />
        </ScrollView>
    );
}

function AddTopicButton({ slug }: { slug: string }): ReactNode {
    const { t } = useTranslation('starter');
    const router = useRouter();
    const addTopics = useAddStarterTopics();
    if (useAddedStarterSlugs().includes(slug)) {
        return (
            <Button
                variant="secondary"
                icon={Check}
                label={t('openCopy')}
                onPress={() => router.push(`/disorders/${deriveStarterDisorderId(slug)}`)}
            />
        );
    }
    return (
        <Button
            icon={Plus}
            label={t('addTopic')}
            isBusy={addTopics.isPending}
            onPress={() => addTopics.mutate([slug])}
        />
    );
}

function TopicPreview({ topic }: { topic: IStarterTopic }): ReactNode {
    const { t } = useTranslation(['starter', 'common', 'activities']);
    const [language, setLanguage] = useState(useLanguage());
    const isNarrow = useLayoutSize() === 'narrow';
    const [part, setPart] = useState<TTopicPart>('overview');
    const partOptions = TOPIC_PARTS.map((value) => ({
        value,
        label: value === 'overview' ? t('overview') : t(`common:resourceFormats.${value}`),
    }));
    const footer = (
        <View className={isNarrow ? 'gap-2' : 'flex-row flex-wrap items-center justify-between gap-2'}>
            <SegmentedControl
                label={t('activities:preview.language')}
                options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
                value={language}
                onChange={setLanguage}
            />
            <AddTopicButton slug={topic.slug} />
        </View>
    );
    return (
        <Page
            title={topic.disorder[language].name}
            subtitle={t('modelWritten.title')}
            backHref="/library"
            layout="fill"
            footer={footer}
        >
            <View className="px-4 pt-1 pb-2">
                <SegmentedControl label={t('part')} options={partOptions} value={part} onChange={setPart} />
            </View>
            <TopicPart part={part} topic={topic} language={language} />
        </Page>
    );
}

export function StarterTopicScreen(): ReactNode {
    const { t } = useTranslation('shell');
    const { slug } = useLocalSearchParams<{ slug: string }>();
    const { data: topic, error, refetch } = useStarterTopic(slug);
    if (topic) {
        return <TopicPreview topic={topic} />;
    }
    if (hasStatus(error, 404)) {
        return <NotFoundPage />;
    }
    return (
        <Page title={t('destinations.library')} backHref="/library">
            <StarterRequestState error={error} onRetry={refetch} />
        </Page>
    );
}
