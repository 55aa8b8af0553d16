// Why the server refused an edit, on the page where it can be corrected. Renders nothing when none was refused.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import type { IApiError } from '@/domain/api/errors';
import { useSyncState } from '@/hooks/records/useSyncState';
import { useRefusalReason } from '@/hooks/sync/useRefusalReason';

function ReasonNotice({ error }: { error: IApiError }): ReactNode {
    const { t } = useTranslation('sync');
    return <Notice tone="danger" title={t('refused.noticeTitle')} message={useRefusalReason(error)} />;
}

export function RefusalNotice({ rootId }: { rootId: string }): ReactNode {
    const { lastError } = useSyncState({ rootId });
    return lastError && <ReasonNotice error={lastError} />;
}
