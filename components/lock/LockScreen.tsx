// Covers the app while the idle lock is on.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { PinChallenge } from '@/components/lock/PinChallenge';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { useClinician } from '@/hooks/session/useClinician';

export function LockScreen(): ReactNode {
    const { t } = useTranslation('lock');
    const { displayName } = useClinician();

    const content = (
        <OverlayProvider>
            <AuthLayout
                isCentered
                title={t('idle.title')}
                description={t('idle.description', { name: displayName })}
                descriptionLineCount={2}
            >
                <View>
                    <PinChallenge label={t('challenge.label')} />
                    <SignOutButton variant="ghost" />
                </View>
            </AuthLayout>
        </OverlayProvider>
    );

    // Android lets a hardware keyboard focus invisible views, unless another window covers them.
    if (Platform.OS === 'android') {
        return (
            <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
                <GestureHandlerRootView>{content}</GestureHandlerRootView>
            </Modal>
        );
    }
    return <View className="absolute inset-0">{content}</View>;
}
