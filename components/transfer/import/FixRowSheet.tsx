// Corrects one row of the preview. The file is not changed, and nothing is saved yet.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { FormChoiceGroup, FormDateField, FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { findBirthDateIssue, SEXES } from '@/domain/tables/patientTables';
import {
    importedPatientSchema,
    type IParsedRow,
    type IRowIssue,
    type TImportedPatient,
} from '@/domain/transfer/parsing/parseRow';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRowText } from '@/hooks/transfer/useRowText';
import { useToday } from '@/hooks/ui/useNow';

const LONG_TEXT_FIELDS = ['allergies', 'conditions', 'medications', 'notes'] as const;

interface IFixRowSheetProps {
    row: IParsedRow;
    onFix: (patient: TImportedPatient) => void;
    onClose: () => void;
}

export function FixRowSheet({ row, onFix, onClose }: IFixRowSheetProps): ReactNode {
    const { t } = useTranslation(['transfer', 'patients']);
    const { describeIssue } = useRowText();
    const today = useToday();
    const { rowNumber } = row.source;
    const findIssue = (field: IRowIssue['field']): IRowIssue | undefined =>
        row.issues.find((issue) => issue.field === field);
    const malformedRowIssue = findIssue(null);

    const form = useAppForm({
        schema: importedPatientSchema,
        defaultValues: {
            ...row.patient,
            dob: row.patient.dob || null,
            sex: findIssue('sex') ? null : row.patient.sex,
            phone: findIssue('phone')?.reason === 'rounded_phone' ? null : row.patient.phone,
        },
        findIssue: (values) => findBirthDateIssue(values, { today }),
    });
    const { control } = form;

    function getHint(field: keyof TImportedPatient): string | undefined {
        const issue = findIssue(field);
        return issue && describeIssue(issue);
    }

    return (
        <FormSheet
            title={row.issues.length > 0 ? t('fix.fixRow', { rowNumber }) : t('fix.editRow', { rowNumber })}
            submitLabel={t('fix.submit')}
            form={form}
            onSubmit={onFix}
            onClose={onClose}
        >
            {malformedRowIssue && (
                <Notice tone="warning" title={describeIssue(malformedRowIssue)} message={malformedRowIssue.text} />
            )}
            {(['firstName', 'lastName'] as const).map((field) => (
                <FormTextField
                    key={field}
                    control={control}
                    name={field}
                    label={t(`fields.${field}`)}
                    hint={getHint(field)}
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                />
            ))}
            <FormDateField control={control} name="dob" label={t('fields.dob')} hint={getHint('dob')} maxDate={today} />
            <FormChoiceGroup
                control={control}
                name="sex"
                label={t('fields.sex')}
                hint={getHint('sex')}
                variant="chips"
                options={SEXES.map((value) => ({ value, label: t(`patients:sexes.${value}`) }))}
            />
            <FormTextField
                control={control}
                name="phone"
                label={t('fields.phone')}
                hint={getHint('phone')}
                inputMode="tel"
                autoComplete="off"
                isOptional
                isNullable
            />
            {LONG_TEXT_FIELDS.filter((field) => row.patient[field] !== '' || malformedRowIssue).map((field) => (
                <FormTextField
                    key={field}
                    control={control}
                    name={field}
                    label={t(`fields.${field}`)}
                    hint={getHint(field)}
                    isOptional
                    multiline
                />
            ))}
        </FormSheet>
    );
}
