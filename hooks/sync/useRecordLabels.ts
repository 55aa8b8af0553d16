// Words the fields and values of any table.

import { useTranslation } from 'react-i18next';

import type { IProgrammeItemValue, TFieldValue } from '@/domain/review/fieldValue';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface IRecordLabels {
    getFieldLabel: (field: string) => string;
    formatFieldValue: (fieldValue: TFieldValue) => string;
}

export function useRecordLabels(): IRecordLabels {
    const { t } = useTranslation('sync');
    const { formatDate, formatDateTime, formatNumber } = useFormatters();

    function formatProgrammeItem(item: IProgrammeItemValue): string {
        const parameters = { ...item, title: item.title ?? t('values.unknownRecord') };
        return t(item.repeatEveryDays === null ? 'values.programmeItem' : 'values.repeatedProgrammeItem', parameters);
    }

    function formatFieldValue(fieldValue: TFieldValue): string {
        switch (fieldValue.kind) {
            case 'text':
                return fieldValue.value;
            case 'option':
                return t(`options.${fieldValue.value}`, { defaultValue: t('options.other') });
            case 'date':
                return formatDate(fieldValue.value);
            case 'instant':
                return formatDateTime(fieldValue.value);
            case 'number':
                return formatNumber(fieldValue.value);
            case 'boolean':
                return fieldValue.value ? t('values.yes') : t('values.no');
            case 'programmeItems':
                return fieldValue.value.map(formatProgrammeItem).join('\n');
            default:
                return t(`values.${fieldValue.kind}`);
        }
    }

    return {
        getFieldLabel: (field) => t(`fields.${field}`, { defaultValue: t('fields.other') }),
        formatFieldValue,
    };
}
