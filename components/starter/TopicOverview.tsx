// A starter topic's videos, description, programme and sources.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { DisorderAbout } from '@/components/disorders/DisorderAbout';
import type { ITopicPartProps } from '@/components/starter/TopicActivities';
import { TopicVideoRow } from '@/components/starter/TopicVideoRow';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getLanguageProps } from '@/components/ui/languageProps';
import { ListRow } from '@/components/ui/ListRow';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { Section } from '@/components/ui/Section';
import { getResourceFormat } from '@/domain/resources/format';
import { listStarterResources } from '@/domain/starter/starterResources';

function TopicProgramme({ topic, language }: ITopicPartProps): ReactNode {
    const { t } = useTranslation(['starter', 'common', 'programmes']);
    const resources = listStarterResources(topic);
    return (
        <Section title={t('programme.title')} description={topic.programme[language].name}>
            <ListCard>
                {topic.programme.items.map((item, index) => {
                    const resource = resources.find(({ key }) => key === item.resource);
                    if (!resource) {
                        return null;
                    }
                    const format = getResourceFormat(resource.fields);
                    const details = [
                        t(`common:resourceFormats.${format}`),
                        item.dueAfterDays === 0
                            ? t('programmes:schedule.dueAtStart')
                            : t('programmes:schedule.dueAfter', { count: item.dueAfterDays }),
                        item.repeatEveryDays !== null &&
                            t('programmes:schedule.repeat', {
                                count: item.repeatEveryDays,
                                occurrenceCount: item.occurrenceCount,
                            }),
                    ];
                    return (
                        <ListRow
                            key={index}
                            title={resource.text[language].title}
                            titleLanguage={language}
                            subtitle={details.filter(Boolean).join(' · ')}
                            leading={<ResourceFormatIcon format={format} />}
                        />
                    );
                })}
            </ListCard>
        </Section>
    );
}

export function TopicOverview({ topic, language }: ITopicPartProps): ReactNode {
    const { t } = useTranslation('starter');
    return (
        <>
            {topic.videos.length > 0 && (
                <Section title={t('videos')}>
                    <ListCard {...getLanguageProps(language)}>
                        {topic.videos.map((video) => (
                            <TopicVideoRow key={video.slug} video={video} language={language} />
                        ))}
                    </ListCard>
                </Section>
            )}
            <DisorderAbout disorder={topic.disorder[language]} language={language} />
            <TopicProgramme topic={topic} language={language} />
            <Section title={t('sources.title')} description={t('sources.description')}>
                <ListCard>
                    {topic.sources.map(({ title, publisher, url }) => (
                        <ListRow
                            key={url}
                            title={title}
                            subtitle={publisher}
                            trailing={<Icon icon={ExternalLink} size={18} />}
                            hasChevron={false}
                            onPress={() => void Linking.openURL(url)}
                        />
                    ))}
                </ListCard>
            </Section>
        </>
    );
}
