// What Expo Router shows when rendering throws. It replaces the root layout, so it mounts its own providers.
// The error's text is not shown, since it may quote patient data.

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/feedback/ErrorState';
import { UiProvider } from '@/components/shell/UiProvider';

function CrashState({ onRetry }: { onRetry: () => void }): ReactNode {
    const { t } = useTranslation();
    return <ErrorState title={t('feedback.crashTitle')} onRetry={onRetry} />;
}

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
    return (
        <UiProvider>
            <CrashState onRetry={() => void retry()} />
        </UiProvider>
    );
}
