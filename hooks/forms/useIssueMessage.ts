// Words an invalid value for the person who typed it.

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { IValueIssue } from '@/domain/validation/issues';

export function useIssueMessage(): (issue: IValueIssue) => string {
    const { t } = useTranslation('validation');
    return useCallback((issue) => t(issue.reason, { limit: issue.limit ?? 0 }), [t]);
}
