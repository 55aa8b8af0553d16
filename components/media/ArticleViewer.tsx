// Shows a markdown article, and completes it once its end has been on screen.

import { useQuery } from '@tanstack/react-query';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import { ArticleContent } from '@/components/media/article/ArticleContent';
import type { IViewerProps } from '@/components/media/viewer.types';
import { renderArticle } from '@/domain/articles/renderArticle';
import { useProgressReporter } from '@/hooks/media/useProgressReporter';

function ArticleSession({ resource, language, ...progressOptions }: IViewerProps): ReactNode {
    const { t } = useTranslation('media');
    const { title, articleMarkdown, figures } = resource;
    const reporter = useProgressReporter(resource, progressOptions);
    const {
        data: html,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['articleHtml', articleMarkdown, figures],
        queryFn: () => renderArticle(articleMarkdown ?? '', figures),
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
    });

    if (html === undefined) {
        return <ScrollableState>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</ScrollableState>;
    }
    if (html === '') {
        return (
            <ScrollableState>
                <EmptyState
                    icon={FileQuestionMark}
                    title={t('article.emptyTitle')}
                    message={t('article.emptyMessage')}
                />
            </ScrollableState>
        );
    }
    return <ArticleContent html={html} title={title} language={language} reporter={reporter} />;
}

export function ArticleViewer(props: IViewerProps): ReactNode {
    return <ArticleSession key={props.resource.articleMarkdown} {...props} />;
}
