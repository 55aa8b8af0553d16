// The button that sends a request: a spinner while it runs, and after a failure the reason and Retry.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';

interface IRequestButtonProps {
    label: string;
    request: { isPending: boolean; error: Error | null };
    onPress: () => void;
    variant?: 'primary' | 'outline' | 'ghost' | 'danger';
    isDisabled?: boolean;
}

export function RequestButton({ label, request, ...buttonProps }: IRequestButtonProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useRequestErrorMessage();

    return (
        <View className="gap-3">
            {request.error && <Notice tone="danger" message={getErrorMessage(request.error)} />}
            <Button label={request.error ? t('actions.retry') : label} isBusy={request.isPending} {...buttonProps} />
        </View>
    );
}
