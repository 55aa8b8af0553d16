// Words a failed request, or a failed write to the device's storage, with what to do next.

import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/apiError';

const EXPLAINED_CODES = ['invalid_code', 'mail_unavailable', 'rate_limited'] as const;

export function useRequestErrorMessage(): (error: unknown) => string {
    const { t } = useTranslation('auth');

    return (error) => {
        if (!(error instanceof ApiError)) {
            return t('errors.storage');
        }
        if (error.kind === 'offline' || error.kind === 'timeout') {
            return t(`errors.${error.kind}`);
        }
        return t(`errors.${EXPLAINED_CODES.find((code) => code === error.detail?.code) ?? 'server'}`);
    };
}
