// The phone's own date or time picker: a system dialog on Android, and a sheet on iOS. It is open while mounted.

import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { getLocale } from '@/native/locale';

interface ISystemPickerProps {
    title: string;
    mode: 'date' | 'time';
    initialValue: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onPick: (value: Date) => void;
    onClose: () => void;
}

export function SystemPicker({ title, initialValue, onPick, onClose, ...pickerProps }: ISystemPickerProps): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const colors = useThemeColors();
    const [selection, setSelection] = useState(initialValue);

    function pickValue(value: Date): void {
        onClose();
        onPick(value);
    }

    // Android resets its dialog whenever `onChange` changes, so the handler from the first render is kept.
    const [handleDialogResult] = useState(() => (event: DateTimePickerEvent, value?: Date): void => {
        if (event.type === 'set' && value) {
            pickValue(value);
        } else {
            onClose();
        }
    });

    if (Platform.OS === 'android') {
        return <DateTimePicker value={selection} onChange={handleDialogResult} {...pickerProps} />;
    }
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label={t('actions.done')} onPress={() => pickValue(selection)} />}
        >
            <View className="items-center">
                <DateTimePicker
                    value={selection}
                    display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
                    locale={getLocale(language)}
                    accentColor={colors.accent}
                    onChange={(_event, value) => setSelection(value ?? selection)}
                    {...pickerProps}
                />
            </View>
        </Sheet>
    );
}
