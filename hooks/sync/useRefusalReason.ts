// Why the server refused an edit, in the clinician's words.

import { useTranslation } from 'react-i18next';

import type { IApiError } from '@/domain/api/errors';
import { useIssueMessage } from '@/hooks/forms/useIssueMessage';
import { useRecordLabels } from '@/hooks/sync/useRecordLabels';

const EXPLAINED_CODES = ['record_missing', 'reference_missing', 'payload_too_large', 'blocked'] as const;

export function useRefusalReason(error: IApiError | null): string {
    const { t } = useTranslation(['sync', 'common']);
    const { getFieldLabel } = useRecordLabels();
    const getIssueMessage = useIssueMessage();

    if (error?.issue) {
        const label = getFieldLabel(error.issue.field);
        return t('common:fields.labelWithValue', { label, value: getIssueMessage(error.issue) });
    }
    return t(`refused.reasons.${EXPLAINED_CODES.find((code) => code === error?.code) ?? 'other'}`);
}
