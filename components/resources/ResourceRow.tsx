// A resource in a list. Pressing it opens the preview, and its menu edits or deletes it.

import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadStatus } from '@/components/media/UploadStatus';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { LANGUAGES } from '@/domain/languages';
import { listMediaUrls } from '@/domain/media/mediaUrl';
import { getResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';
import { useDeleteResource } from '@/hooks/disorders/useLibraryDeletion';
import { useWaitingUploadUrls } from '@/hooks/media/useWaitingUploadUrls';

export const ResourceRow = memo(function ResourceRow({ resource }: { resource: TRecord<'resources'> }): ReactNode {
    const { t } = useTranslation(['resources', 'common']);
    const router = useRouter();
    const deleteResource = useDeleteResource();
    const uploadUrls = useWaitingUploadUrls().filter((mediaUrl) => listMediaUrls(resource).includes(mediaUrl));
    const format = getResourceFormat(resource);
    // A questionnaire's items come from its instrument, which has every language.
    const languages = LANGUAGES.filter(
        (language) => format === 'questionnaire' || language === resource.language || language in resource.translations,
    );
    const details = [
        t(`common:resourceFormats.${format}`),
        resource.isGuideline && t('fields.isGuideline'),
        languages.map((language) => t(`common:languages.${language}`)).join(', '),
    ];
    const menuActions = [
        {
            label: t('common:actions.edit'),
            icon: Pencil,
            onPress: (): void => router.push(`/resources/${resource.id}/edit`),
        },
        {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: (): void => void deleteResource(resource),
        },
    ];
    return (
        <View>
            <ListRow
                title={resource.title}
                titleLanguage={resource.language}
                subtitle={details.filter(Boolean).join(' · ')}
                leading={<ResourceFormatIcon format={format} />}
                trailing={<SyncStateIcon table="resources" id={resource.id} isHiddenWhenSynced />}
                actions={<ActionMenu key={resource.id} title={resource.title} actions={menuActions} />}
                onPress={() => router.push(`/resources/${resource.id}`)}
            />
            {uploadUrls.map((mediaUrl) => (
                <View key={mediaUrl} className="px-4 pb-3">
                    <UploadStatus mediaUrl={mediaUrl} />
                </View>
            ))}
        </View>
    );
});
