// The starter topics by category. Each can be previewed, or added with one tap.

import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ModelWrittenNotice } from '@/components/starter/ModelWrittenNotice';
import { StarterRequestState } from '@/components/starter/StarterRequestState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Page } from '@/components/ui/layout/Page';
import { ListRow } from '@/components/ui/ListRow';
import type { IStarterTopicSummary } from '@/domain/api/starter';
import { groupDisorders } from '@/domain/disorders/disorderGroups';
import { deriveStarterDisorderId } from '@/domain/starter/starterResources';
import { useAddStarterTopics } from '@/hooks/starter/useAddStarterTopics';
import { useAddedStarterSlugs, useStarterSummaries } from '@/hooks/starter/useStarterLibrary';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

function TopicRow({ topic }: { topic: IStarterTopicSummary }): ReactNode {
    const { t } = useTranslation(['starter', 'disorders', 'common']);
    const router = useRouter();
    const addTopics = useAddStarterTopics();
    const isNarrow = useLayoutSize() === 'narrow';
    const { slug, code, resourceCount } = topic;
    const { name } = topic.disorder[useLanguage()];
    const isAdded = useAddedStarterSlugs().includes(slug);

    const action = isAdded ? (
        <Button
            variant="ghost"
            size="sm"
            icon={Check}
            label={t('added')}
            accessibilityLabel={t('openNamed', { name })}
            onPress={() => router.push(`/disorders/${deriveStarterDisorderId(slug)}`)}
        />
    ) : (
        <Button
            variant="secondary"
            size="sm"
            icon={Plus}
            label={t('common:actions.add')}
            accessibilityLabel={t('addNamed', { name })}
            isBusy={addTopics.isPending}
            onPress={() => addTopics.mutate([slug])}
        />
    );
    return (
        <View>
            <ListRow
                title={name}
                subtitle={`${code} · ${t('disorders:resourceCount', { count: resourceCount })}`}
                actions={!isNarrow && <View className="pr-1 pl-2">{action}</View>}
                onPress={() => router.push(`/library/${slug}`)}
            />
            {isNarrow && <View className="items-start px-4 pb-3">{action}</View>}
        </View>
    );
}

function AddAllButton({ topics }: { topics: IStarterTopicSummary[] }): ReactNode {
    const { t } = useTranslation('starter');
    const addTopics = useAddStarterTopics();
    const addedSlugs = useAddedStarterSlugs();
    const remainingSlugs = topics.map(({ slug }) => slug).filter((slug) => !addedSlugs.includes(slug));
    if (remainingSlugs.length === 0) {
        return null;
    }
    return (
        <Button
            variant="secondary"
            size="sm"
            label={t('addAll')}
            className="min-h-12"
            isBusy={addTopics.isPending}
            onPress={() => addTopics.mutate(remainingSlugs)}
        />
    );
}

function TopicGroups({ topics }: { topics: IStarterTopicSummary[] }): ReactNode {
    const { t } = useTranslation(['starter', 'disorders', 'common']);
    const language = useLanguage();
    const [query, setQuery] = useState('');
    const localizedTopics = topics.map((topic) => ({ ...topic, ...topic.disorder[language] }));
    const groups = groupDisorders(localizedTopics, 'category', query);
    const middleIndex = Math.ceil(groups.length / 2);
    const columns = useIsPhoneLayout() ? [groups] : [groups.slice(0, middleIndex), groups.slice(middleIndex)];
    return (
        <>
            <View className="gap-4">
                <AppText tone="muted">{t('introduction', { topicCount: topics.length })}</AppText>
                <ModelWrittenNotice />
                <View className="flex-row flex-wrap gap-2">
                    <View className="grow basis-48">
                        <SearchField label={t('search')} value={query} onChange={setQuery} />
                    </View>
                    <AddAllButton topics={groups.flatMap(({ disorders }) => disorders)} />
                </View>
            </View>
            {groups.length === 0 && <EmptyNote message={t('common:fields.noMatches')} />}
            <View className="flex-row gap-6">
                {columns.map((columnGroups, columnIndex) => (
                    <View key={columnIndex} className="flex-1 gap-6">
                        {columnGroups.map(({ label, disorders }) => (
                            <View key={label} className="gap-2">
                                <AppText variant="label" tone="muted" headingLevel={2}>
                                    {label}
                                </AppText>
                                <ListCard>
                                    {disorders.map((topic) => (
                                        <TopicRow key={topic.slug} topic={topic} />
                                    ))}
                                </ListCard>
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </>
    );
}

export function StarterLibraryScreen(): ReactNode {
    const { t } = useTranslation('shell');
    const { data: topics, error, refetch } = useStarterSummaries();
    return (
        <Page title={t('destinations.library')} backHref="/disorders">
            {topics ? <TopicGroups topics={topics} /> : <StarterRequestState error={error} onRetry={refetch} />}
        </Page>
    );
}
