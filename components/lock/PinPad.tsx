// Takes a PIN from the on-screen keypad or a hardware keyboard, submits it once it is complete, and clears itself.

import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { RenderCellOptions } from 'react-native-confirmation-code-field';

import { DigitField } from '@/components/auth/DigitField';
import { Keypad } from '@/components/lock/Keypad';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { PIN_LENGTH } from '@/domain/pin';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';

interface IPinPadProps {
    label: string;
    error: string | undefined;
    onComplete: (pin: string) => Promise<void>;
}

function renderDotCell({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
    return (
        <View
            key={index}
            aria-hidden
            className={`size-11 items-center justify-center border-b-2 ${isFocused ? 'border-accent' : 'border-transparent'}`}
        >
            <View className={`size-4 rounded-full ${symbol ? 'bg-accent' : 'border-2 border-field-border'}`} />
        </View>
    );
}

export function PinPad({ label, error, onComplete }: IPinPadProps): ReactNode {
    const getErrorMessage = useRequestErrorMessage();
    const [pin, setPin] = useState('');
    const submission = useMutation({ mutationFn: onComplete, onSettled: () => setPin(''), gcTime: 0 });
    const isSubmitting = pin.length === PIN_LENGTH;
    const errorMessage = submission.error ? getErrorMessage(submission.error) : error;
    useAnnouncement(errorMessage);

    function changePin(digits: string): void {
        if (isSubmitting) {
            return;
        }
        setPin(digits);
        if (digits.length === PIN_LENGTH) {
            submission.mutate(digits);
        }
    }

    return (
        <View className="gap-1">
            <AppText variant="strong" aria-live="polite" className="text-center">
                {label}
            </AppText>
            {/* Not a secure text entry: a password manager would offer to save the PIN and then fill it in. */}
            <DigitField
                aria-label={label}
                digitCount={PIN_LENGTH}
                value={pin}
                onChange={changePin}
                renderCell={renderDotCell}
                readOnly={isSubmitting}
                inputMode="none"
                autoComplete="off"
                contextMenuHidden
            />
            <View className="min-h-11 items-center justify-center pb-1">
                {isSubmitting && <Spinner />}
                {!isSubmitting && errorMessage ? (
                    <AppText role="alert" variant="small" tone="danger" className="text-center">
                        {errorMessage}
                    </AppText>
                ) : null}
            </View>
            <Keypad onDigit={(digit) => changePin(pin + digit)} onDelete={() => changePin(pin.slice(0, -1))} />
        </View>
    );
}
