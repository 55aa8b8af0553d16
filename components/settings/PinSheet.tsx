// Sets a new PIN, after verifying the current one or, when it is forgotten, an e-mail code.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '@/components/lock/NewPinEntry';
import { PinChallenge } from '@/components/lock/PinChallenge';
import { PinReset } from '@/components/lock/PinReset';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useToast } from '@/hooks/ui/useToast';
import { useServices } from '@/hooks/useServices';

export type TPinSheetMode = 'changePin' | 'forgottenPin';

export function PinSheet({ mode, onClose }: { mode: TPinSheetMode; onClose: () => void }): ReactNode {
    const { t } = useTranslation('settings');
    const { account } = useServices();
    const showToast = useToast();
    const [isCurrentPinAccepted, setIsCurrentPinAccepted] = useState(false);

    function reportChange(): void {
        onClose();
        showToast({ message: t('security.pinChanged') });
    }

    async function savePin(pin: string): Promise<void> {
        await account.updateAccount({ pin });
        reportChange();
    }

    function renderStep(): ReactNode {
        if (mode === 'forgottenPin') {
            return <PinReset onReset={reportChange} />;
        }
        if (isCurrentPinAccepted) {
            return <NewPinEntry onChosen={savePin} />;
        }
        return (
            <PinChallenge
                label={t('security.currentPin')}
                onAccepted={() => setIsCurrentPinAccepted(true)}
                onReset={reportChange}
            />
        );
    }

    return (
        <Sheet title={t(`security.${mode}`)} onClose={onClose}>
            {renderStep()}
        </Sheet>
    );
}
