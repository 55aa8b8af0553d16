// A calendar date, typed in the locale's order or picked. The date is read back in words, so that a swapped day
// and month is noticed. The value is `YYYY-MM-DD`, null when blank, or the raw text, which validation then rejects.

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarButton } from '@/components/ui/fields/CalendarButton';
import { TextField, type ITextFieldProps } from '@/components/ui/fields/TextField';
import { calendarDateField } from '@/domain/validation/fields';
import { useTypedValue } from '@/hooks/forms/useTypedValue';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { getLocale } from '@/native/locale';
import {
    DATE_SEPARATOR,
    formatTypedDate,
    getDatePartOrder,
    insertDateSeparators,
    parseTypedDate,
} from '@/services/formatting/typedDate';

export interface IDateFieldProps extends Omit<ITextFieldProps, 'value' | 'onChange'> {
    value: string | null;
    onChange: (value: string | null) => void;
    /** Limits the picker only. The form's schema decides what is valid. */
    minDate?: string;
    maxDate?: string;
}

function isCalendarDate(value: string | null): boolean {
    return calendarDateField.safeParse(value).success;
}

export function DateField({ value, onChange, minDate, maxDate, hint, ...fieldProps }: IDateFieldProps): ReactNode {
    const { t } = useTranslation();
    const { formatLongDate } = useFormatters();
    const language = useLanguage();
    const order = useMemo(() => getDatePartOrder(getLocale(language)), [language]);
    const validDate = isCalendarDate(value) ? value : null;
    const [text, setText] = useTypedValue({
        value,
        onChange,
        parseText: (typedText) => (typedText.trim() === '' ? null : (parseTypedDate(typedText, order) ?? typedText)),
        formatValue: (date) => (validDate ? formatTypedDate(validDate, order) : (date ?? '')),
    });
    return (
        <TextField
            value={text}
            onChange={(typedText) => setText(insertDateSeparators(typedText, order))}
            inputMode="numeric"
            placeholder={order.map((part) => t(`fields.dateParts.${part}`)).join(DATE_SEPARATOR)}
            hint={validDate ? formatLongDate(validDate) : hint}
            trailing={
                <CalendarButton
                    title={fieldProps.label}
                    value={validDate}
                    minDate={minDate}
                    maxDate={maxDate}
                    onChange={onChange}
                />
            }
            {...fieldProps}
        />
    );
}
