// Words a failed request to the starter library.

import { useTranslation } from 'react-i18next';

import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';
import { hasStatus } from '@/services/api/apiError';

export function useStarterErrorMessage(): (error: unknown) => string {
    const { t } = useTranslation('starter');
    const getRequestErrorMessage = useRequestErrorMessage();
    return (error) => {
        const isOutOfSpace = [413, 507].some((status) => hasStatus(error, status));
        return isOutOfSpace ? t('noSpace') : getRequestErrorMessage(error);
    };
}
