// A time of day, chosen with the phone's time picker.

import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { PickerField } from '@/components/ui/fields/PickerField';
import type { ITimeFieldProps } from '@/components/ui/fields/pickers.types';
import { SystemPicker } from '@/components/ui/fields/SystemPicker';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** A date without a daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = '2024-01-10';
const DEFAULT_TIME = '09:00';

export function TimeField({ value, onChange, ...fieldProps }: ITimeFieldProps): ReactNode {
    const { formatTime } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    const instant = dayjs(`${REFERENCE_DATE}T${value || DEFAULT_TIME}`).toDate();
    return (
        <>
            <PickerField
                icon={Clock}
                valueText={value ? formatTime(instant) : undefined}
                onPress={() => setIsOpen(true)}
                {...fieldProps}
            />
            {isOpen && (
                <SystemPicker
                    title={fieldProps.label}
                    mode="time"
                    initialValue={instant}
                    onPick={(time) => onChange(dayjs(time).format('HH:mm'))}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
