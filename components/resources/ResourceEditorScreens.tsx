// The two routes of the resource editor.

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { ResourceEditor } from '@/components/resources/editor/ResourceEditor';
import { useDisorder } from '@/hooks/disorders/useDisorder';
import { useResourceContent } from '@/hooks/disorders/useResourceContent';
import { useFirstDefinedValue } from '@/hooks/forms/useFirstDefinedValue';

export function NewResourceScreen(): ReactNode {
    const { t } = useTranslation('resources');
    const { disorderId } = useLocalSearchParams<{ disorderId?: string }>();
    const disorder = useFirstDefinedValue(useDisorder(disorderId));
    if (!disorder) {
        return <MissingRecordPage title={t('newTitle')} />;
    }
    return <ResourceEditor disorderId={disorder.id} original={null} />;
}

export function EditResourceScreen(): ReactNode {
    const { t } = useTranslation('resources');
    const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
    const original = useFirstDefinedValue(useResourceContent(resourceId));
    if (!original) {
        return <MissingRecordPage title={t('editTitle')} />;
    }
    return <ResourceEditor disorderId={original.resource.disorderId} original={original} />;
}
