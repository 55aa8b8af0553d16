// Asks how to read an ambiguous column. No answer is preselected.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { parseBirthDate } from '@/domain/transfer/parsing/birthDates';
import type { TDateOrder } from '@/domain/transfer/types';
import type { IImportSettings } from '@/hooks/transfer/useImportSettings';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const LETTER_M_SEXES = ['male', 'female'] as const;

interface IColumnQuestionsProps {
    settings: IImportSettings;
    /** Shown under each question that has no answer. */
    error: string | undefined;
}

export function ColumnQuestions({ settings, error }: IColumnQuestionsProps): ReactNode {
    const { t } = useTranslation('transfer');
    const { formatLongDate } = useFormatters();
    const today = useToday();
    const { parsedTable, answers, setAnswers } = settings;
    const dateText = parsedTable?.ambiguousDateText;

    function describeReading(text: string, order: TDateOrder): string | undefined {
        const result = parseBirthDate(text, order, today);
        return 'date' in result ? formatLongDate(result.date) : undefined;
    }

    return (
        <>
            {dateText ? (
                <ChoiceGroup<TDateOrder>
                    label={t('questions.dateOrder', { text: dateText })}
                    options={DATE_ORDERS.map((order) => ({
                        value: order,
                        label: t(`questions.${order}`),
                        description: describeReading(dateText, order),
                    }))}
                    value={answers.dateOrder}
                    error={answers.dateOrder === null ? error : undefined}
                    onChange={(dateOrder) => setAnswers({ dateOrder })}
                />
            ) : null}
            {parsedTable?.isLetterMAmbiguous && (
                <ChoiceGroup
                    label={t('questions.letterM')}
                    options={LETTER_M_SEXES.map((sex) => ({ value: sex, label: t(`questions.${sex}`) }))}
                    value={answers.sexOfLetterM}
                    error={answers.sexOfLetterM === null ? error : undefined}
                    onChange={(sexOfLetterM) => setAnswers({ sexOfLetterM })}
                />
            )}
        </>
    );
}
