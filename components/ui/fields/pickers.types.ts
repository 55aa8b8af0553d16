// The props shared by the phone and browser implementations of the date and time pickers.

import type { IFieldProps } from '@/components/ui/types';

export interface ICalendarButtonProps {
    title: string;
    value: string | null;
    minDate?: string;
    maxDate?: string;
    onChange: (calendarDate: string | null) => void;
}

export interface ITimeFieldProps extends IFieldProps {
    /** A local time of day as `HH:mm`. */
    value: string | null;
    onChange: (time: string | null) => void;
}
