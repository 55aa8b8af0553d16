// Opens the phone's calendar picker.

import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ICalendarButtonProps } from '@/components/ui/fields/pickers.types';
import { SystemPicker } from '@/components/ui/fields/SystemPicker';
import { IconButton } from '@/components/ui/IconButton';
import { toCalendarDate } from '@/domain/dates';

/** Given `maximumDate` without `minimumDate`, Android's dialog replaces every earlier date with 1 January 1970. */
const DEFAULT_MIN_DATE = '1900-01-01';

export function CalendarButton({ title, value, minDate, maxDate, onChange }: ICalendarButtonProps): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={Calendar}
                color="accent"
                label={t('fields.openCalendar')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <SystemPicker
                    title={title}
                    mode="date"
                    initialValue={value ? dayjs(value).hour(12).toDate() : new Date()}
                    minimumDate={dayjs(minDate ?? DEFAULT_MIN_DATE).toDate()}
                    maximumDate={maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined}
                    onPick={(date) => onChange(toCalendarDate(date))}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
