// Asks for the clinician's PIN, under the wrong-PIN lockout, and offers a reset for a forgotten one.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockoutCountdown } from '@/components/lock/LockoutCountdown';
import { PinPad } from '@/components/lock/PinPad';
import { PinReset } from '@/components/lock/PinReset';
import { Button } from '@/components/ui/Button';
import { countAttemptsBeforeLockout, MAX_WRONG_PIN_COUNT } from '@/domain/locks';
import { useLockState } from '@/hooks/session/useLockState';
import { useServices } from '@/hooks/useServices';

interface IPinChallengeProps {
    label: string;
    onAccepted?: () => Promise<void> | void;
    onReset?: () => Promise<void> | void;
    onResettingChange?: (isResetting: boolean) => void;
}

function useWrongPinMessage(): string | undefined {
    const { t } = useTranslation('lock');
    const wrongPinCount = useLockState((state) => state.wrongPinCount);
    const isPatientModeOn = useLockState((state) => state.patientMode !== null);
    if (wrongPinCount === 0) {
        return undefined;
    }
    const count = countAttemptsBeforeLockout(wrongPinCount);
    const isSignOutNext = !isPatientModeOn && wrongPinCount + count >= MAX_WRONG_PIN_COUNT;
    return t(isSignOutNext ? 'challenge.wrongBeforeSignOut' : 'challenge.wrong', { count });
}

export function PinChallenge({ label, onAccepted, onReset, onResettingChange }: IPinChallengeProps): ReactNode {
    const { t } = useTranslation('lock');
    const { account } = useServices();
    const isLockedOut = useLockState((state) => state.lockoutSecondsLeft > 0);
    const wrongPinMessage = useWrongPinMessage();
    const [isResetting, setIsResetting] = useState(false);

    async function checkPin(pin: string): Promise<void> {
        if ((await account.checkPin(pin)) === 'accepted') {
            await onAccepted?.();
        }
    }

    function toggleReset(): void {
        setIsResetting(!isResetting);
        onResettingChange?.(!isResetting);
    }

    if (isLockedOut) {
        return <LockoutCountdown />;
    }
    return (
        <View className="gap-3">
            {isResetting ? (
                <PinReset onReset={onReset} />
            ) : (
                <PinPad label={label} error={wrongPinMessage} onComplete={checkPin} />
            )}
            <Button
                variant="ghost"
                label={isResetting ? t('reset.cancel') : t('challenge.forgotten')}
                onPress={toggleReset}
            />
        </View>
    );
}
