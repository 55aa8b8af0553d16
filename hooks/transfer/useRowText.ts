// Words a preview row's details, status and issues.

import { useTranslation } from 'react-i18next';

import { isImportIssueReason, type IRowIssue, type TImportedPatient } from '@/domain/transfer/parsing/parseRow';
import type { IPreviewRow } from '@/domain/transfer/preview';
import { useIssueMessage } from '@/hooks/forms/useIssueMessage';
import { useFormatters } from '@/hooks/ui/useFormatters';

const HEALTH_RECORD_FIELDS = ['allergies', 'conditions', 'medications'] as const;
const SEPARATOR = ' · ';

interface IRowText {
    describeIssue: (issue: IRowIssue) => string;
    describeDetails: (patient: TImportedPatient) => string;
    describeHealthRecord: (patient: TImportedPatient) => string;
    listStatusNotes: (row: IPreviewRow) => string[];
}

export function useRowText(): IRowText {
    const { t } = useTranslation(['transfer', 'common', 'patients']);
    const { formatDate } = useFormatters();
    const getIssueMessage = useIssueMessage();

    function addFieldLabel(field: IRowIssue['field'], value: string): string {
        return field === null ? value : t('common:fields.labelWithValue', { label: t(`fields.${field}`), value });
    }

    function describeIssue({ reason, limit, text }: IRowIssue): string {
        return isImportIssueReason(reason) || reason === 'required'
            ? t(`issues.${reason}`, { text })
            : getIssueMessage({ reason, limit });
    }

    function describeDetails({ dob, sex, phone }: TImportedPatient): string {
        return [dob && formatDate(dob), sex !== 'unstated' && t(`patients:sexes.${sex}`), phone]
            .filter(Boolean)
            .join(SEPARATOR);
    }

    function describeHealthRecord(patient: TImportedPatient): string {
        return HEALTH_RECORD_FIELDS.filter((field) => patient[field] !== '')
            .map((field) => addFieldLabel(field, patient[field].replaceAll('\n', ', ')))
            .join(SEPARATOR);
    }

    function listStatusNotes({ row, status, duplicateRowNumber }: IPreviewRow): string[] {
        switch (status) {
            case 'needsFix':
                return row.issues.map((issue) => addFieldLabel(issue.field, describeIssue(issue)));
            case 'duplicate':
                return [
                    duplicateRowNumber === null
                        ? t('preview.duplicateOfPatient')
                        : t('preview.duplicateOfRow', { rowNumber: duplicateRowNumber }),
                ];
            case 'deceased':
                return [t('preview.deceasedNote')];
            default:
                return [];
        }
    }

    return { describeIssue, describeDetails, describeHealthRecord, listStatusNotes };
}
