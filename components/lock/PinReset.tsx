// Replaces a forgotten PIN: the new PIN twice, then a fresh e-mail code that proves who is asking.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestButton } from '@/components/auth/RequestButton';
import { SignInCodeForm } from '@/components/auth/SignInCodeForm';
import { LockoutCountdown } from '@/components/lock/LockoutCountdown';
import { NewPinEntry } from '@/components/lock/NewPinEntry';
import { AppText } from '@/components/ui/AppText';
import { maskEmail } from '@/domain/validation/email';
import { useClinician } from '@/hooks/session/useClinician';
import { useLockState } from '@/hooks/session/useLockState';
import { useSignInCodeRequest } from '@/hooks/session/useSignInCodeRequest';
import { useServices } from '@/hooks/useServices';

export function PinReset({ onReset }: { onReset?: () => Promise<void> | void }): ReactNode {
    const { t } = useTranslation(['lock', 'auth']);
    const { account } = useServices();
    const email = useClinician().authUserId;
    const isLockedOut = useLockState((state) => state.lockoutSecondsLeft > 0);
    const codeRequest = useSignInCodeRequest();
    const [newPin, setNewPin] = useState<string | null>(null);

    async function resetPin(code: string, pin: string): Promise<void> {
        await account.resetPin({ code, pin });
        await onReset?.();
    }

    if (isLockedOut) {
        return <LockoutCountdown />;
    }
    if (!codeRequest.isSuccess) {
        return (
            <View className="gap-5">
                <AppText tone="muted" className="text-center">
                    {t('reset.description', { email: maskEmail(email) })}
                </AppText>
                <RequestButton
                    label={t('reset.sendCode')}
                    request={codeRequest}
                    onPress={() => codeRequest.mutate(email)}
                />
            </View>
        );
    }
    if (newPin === null) {
        return <NewPinEntry onChosen={setNewPin} />;
    }
    return (
        <View className="gap-5">
            <AppText tone="muted" className="text-center">
                {t('auth:code.description', { email: maskEmail(email) })}
            </AppText>
            <SignInCodeForm email={email} submitLabel={t('reset.submit')} onSubmit={(code) => resetPin(code, newPin)} />
        </View>
    );
}
