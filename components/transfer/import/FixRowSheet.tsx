// Corrects one row of the preview. The file is not changed, and nothing is saved yet.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { PatientIdentityFields } from '@/components/patients/PatientIdentityFields';
import { FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { createBirthDateField } from '@/domain/tables/patientTables';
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
    const { t } = useTranslation('transfer');
    const { describeIssue } = useRowText();
    const today = useToday();
    const { rowNumber } = row.source;
    const findIssue = (field: IRowIssue['field']): IRowIssue | undefined =>
        row.issues.find((issue) => issue.field === field);
    const malformedRowIssue = findIssue(null);

    const form = useAppForm({
        schema: importedPatientSchema.extend({ dob: createBirthDateField({ today }) }),
        defaultValues: {
            ...row.patient,
            dob: row.patient.dob || null,
            sex: findIssue('sex') ? null : row.patient.sex,
            phone: findIssue('phone')?.reason === 'rounded_phone' ? null : row.patient.phone,
        },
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
            <PatientIdentityFields control={control} getHint={getHint} />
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
