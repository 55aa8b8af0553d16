// What Expo Router shows when rendering throws. It replaces the root layout, so it mounts its own providers.
// The error's text is not shown, since it may quote patient data.

import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/feedback/ErrorState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import { UiProvider } from '@/components/shell/UiProvider';

function CrashState({ onRetry }: { onRetry: () => void }): ReactNode {
    const { t } = useTranslation();

    // Retry renders the same route, which may throw again.
    function goHome(): void {
        router.replace('/');
        onRetry();
    }

    return (
        <View role="main" className="flex-1 p-safe-offset-2">
            <ScrollableState>
                <ErrorState
                    title={t('feedback.crashTitle')}
                    onRetry={onRetry}
                    secondaryAction={{ label: t('feedback.goHome'), onPress: goHome }}
                />
            </ScrollableState>
        </View>
    );
}

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
    return (
        <UiProvider>
            <CrashState onRetry={() => void retry()} />
        </UiProvider>
    );
}
