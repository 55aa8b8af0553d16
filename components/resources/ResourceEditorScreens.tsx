// The two routes of the resource editor. They import it lazily, which keeps it out of the browser's first load.

import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { LoadingState } from '@/components/feedback/LoadingState';
import { useDisorder } from '@/hooks/disorders/useDisorder';
import { useResourceContent } from '@/hooks/disorders/useResourceContent';
import { useFirstDefinedValue } from '@/hooks/forms/useFirstDefinedValue';

const ResourceEditor = lazy(async () => ({
    default: (await import('@/components/resources/editor/ResourceEditor')).ResourceEditor,
}));

export function NewResourceScreen(): ReactNode {
    const { t } = useTranslation('resources');
    const { disorderId } = useLocalSearchParams<{ disorderId?: string }>();
    const disorder = useFirstDefinedValue(useDisorder(disorderId));
    if (!disorder) {
        return <MissingRecordPage title={t('newTitle')} />;
    }
    return (
        <Suspense fallback={<LoadingState />}>
            <ResourceEditor disorderId={disorder.id} original={null} />
        </Suspense>
    );
}

export function EditResourceScreen(): ReactNode {
    const { t } = useTranslation('resources');
    const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
    const original = useFirstDefinedValue(useResourceContent(resourceId));
    if (!original) {
        return <MissingRecordPage title={t('editTitle')} />;
    }
    return (
        <Suspense fallback={<LoadingState />}>
            <ResourceEditor disorderId={original.resource.disorderId} original={original} />
        </Suspense>
    );
}
