// Takes a new PIN twice, and starts again when the two differ.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from '@/components/lock/PinPad';

export function NewPinEntry({ onChosen }: { onChosen: (pin: string) => Promise<void> | void }): ReactNode {
    const { t } = useTranslation('lock');
    const [firstPin, setFirstPin] = useState<string | null>(null);
    const [hasMismatch, setHasMismatch] = useState(false);

    async function handlePin(pin: string): Promise<void> {
        if (firstPin === null) {
            setFirstPin(pin);
            setHasMismatch(false);
        } else if (pin === firstPin) {
            await onChosen(pin);
        } else {
            setFirstPin(null);
            setHasMismatch(true);
        }
    }

    return (
        <PinPad
            label={firstPin === null ? t('newPin.choose') : t('newPin.repeat')}
            error={hasMismatch ? t('newPin.mismatch') : undefined}
            onComplete={handlePin}
        />
    );
}
