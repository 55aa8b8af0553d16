// Hides the app behind the lock screen. The app stays mounted, so a half-typed form is still there after the PIN.

import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { ActivityDetector } from '@/components/lock/ActivityDetector';
import { LockScreen } from '@/components/lock/LockScreen';
import { BrandMark } from '@/components/ui/BrandMark';
import { InertView } from '@/components/ui/InertView';
import { useAppArea } from '@/hooks/session/useAppArea';
import { useIdleTimer } from '@/hooks/session/useIdleTimer';
import { useLockState } from '@/hooks/session/useLockState';
import { useServices } from '@/hooks/useServices';

export function IdleLockGate({ children }: { children: ReactNode }): ReactNode {
    const { lockStore } = useServices();
    const area = useAppArea();
    const isLocked = useLockState((state) => state.isIdleLocked) && area === 'clinician';
    const { isForeground } = useIdleTimer();
    const recordActivity = useCallback(() => lockStore.recordActivity(), [lockStore]);

    return (
        <ActivityDetector onActivity={recordActivity}>
            <InertView isInert={isLocked} className={isLocked ? 'flex-1 opacity-0 web:invisible' : 'flex-1'}>
                {children}
            </InertView>
            {isLocked && <LockScreen />}
            {/* The system shows the app's last frame when it returns, before the idle timeout can be checked. */}
            {!isForeground && (
                <View testID="background-cover" className="absolute inset-0 items-center justify-center bg-brand">
                    <BrandMark size={72} color="brand-foreground" />
                </View>
            )}
        </ActivityDetector>
    );
}
