// Takes the e-mailed code and submits it once it is complete. It can ask for a new code.

import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RenderCellOptions } from 'react-native-confirmation-code-field';

import { DigitField } from '@/components/auth/DigitField';
import { RequestButton } from '@/components/auth/RequestButton';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { SIGN_IN_CODE_LENGTH } from '@/domain/api/account';
import { useSignInCodeRequest } from '@/hooks/session/useSignInCodeRequest';

interface ISignInCodeFormProps {
    email: string;
    submitLabel: string;
    onSubmit: (code: string) => Promise<void>;
}

function renderDigitCell({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
    const borderClassName = isFocused ? 'border-2 border-accent' : 'border border-field-border';
    return (
        <View
            key={index}
            aria-hidden
            className={`min-h-13 flex-1 items-center justify-center rounded-lg bg-field ${borderClassName}`}
        >
            <AppText variant="heading" maxFontSizeMultiplier={1.6}>
                {symbol}
            </AppText>
        </View>
    );
}

export function SignInCodeForm({ email, submitLabel, onSubmit }: ISignInCodeFormProps): ReactNode {
    const { t } = useTranslation('auth');
    const [code, setCode] = useState('');
    const [isTooShort, setIsTooShort] = useState(false);
    const submission = useMutation({ mutationFn: onSubmit, gcTime: 0 });
    const codeRequest = useSignInCodeRequest();

    function submitCode(digits: string): void {
        const isComplete = digits.length === SIGN_IN_CODE_LENGTH;
        setIsTooShort(!isComplete);
        if (isComplete && !submission.isPending) {
            codeRequest.reset();
            submission.mutate(digits);
        }
    }

    function changeCode(digits: string): void {
        setCode(digits);
        if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
            submitCode(digits);
        }
    }

    function requestNewCode(): void {
        setCode('');
        submission.reset();
        codeRequest.mutate(email);
    }

    return (
        <View className="gap-3">
            <View className="gap-1.5 pb-2">
                <AppText variant="label" aria-hidden>
                    {t('code.label')}
                </AppText>
                <DigitField
                    aria-label={t('code.label')}
                    digitCount={SIGN_IN_CODE_LENGTH}
                    value={code}
                    onChange={changeCode}
                    onSubmitEditing={() => submitCode(code)}
                    renderCell={renderDigitCell}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                />
                {isTooShort && <FieldError message={t('code.tooShort')} />}
            </View>
            <RequestButton label={submitLabel} request={submission} onPress={() => submitCode(code)} />
            {codeRequest.isSuccess && <Notice tone="success" message={t('code.resent')} />}
            <RequestButton variant="outline" label={t('code.resend')} request={codeRequest} onPress={requestNewCode} />
        </View>
    );
}
