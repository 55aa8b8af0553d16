// The patient's personal details and the clinician's notes.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientDetailsFields, usePatientDetailsForm } from '@/components/patients/PatientDetailsFields';
import { EditableSection } from '@/components/profile/EditableSection';
import type { IPatientProps, IPatientSheetProps } from '@/components/profile/profile.types';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { buildPatientUpdate } from '@/domain/patients/patientChanges';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

const MIN_VALUE_WIDTH = 128;

function DetailsSheet({ original, onClose }: IPatientSheetProps): ReactNode {
    const { t } = useTranslation('patients');
    const form = usePatientDetailsForm(original);
    const updatePatient = useRecordSave(buildPatientUpdate);
    return (
        <FormSheet
            title={t('details.edit')}
            form={form}
            onSubmit={(fields) => updatePatient({ original, fields })}
            onClose={onClose}
        >
            <PatientDetailsFields control={form.control} />
        </FormSheet>
    );
}

export function DetailsSection({ patient }: IPatientProps): ReactNode {
    const { t } = useTranslation(['patients', 'common']);
    const { formatLongDate } = useFormatters();
    const emptyText = t('notRecorded');
    return (
        <EditableSection
            title={t('details.title')}
            editLabel={t('details.edit')}
            record={patient}
            renderSheet={(props) => <DetailsSheet {...props} />}
        >
            <WrappingColumns minColumnWidth={MIN_VALUE_WIDTH}>
                <LabeledValue label={t('fields.dob')} value={formatLongDate(patient.dob)} />
                <LabeledValue label={t('fields.sex')} value={t(`sexes.${patient.sex}`)} />
            </WrappingColumns>
            <WrappingColumns minColumnWidth={MIN_VALUE_WIDTH}>
                <LabeledValue label={t('fields.phone')} value={patient.phone} emptyText={emptyText} />
                <LabeledValue
                    label={t('fields.preferredLanguage')}
                    value={t(`common:languages.${patient.preferredLanguage}`)}
                />
            </WrappingColumns>
            <LabeledValue label={t('fields.notes')} value={patient.notes} emptyText={emptyText} />
        </EditableSection>
    );
}
