// Records what the clinician did about the flags shown. The record can be added to, and never changed.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RiskFlagSummary } from '@/components/questionnaires/RiskFlagSummary';
import { FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { buildRiskFlagActions, type TRiskFlag } from '@/domain/instruments/riskFlags';
import { formatPatientName } from '@/domain/patients/name';
import { riskFlagActions } from '@/domain/tables/outcomeTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { usePatient } from '@/hooks/patients/usePatient';
import { useRecordSave } from '@/hooks/records/useRecordSave';

const actionSchema = z.object({ note: riskFlagActions.fields.note });

/** `flags` belong to one patient. */
export function RiskFlagActionSheet({ flags, onClose }: { flags: TRiskFlag[]; onClose: () => void }): ReactNode {
    const { t } = useTranslation('questionnaires');
    const patient = usePatient(flags[0].patientId);
    const form = useAppForm({ schema: actionSchema, defaultValues: { note: '' } });
    const saveAction = useRecordSave(buildRiskFlagActions);
    return (
        <FormSheet
            title={t('flags.record')}
            description={patient && formatPatientName(patient)}
            form={form}
            onSubmit={({ note }) => saveAction({ flags, note })}
            onClose={onClose}
        >
            {flags.map((flag) => (
                <RiskFlagSummary key={flag.id} flag={flag} />
            ))}
            <FormTextField
                control={form.control}
                name="note"
                label={t('flags.note')}
                hint={t('flags.noteHint')}
                multiline
            />
        </FormSheet>
    );
}
