// The only way out of Patient mode: a button that asks for the clinician's PIN.

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinChallenge } from '@/components/lock/PinChallenge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { TextSizeProvider } from '@/components/ui/TextSizeProvider';
import { useServices } from '@/hooks/useServices';

interface IExitPatientModeButtonProps {
    /** Awaited after the correct PIN, while records can still be saved. Patient mode ends even if it rejects. */
    onExit?: () => Promise<unknown> | void;
}

function ExitSheet({ onUnlocked, onClose }: { onUnlocked: () => Promise<void>; onClose: () => void }): ReactNode {
    const { t } = useTranslation(['lock', 'patientMode']);
    const [isResettingPin, setIsResettingPin] = useState(false);
    return (
        <Sheet
            title={t('exit.title')}
            description={isResettingPin ? undefined : t('patientMode:handBack')}
            onClose={onClose}
        >
            {/* The clinician enters the PIN, so the patient's text size does not apply. */}
            <TextSizeProvider textSize="standard">
                <PinChallenge
                    label={t('challenge.label')}
                    onAccepted={onUnlocked}
                    onReset={onUnlocked}
                    onResettingChange={setIsResettingPin}
                />
            </TextSizeProvider>
        </Sheet>
    );
}

export function ExitPatientModeButton({ onExit }: IExitPatientModeButtonProps): ReactNode {
    const { t } = useTranslation('lock');
    const { sessionStore } = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    async function exitPatientMode(): Promise<void> {
        try {
            await onExit?.();
        } finally {
            await sessionStore.exitPatientMode();
        }
    }

    return (
        <>
            <Button
                variant="secondary"
                size="sm"
                icon={LockKeyhole}
                label={t('exit.button')}
                accessibilityLabel={t('exit.title')}
                onPress={() => setIsSheetOpen(true)}
                className="web:outline-gold"
            />
            {isSheetOpen && <ExitSheet onUnlocked={exitPatientMode} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
