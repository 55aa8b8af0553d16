// The on-screen digits of the PIN pad. The system keyboard stays closed, so it can neither cover nor record a PIN.

import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_CLASSES = 'min-h-14 flex-1 items-center justify-center rounded-2xl active:bg-accent-soft';

interface IKeypadProps {
    onDigit: (digit: string) => void;
    onDelete: () => void;
}

export function Keypad({ onDigit, onDelete }: IKeypadProps): ReactNode {
    const { t } = useTranslation('lock');

    function renderDigitKey(digit: string): ReactNode {
        return (
            <Pressable
                key={digit}
                role="button"
                onPress={() => onDigit(digit)}
                className={`${KEY_CLASSES} bg-default hover:bg-surface-tertiary`}
            >
                <AppText variant="title">{digit}</AppText>
            </Pressable>
        );
    }

    return (
        <View className="w-full max-w-xs gap-2.5 self-center">
            {DIGIT_ROWS.map((digits) => (
                <View key={digits} className="flex-row gap-2.5">
                    {Array.from(digits, renderDigitKey)}
                </View>
            ))}
            <View className="flex-row gap-2.5">
                <View className="flex-1" />
                {renderDigitKey('0')}
                <Pressable
                    role="button"
                    aria-label={t('pad.deleteDigit')}
                    onPress={onDelete}
                    className={`${KEY_CLASSES} hover:bg-default`}
                >
                    <Icon icon={Delete} color="foreground" size={24} />
                </Pressable>
            </View>
        </View>
    );
}
