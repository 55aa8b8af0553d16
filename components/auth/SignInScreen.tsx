// Sign-in: an e-mail address, then the code that was sent to it.

import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestButton } from '@/components/auth/RequestButton';
import { SignInCodeForm } from '@/components/auth/SignInCodeForm';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import { isValidEmail, normalizeEmail } from '@/domain/validation/email';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useSignInCodeRequest } from '@/hooks/session/useSignInCodeRequest';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

export function SignInScreen(): ReactNode {
    const { t } = useTranslation(['auth', 'validation']);
    const { account } = useServices();
    const isOnline = useIsOnline();
    const lastEndReason = useSessionState((state) => state.lastEndReason);
    const codeRequest = useSignInCodeRequest();
    const [recipient, setRecipient] = useState<string | null>(null);
    const [emailText, setEmailText] = useState('');
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const emailInputRef = useRef<TextInput>(null);
    const email = normalizeEmail(emailText);
    const invalidEmailMessage = email === '' ? t('validation:required') : t('signIn.invalidEmail');

    function submitEmail(): void {
        setHasSubmitted(true);
        if (!isValidEmail(email)) {
            emailInputRef.current?.focus();
        } else if (!codeRequest.isPending) {
            codeRequest.mutate(email, { onSuccess: () => setRecipient(email) });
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
            <TextField
                ref={emailInputRef}
                value={emailText}
                onChange={setEmailText}
                error={hasSubmitted && !isValidEmail(email) ? invalidEmailMessage : undefined}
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
