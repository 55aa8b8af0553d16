// Downloads the whole account as a zip. It is one row of a ListCard.

import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/transfer/ExportRow';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { useAccountArchive } from '@/hooks/transfer/useAccountArchive';
import { useIsOnline } from '@/hooks/useIsOnline';

export function AccountArchiveRow(): ReactNode {
    const { t } = useTranslation(['transfer', 'common']);
    const isOnline = useIsOnline();
    const { mutate, isPending, isError } = useAccountArchive();
    return (
        <ExportRow
            icon={FolderArchive}
            title={t('export.archive.title')}
            description={isPending ? t('export.archive.downloading') : t('export.archive.description')}
            isBusy={isPending}
            unavailableReason={isOnline ? null : t('common:feedback.offlineTitle')}
            onPress={mutate}
        >
            {isError && <FieldError message={t('export.archive.failed')} />}
        </ExportRow>
    );
}
