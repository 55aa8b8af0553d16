// Fills the space of content that failed to load, and offers a retry.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import type { IAction } from '@/components/ui/types';

interface IErrorStateProps {
    title?: string;
    message?: string;
    retryLabel?: string;
    onRetry?: () => void;
    secondaryAction?: IAction;
}

export function ErrorState({ title, message, retryLabel, onRetry, secondaryAction }: IErrorStateProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View role="alert" className="grow">
            <EmptyState
                icon={TriangleAlert}
                tone="danger"
                title={title ?? t('feedback.errorTitle')}
                message={message ?? t('feedback.errorMessage')}
                action={onRetry && { label: retryLabel ?? t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
                secondaryAction={secondaryAction}
            />
        </View>
    );
}
