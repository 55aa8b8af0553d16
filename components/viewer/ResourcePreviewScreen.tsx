// A resource as a patient would see it, in either language. It changes no status and writes no result.

import { useLocalSearchParams, useRouter } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LibraryLoadingState } from '@/components/disorders/LibraryStates';
import { NotFoundPage } from '@/components/feedback/NotFoundPage';
import { MissedQuestions } from '@/components/teach-back/MissedQuestions';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LanguageProvider } from '@/components/ui/LanguageProvider';
import { Page } from '@/components/ui/layout/Page';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ResourceViewer } from '@/components/viewer/ResourceViewer';
import { ResourceInfoButton } from '@/components/viewer/ResourceInfoButton';
import { LANGUAGES } from '@/domain/languages';
import { getTextLanguage, localizeRecord, type IResourceContent } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import { useResourceContent } from '@/hooks/disorders/useResourceContent';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

/** Changes with every edit of the resource or its items, so that the preview then starts again. */
function getContentVersion({ resource, questions, steps }: IResourceContent): string {
    return [resource, ...questions, ...steps].map((record) => record.updatedAt).join();
}

function MissedQuestionsButton({ resourceId }: { resourceId: string }): ReactNode {
    const { t } = useTranslation('teachBack');
    const isNarrow = useLayoutSize() === 'narrow';
    const [isOpen, setIsOpen] = useState(false);
    const action = { icon: ChartBar, label: t('missed.title'), onPress: (): void => setIsOpen(true) };
    return (
        <>
            {isNarrow ? <IconButton color="accent" {...action} /> : <Button variant="ghost" size="sm" {...action} />}
            {isOpen && (
                <Sheet title={t('missed.title')} description={t('missed.description')} onClose={() => setIsOpen(false)}>
                    <MissedQuestions resourceId={resourceId} />
                </Sheet>
            )}
        </>
    );
}

function ResourcePreview({ content }: { content: IResourceContent }): ReactNode {
    const { t } = useTranslation(['activities', 'common', 'starter']);
    const router = useRouter();
    const [language, setLanguage] = useState(useLanguage());
    const resource = localizeRecord(content.resource, language);
    const format = getResourceFormat(resource);
    const backHref = `/disorders/${resource.disorderId}` as const;
    const goBack = useGoBack(backHref);
    const languageOptions = LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }));

    const actions = (
        <>
            <ResourceInfoButton resource={resource} language={language} />
            <IconButton
                icon={Pencil}
                variant="secondary"
                label={t('common:actions.edit')}
                onPress={() => router.push(`/resources/${resource.id}/edit`)}
            />
        </>
    );
    return (
        <Page
            title={resource.title}
            titleLanguage={getTextLanguage(resource, 'title', { language, sourceLanguage: resource.language })}
            subtitle={t('preview.subtitle')}
            backHref={backHref}
            actions={actions}
            layout="fill"
            width={format === 'pdf' ? 'document' : 'readable'}
            isCompact
        >
            <View className="mx-4 mb-3 flex-row flex-wrap gap-2 border-b border-border pb-3">
                <View className="max-w-full grow flex-row flex-wrap items-center gap-2">
                    <SegmentedControl
                        label={t('preview.language')}
                        options={languageOptions}
                        value={language}
                        onChange={setLanguage}
                    />
                    {format === 'quiz' && <MissedQuestionsButton resourceId={resource.id} />}
                </View>
                {resource.starterSlug !== null && (
                    <Badge tone="warning" label={t('starter:modelWritten.title')} className="self-center" />
                )}
            </View>
            <LanguageProvider language={language}>
                <ResourceViewer
                    key={getContentVersion(content)}
                    content={content}
                    target={null}
                    isCalmMode={false}
                    onClose={goBack}
                />
            </LanguageProvider>
        </Page>
    );
}

export function ResourcePreviewScreen(): ReactNode {
    const { t } = useTranslation('activities');
    const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
    const isLibraryLoaded = useIsTierComplete('summary');
    const content = useResourceContent(resourceId);
    if (content) {
        return <ResourcePreview content={content} />;
    }
    if (isLibraryLoaded) {
        return <NotFoundPage title={t('preview.notFoundTitle')} />;
    }
    return (
        <Page title={t('preview.title')}>
            <LibraryLoadingState />
        </Page>
    );
}
