// The first sign-in: a display name, then a PIN entered twice.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { DisplayNameField, useDisplayNameForm } from '@/components/auth/DisplayNameField';
import { NewPinEntry } from '@/components/lock/NewPinEntry';
import { Button } from '@/components/ui/Button';
import { useClinician } from '@/hooks/session/useClinician';
import { useServices } from '@/hooks/useServices';

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    const { account, sessionStore } = useServices();
    const clinician = useClinician();
    const form = useDisplayNameForm();
    const [displayName, setDisplayName] = useState<string | null>(null);

    function submitName(): void {
        void form.handleSubmit((values) => setDisplayName(values.displayName))();
    }

    if (displayName !== null) {
        return (
            <AuthLayout isCentered title={t('welcome.pinTitle')} description={t('welcome.pinDescription')}>
                <NewPinEntry onChosen={(pin) => account.updateAccount({ displayName, pin })} />
                <Button variant="ghost" label={t('common:actions.back')} onPress={() => setDisplayName(null)} />
            </AuthLayout>
        );
    }

    return (
        <AuthLayout title={t('welcome.title')} description={t('welcome.description', { email: clinician.authUserId })}>
            <DisplayNameField control={form.control} onSubmitEditing={submitName} />
            <Button label={t('common:actions.continue')} onPress={submitName} />
            <Button
                variant="ghost"
                label={t('code.changeEmail')}
                onPress={() => void sessionStore.endSession('signed_out')}
            />
        </AuthLayout>
    );
}
