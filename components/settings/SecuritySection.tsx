// The PIN, the idle lock and the signed-in devices.

import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinSheet, type TPinSheetMode } from '@/components/settings/PinSheet';
import { ListCard } from '@/components/ui/Card';
import { SelectSheet } from '@/components/ui/fields/SelectField';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { IDLE_TIMEOUT_OPTIONS_MINUTES } from '@/domain/locks';
import { useLockState } from '@/hooks/session/useLockState';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

export function SecuritySection(): ReactNode {
    const { t } = useTranslation('settings');
    const { lockStore } = useServices();
    const router = useRouter();
    const showErrorToast = useErrorToast();
    const idleTimeoutMinutes = useLockState((state) => state.idleTimeoutMinutes);
    const [pinSheetMode, setPinSheetMode] = useState<TPinSheetMode | null>(null);
    const [isTimeoutSheetOpen, setIsTimeoutSheetOpen] = useState(false);

    const timeoutOptions = IDLE_TIMEOUT_OPTIONS_MINUTES.map((minutes: number) => ({
        value: minutes,
        label: t('security.idleTimeout', { count: minutes }),
    }));

    return (
        <Section
            title={t('security.title')}
            action={{ label: t('security.lockNow'), icon: LockKeyhole, onPress: () => lockStore.lockNow() }}
        >
            <ListCard>
                <ListRow
                    leading={<IconTile icon={KeyRound} />}
                    title={t('security.changePin')}
                    subtitle={t('security.changePinDescription')}
                    onPress={() => setPinSheetMode('changePin')}
                />
                <ListRow
                    leading={<IconTile icon={Mail} />}
                    title={t('security.forgottenPin')}
                    subtitle={t('security.forgottenPinDescription')}
                    onPress={() => setPinSheetMode('forgottenPin')}
                />
                <ListRow
                    leading={<IconTile icon={Timer} />}
                    title={t('security.idleLock')}
                    subtitle={t('security.idleTimeout', { count: idleTimeoutMinutes })}
                    onPress={() => setIsTimeoutSheetOpen(true)}
                />
                <ListRow
                    leading={<IconTile icon={MonitorSmartphone} />}
                    title={t('devices.title')}
                    subtitle={t('devices.summary')}
                    onPress={() => router.push('/settings/devices')}
                />
            </ListCard>
            {pinSheetMode !== null && <PinSheet mode={pinSheetMode} onClose={() => setPinSheetMode(null)} />}
            {isTimeoutSheetOpen && (
                <SelectSheet
                    label={t('security.idleLock')}
                    options={timeoutOptions}
                    value={idleTimeoutMinutes}
                    onChange={(minutes) => void lockStore.setIdleTimeout(minutes).catch(showErrorToast)}
                    onClose={() => setIsTimeoutSheetOpen(false)}
                />
            )}
        </Section>
    );
}
