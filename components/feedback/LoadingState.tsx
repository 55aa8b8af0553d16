// Fills the space of content that is still loading.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';

export function LoadingState({ message }: { message?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <View role="status" className="grow items-center justify-center gap-3 px-8 py-16">
            <Spinner size="large" />
            <AppText variant="small" tone="muted" className="text-center">
                {message ?? t('feedback.loading')}
            </AppText>
        </View>
    );
}
