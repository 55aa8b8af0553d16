// Sign-in: an e-mail address, then the code that was sent to it.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestButton } from '@/components/auth/RequestButton';
import { SignInCodeForm } from '@/components/auth/SignInCodeForm';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormFields';
import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import { createEmailField } from '@/domain/validation/email';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useSignInCodeRequest } from '@/hooks/session/useSignInCodeRequest';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

export function SignInScreen(): ReactNode {
    const { t } = useTranslation('auth');
    const { account } = useServices();
    const isOnline = useIsOnline();
    const lastEndReason = useSessionState((state) => state.lastEndReason);
    const schema = z.object({ email: createEmailField(t('signIn.invalidEmail')) });
    const form = useAppForm({ schema, defaultValues: { email: '' } });
    const codeRequest = useSignInCodeRequest();
    const [recipient, setRecipient] = useState<string | null>(null);

    function submitEmail(): void {
        if (!codeRequest.isPending) {
            void form.handleSubmit(({ email }) =>
                codeRequest.mutate(email, { onSuccess: () => setRecipient(email) }),
            )();
        }
    }

    if (recipient !== null) {
        return (
            <AuthLayout title={t('code.title')} description={t('code.description', { email: recipient })}>
                <SignInCodeForm
                    email={recipient}
                    submitLabel={t('signIn.title')}
                    onSubmit={(code) => account.signIn({ email: recipient, code })}
                />
                <Button variant="ghost" label={t('code.changeEmail')} onPress={() => setRecipient(null)} />
            </AuthLayout>
        );
    }

    return (
        <AuthLayout hasTagline title={t('signIn.title')} description={t('signIn.description')}>
            {lastEndReason !== null && lastEndReason !== 'signed_out' && (
                <Notice message={t(`endReasons.${lastEndReason}`, { days: DELETION_DELAY_DAYS })} />
            )}
            {!isOnline && !codeRequest.isError && <Notice tone="offline" message={t('signIn.offline')} />}
            <FormTextField
                control={form.control}
                name="email"
                label={t('signIn.email')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submitEmail}
            />
            <RequestButton label={t('signIn.submit')} request={codeRequest} onPress={submitEmail} />
            <AppText variant="small" tone="muted">
                {t('signIn.newAccount')}
            </AppText>
        </AuthLayout>
    );
}
