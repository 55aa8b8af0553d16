// Shows the resource viewer once its code has loaded and all of the resource's items have synced. This is the app's
// only import of the viewer: a second one would move every runner into the browser's first load.

import Hourglass from 'lucide-react-native/icons/hourglass';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IRunnerProps } from '@/components/activities/runner.types';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';

const ResourceViewer = lazy(async () => ({
    default: (await import('@/components/viewer/ResourceViewer')).ResourceViewer,
}));

export function LazyResourceViewer(props: IRunnerProps): ReactNode {
    const { t } = useTranslation('activities');
    if (!props.content.isComplete) {
        return (
            <EmptyState icon={Hourglass} title={t('viewer.incompleteTitle')} message={t('viewer.incompleteMessage')} />
        );
    }
    return (
        <Suspense fallback={<LoadingState />}>
            <ResourceViewer {...props} />
        </Suspense>
    );
}
