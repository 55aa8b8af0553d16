// An edit that is saved on this device and waits to be sent.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { listRecordNames } from '@/domain/review/recordName';
import { useRecordLabels } from '@/hooks/sync/useRecordLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { IQueuedEdit } from '@/services/records/types';

export function PendingEditRow({ edit }: { edit: IQueuedEdit }): ReactNode {
    const { t } = useTranslation('sync');
    const { store } = useClinicianServices();
    const { formatRelativeTime } = useFormatters();
    const { getFieldLabel } = useRecordLabels();
    const now = useNow();

    function describeAction(): string {
        if (edit.isCreate) {
            return t('pending.created');
        }
        if ('deleted' in edit.fields) {
            return edit.fields.deleted ? t('pending.deleted') : t('pending.restored');
        }
        const fieldLabels = new Set(Object.keys(edit.fields).map(getFieldLabel));
        return t('pending.changed', { fields: [...fieldLabels].join(', ') });
    }

    const [title, ...details] = [...listRecordNames(edit, store), t(`tables.${edit.table}`), describeAction()];
    const savedTime = (
        <AppText variant="caption" tone="muted">
            {formatRelativeTime(edit.updatedAt, now)}
        </AppText>
    );
    return <ListRow testID="pending-edit" title={title} subtitle={details.join(' · ')} status={savedTime} />;
}
