// Opens the browser's calendar picker, which is anchored to a hidden date input.

import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, type ChangeEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ICalendarButtonProps } from '@/components/ui/fields/pickers.types';
import { IconButton } from '@/components/ui/IconButton';

export function CalendarButton({ value, minDate, maxDate, onChange }: ICalendarButtonProps): ReactNode {
    const { t } = useTranslation();
    const inputRef = useRef<HTMLInputElement>(null);

    function handleChange(event: ChangeEvent<HTMLInputElement>): void {
        onChange(event.target.value || null);
    }

    return (
        <>
            <input
                ref={inputRef}
                type="date"
                value={value ?? ''}
                min={minDate}
                max={maxDate}
                onChange={handleChange}
                className="invisible absolute right-0 h-11 w-56 dark:scheme-dark"
            />
            <IconButton
                icon={Calendar}
                color="accent"
                label={t('fields.openCalendar')}
                onPress={() => inputRef.current?.showPicker()}
            />
        </>
    );
}
