// The props of the three viewers, and of the platform components that they draw with.

import type { TLanguage } from '@/domain/languages';
import type { TViewedResource } from '@/domain/media/resume';
import type { TFields } from '@/domain/tables';
import type { IProgressOptions } from '@/hooks/media/useProgressReporter';
import type { IProgressReporter } from '@/services/media/progressReporter';

/** A viewer fills its parent and scrolls by itself. A preview leaves out the progress props. */
export interface IViewerProps extends IProgressOptions {
    /** Already localized. */
    resource: TViewedResource & Pick<TFields<'resources'>, 'title' | 'figures'>;
    /** The language of the article or file. */
    language: TLanguage;
}

export type TMediaFailure = 'video_unplayable' | 'pdf_damaged' | 'pdf_password';

export interface IMediaContentProps {
    uri: string;
    title: string;
    language: TLanguage;
    reporter: IProgressReporter;
    /** Keeps its identity between renders. */
    onFailure: (failure: TMediaFailure) => void;
}

export interface IArticleContentProps {
    html: string;
    title: string;
    language: TLanguage;
    reporter: IProgressReporter;
}
