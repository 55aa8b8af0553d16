// Previews an article or video that has no record: an editor's draft, or part of a starter topic.

import type { ReactNode } from 'react';

import { ArticleViewer } from '@/components/media/ArticleViewer';
import { VideoViewer } from '@/components/media/VideoViewer';
import type { TLanguage } from '@/domain/languages';
import { getDefaultFields } from '@/domain/sync/editValidation';
import type { TFields, TFieldsInput } from '@/domain/tables';

interface IUnsavedResourceViewerProps {
    fields: Omit<TFieldsInput<'resources'>, 'disorderId'>;
    /** The language of the text in `fields`. */
    language: TLanguage;
}

/** Fills its parent. */
export function UnsavedResourceViewer({ fields, language }: IUnsavedResourceViewerProps): ReactNode {
    const resource = { ...getDefaultFields('resources'), ...fields } as TFields<'resources'>;
    const Viewer = resource.type === 'video' ? VideoViewer : ArticleViewer;
    return <Viewer resource={resource} language={language} />;
}
