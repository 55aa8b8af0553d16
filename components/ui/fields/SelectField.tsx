// A choice of one among many options, made in a sheet. A long list gets a search field.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RadioList } from '@/components/ui/fields/ChoiceGroup';
import { PickerField } from '@/components/ui/fields/PickerField';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { IChoiceProps, IFieldProps, TOptionValue } from '@/components/ui/types';
import { createSearchMatcher, normalizeSearchText } from '@/domain/search';

const MIN_SEARCHABLE_OPTION_COUNT = 10;
const MAX_VISIBLE_OPTION_COUNT = 60;

export interface ISelectFieldProps<TValue extends TOptionValue> extends IChoiceProps<TValue>, IFieldProps {
    placeholder?: string;
}

export function SelectSheet<TValue extends TOptionValue>({
    label,
    options,
    value,
    onChange,
    onClose,
}: IChoiceProps<TValue> & { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const isMatch = createSearchMatcher(query);
    const matches = options.filter((option) =>
        isMatch(normalizeSearchText(`${option.label} ${option.description ?? ''}`)),
    );

    function selectValue(selectedValue: TValue): void {
        onClose();
        onChange(selectedValue);
    }

    return (
        <Sheet title={label} onClose={onClose}>
            {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
                <SearchField label={t('fields.search')} value={query} onChange={setQuery} />
            )}
            {matches.length > 0 ? (
                <RadioList
                    label={label}
                    options={matches.slice(0, MAX_VISIBLE_OPTION_COUNT)}
                    value={value}
                    onChange={selectValue}
                />
            ) : (
                <AppText tone="muted">{t('fields.noMatches')}</AppText>
            )}
            {matches.length > MAX_VISIBLE_OPTION_COUNT && <AppText tone="muted">{t('fields.moreMatches')}</AppText>}
        </Sheet>
    );
}

export function SelectField<TValue extends TOptionValue>({
    options,
    value,
    onChange,
    ...fieldProps
}: ISelectFieldProps<TValue>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerField
                valueText={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
                {...fieldProps}
            />
            {isOpen && (
                <SelectSheet
                    label={fieldProps.label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
