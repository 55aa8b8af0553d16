// The saved resources whose files have not reached the server. It renders nothing when there are none.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadStatus } from '@/components/media/UploadStatus';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { Section } from '@/components/ui/Section';
import { listMediaUrls } from '@/domain/media/mediaUrl';
import { getResourceFormat } from '@/domain/resources/format';
import { useWaitingUploadUrls } from '@/hooks/media/useWaitingUploadUrls';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function UploadList(): ReactNode {
    const { t } = useTranslation('media');
    const waitingUrls = useWaitingUploadUrls();
    const resources = useRecordQuery(
        ['uploadListResources'],
        (records) => records.listRecords('resources', { includeDeleted: true }),
        {
            tables: ['resources'],
        },
    );
    const uploads = resources.flatMap((resource) =>
        listMediaUrls(resource)
            .filter((mediaUrl) => waitingUrls.includes(mediaUrl))
            .map((mediaUrl) => ({ resource, mediaUrl })),
    );

    if (uploads.length === 0) {
        return null;
    }
    return (
        <Section title={t('upload.listTitle')}>
            <ListCard>
                {uploads.map(({ resource, mediaUrl }) => (
                    <ListRow
                        key={resource.id + mediaUrl}
                        title={resource.title}
                        leading={<ResourceFormatIcon format={getResourceFormat(resource)} />}
                    >
                        <UploadStatus mediaUrl={mediaUrl} />
                    </ListRow>
                ))}
            </ListCard>
        </Section>
    );
}
