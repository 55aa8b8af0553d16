// A Settings row: the space that videos and PDFs take on this device and on the server, and a way to free the former.

import { useMutation, useQuery } from '@tanstack/react-query';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useMediaSnapshot } from '@/hooks/media/useMediaSnapshot';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { fetchMediaList } from '@/services/api/mediaApi';

export function MediaStorageUsage(): ReactNode {
    const { t } = useTranslation('media');
    const { formatByteSize } = useFormatters();
    const confirm = useConfirm();
    const { http } = useServices();
    const { media } = useClinicianServices();
    const storedBytes = useMediaSnapshot(() => media.getStoredBytes());
    const downloadedBytes = useMediaSnapshot(() => media.getDownloadedBytes());
    const { data: serverUsage } = useQuery({
        queryKey: ['mediaList'],
        queryFn: ({ signal }) => fetchMediaList(http, signal),
        enabled: useIsOnline(),
    });
    const removal = useMutation({ mutationFn: () => media.removeDownloads(), networkMode: 'always' });

    async function removeDownloads(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('storage.confirmTitle'),
            message: t('storage.confirmMessage', { size: formatByteSize(downloadedBytes) }),
            confirmLabel: t('storage.removeDownloads'),
        });
        if (isConfirmed) {
            removal.mutate();
        }
    }

    return (
        <ListRow
            title={t('storage.title')}
            subtitle={t('storage.onDevice', { size: formatByteSize(storedBytes) })}
            leading={<IconTile icon={Film} />}
        >
            {serverUsage && (
                <AppText variant="small" tone="muted">
                    {t('storage.onServer', {
                        size: formatByteSize(serverUsage.usedBytes),
                        quota: formatByteSize(serverUsage.quotaBytes),
                    })}
                </AppText>
            )}
            {downloadedBytes > 0 && (
                <Button
                    label={t('storage.removeDownloads')}
                    variant="outline"
                    size="sm"
                    isBusy={removal.isPending}
                    onPress={removeDownloads}
                    className="mt-2 self-start"
                />
            )}
            {removal.isError && <FieldError message={t('storage.removeFailed')} />}
        </ListRow>
    );
}
