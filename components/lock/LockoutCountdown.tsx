// Replaces the PIN pad while too many wrong PINs have locked it.

import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/Icon';
import { useLockState } from '@/hooks/session/useLockState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function LockoutCountdown(): ReactNode {
    const { t } = useTranslation('lock');
    const secondsLeft = useLockState((state) => state.lockoutSecondsLeft);
    useAnnouncement(t('lockout.title'));

    return (
        <View className="items-center gap-3 py-10">
            <IconTile icon={Timer} tone="warning" size="lg" />
            <AppText role="alert" variant="heading" className="text-center">
                {t('lockout.title')}
            </AppText>
            <AppText role="timer" tone="muted" className="text-center tabular-nums">
                {t('lockout.countdown', { seconds: secondsLeft })}
            </AppText>
        </View>
    );
}
