// How Patient mode looks for this patient. Each choice is saved as it is made.

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { IPatientProps } from '@/components/profile/profile.types';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { Switch } from '@/components/ui/fields/Switch';
import { Section } from '@/components/ui/Section';
import { buildPatientUpdate } from '@/domain/patients/patientChanges';
import type { TRecord } from '@/domain/tables';
import { TEXT_SIZES } from '@/domain/tables/patientTables';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useErrorToast } from '@/hooks/useErrorToast';

type TPreferences = Pick<TRecord<'patients'>, 'textSize' | 'isCalmMode'>;

interface IPreferenceFieldsProps extends TPreferences {
    onChange: (fields: Partial<TPreferences>) => void;
}

const PreferenceFields = memo(function PreferenceFields({
    textSize,
    isCalmMode,
    onChange,
}: IPreferenceFieldsProps): ReactNode {
    const { t } = useTranslation('patients');
    return (
        <Section title={t('patientMode.title')}>
            <Card>
                <ChoiceGroup
                    label={t('fields.textSize')}
                    variant="segmented"
                    options={TEXT_SIZES.map((value) => ({ value, label: t(`textSizes.${value}`) }))}
                    value={textSize}
                    onChange={(value) => onChange({ textSize: value })}
                />
                <Switch
                    label={t('fields.isCalmMode')}
                    description={t('hints.isCalmMode')}
                    value={isCalmMode}
                    onChange={(value) => onChange({ isCalmMode: value })}
                />
            </Card>
        </Section>
    );
});

export function PatientModeSection({ patient }: IPatientProps): ReactNode {
    const updatePatient = useRecordSave(buildPatientUpdate);
    const showError = useErrorToast();
    const savePreferences = useLatestCallback((fields: Partial<TPreferences>) => {
        updatePatient({ original: patient, fields }).catch(showError);
    });
    return <PreferenceFields textSize={patient.textSize} isCalmMode={patient.isCalmMode} onChange={savePreferences} />;
}
