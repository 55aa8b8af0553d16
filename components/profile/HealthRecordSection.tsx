// The patient's allergies, conditions and medications, as free text.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditableSection } from '@/components/profile/EditableSection';
import type { IPatientProps, IPatientSheetProps } from '@/components/profile/profile.types';
import { FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { buildPatientUpdate } from '@/domain/patients/patientChanges';
import { patients } from '@/domain/tables/patientTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';

const healthRecordSchema = z.object(patients.fields).pick({ allergies: true, conditions: true, medications: true });
const FIELD_NAMES = healthRecordSchema.keyof().options;

function HealthRecordSheet({ original, onClose }: IPatientSheetProps): ReactNode {
    const { t } = useTranslation('patients');
    const form = useAppForm({ schema: healthRecordSchema, defaultValues: original });
    const updatePatient = useRecordSave(buildPatientUpdate);
    return (
        <FormSheet
            title={t('healthRecord.edit')}
            form={form}
            onSubmit={(fields) => updatePatient({ original, fields })}
            onClose={onClose}
        >
            {FIELD_NAMES.map((name) => (
                <FormTextField key={name} control={form.control} name={name} label={t(`fields.${name}`)} multiline />
            ))}
        </FormSheet>
    );
}

export function HealthRecordSection({ patient }: IPatientProps): ReactNode {
    const { t } = useTranslation('patients');
    return (
        <EditableSection
            title={t('healthRecord.title')}
            editLabel={t('healthRecord.edit')}
            record={patient}
            renderSheet={(props) => <HealthRecordSheet {...props} />}
        >
            {FIELD_NAMES.map((name) => (
                <LabeledValue
                    key={name}
                    label={t(`fields.${name}`)}
                    value={patient[name]}
                    emptyText={t('notRecorded')}
                />
            ))}
        </EditableSection>
    );
}
