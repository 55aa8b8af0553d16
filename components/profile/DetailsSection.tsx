// The patient's personal details and the clinician's notes.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatientDetailsFields, usePatientDetailsForm } from '@/components/patients/PatientDetailsFields';
import { EditableSection } from '@/components/profile/EditableSection';
import type { IPatientProps, IPatientSheetProps } from '@/components/profile/profile.types';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { buildPatientUpdate } from '@/domain/patients/patientChanges';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useFormatters } from '@/hooks/ui/useFormatters';

function DetailsSheet({ original, onClose }: IPatientSheetProps): ReactNode {
    const { t } = useTranslation('patients');
    const form = usePatientDetailsForm(original);
    const save = useRecordMutation(buildPatientUpdate);
    return (
        <FormSheet
            title={t('details.edit')}
            form={form}
            onSubmit={(fields) => save.mutateAsync({ original, fields })}
            onClose={onClose}
        >
            <PatientDetailsFields control={form.control} />
        </FormSheet>
    );
}

export function DetailsSection({ patient }: IPatientProps): ReactNode {
    const { t } = useTranslation(['patients', 'common']);
    const { formatLongDate } = useFormatters();
    const shortValues = [
        { label: t('fields.dob'), value: formatLongDate(patient.dob) },
        { label: t('fields.sex'), value: t(`sexes.${patient.sex}`) },
        { label: t('fields.phone'), value: patient.phone },
        { label: t('fields.preferredLanguage'), value: t(`common:languages.${patient.preferredLanguage}`) },
    ];
    return (
        <EditableSection
            title={t('details.title')}
            editLabel={t('details.edit')}
            record={patient}
            renderSheet={(props) => <DetailsSheet {...props} />}
        >
            <View className="flex-row flex-wrap gap-3">
                {shortValues.map((item) => (
                    <LabeledValue key={item.label} {...item} emptyText={t('notRecorded')} className="grow basis-2/5" />
                ))}
            </View>
            <LabeledValue label={t('fields.notes')} value={patient.notes} emptyText={t('notRecorded')} />
        </EditableSection>
    );
}
