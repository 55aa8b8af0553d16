// Warns that a patient with the same name and birth date exists, and offers that patient.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { formatPatientName } from '@/domain/patients/name';
import type { TRecord } from '@/domain/tables';
import { useBirthDateText } from '@/hooks/patients/useBirthDateText';

export type TDuplicateChoice = 'openExisting' | 'addAnyway' | 'keepEditing';

export interface IDuplicatePrompt {
    patient: TRecord<'patients'>;
    onChoose: (choice: TDuplicateChoice) => void;
}

export function DuplicatePatientSheet({ patient, onChoose }: IDuplicatePrompt): ReactNode {
    const { t } = useTranslation('patients');
    const getBirthDateText = useBirthDateText();
    const name = formatPatientName(patient);
    return (
        <Sheet
            title={t('duplicate.title')}
            description={t('duplicate.message')}
            onClose={() => onChoose('keepEditing')}
            footer={
                <ActionBar>
                    <Button variant="outline" label={t('duplicate.addAnyway')} onPress={() => onChoose('addAnyway')} />
                    <Button label={t('duplicate.openExisting')} onPress={() => onChoose('openExisting')} />
                </ActionBar>
            }
        >
            <ListCard>
                <ListRow title={name} subtitle={getBirthDateText(patient.dob)} leading={<Avatar name={name} />} />
            </ListCard>
        </Sheet>
    );
}
