// How Patient mode looks for this patient. Each choice is saved as it is made.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IPatientProps } from '@/components/profile/profile.types';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { Switch } from '@/components/ui/fields/Switch';
import { Section } from '@/components/ui/Section';
import { buildPatientUpdate } from '@/domain/patients/patientChanges';
import { TEXT_SIZES } from '@/domain/tables/patientTables';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useErrorToast } from '@/hooks/useErrorToast';

export function PatientModeSection({ patient }: IPatientProps): ReactNode {
    const { t } = useTranslation('patients');
    const save = useRecordMutation(buildPatientUpdate);
    const onError = useErrorToast();
    return (
        <Section title={t('patientMode.title')}>
            <Card>
                <ChoiceGroup
                    label={t('fields.textSize')}
                    variant="segmented"
                    options={TEXT_SIZES.map((value) => ({ value, label: t(`textSizes.${value}`) }))}
                    value={patient.textSize}
                    onChange={(textSize) => save.mutate({ original: patient, fields: { textSize } }, { onError })}
                />
                <Switch
                    label={t('fields.isCalmMode')}
                    description={t('hints.isCalmMode')}
                    value={patient.isCalmMode}
                    onChange={(isCalmMode) => save.mutate({ original: patient, fields: { isCalmMode } }, { onError })}
                />
            </Card>
        </Section>
    );
}
