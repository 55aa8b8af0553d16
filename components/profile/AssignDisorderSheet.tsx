// Picks a disorder from the library for a patient.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyLibrarySheet } from '@/components/profile/EmptyLibrarySheet';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { SelectSheet } from '@/components/ui/fields/SelectField';
import { listDisordersByName } from '@/domain/assignments/assignableResources';
import { listActiveDisorderIds } from '@/domain/patients/patientDisorders';
import { useAssignDisorder } from '@/hooks/patients/useAssignDisorder';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function AssignDisorderSheet({ patientId, onClose }: IPatientIdProps & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('patients');
    const disorders = useRecordQuery(['disordersByName'], listDisordersByName, { tables: ['disorders'] });
    const activeDisorderIds = useRecordQuery(
        ['activeDisorderIds', patientId],
        (records) => listActiveDisorderIds(patientId, records),
        { tables: ['patientDisorders'] },
    );
    const assignDisorder = useAssignDisorder();

    if (disorders.length === 0) {
        return <EmptyLibrarySheet title={t('disorders.add')} onClose={onClose} />;
    }
    return (
        <SelectSheet
            label={t('disorders.add')}
            options={disorders.map(({ id, name, category }) => ({
                value: id,
                label: name,
                description: activeDisorderIds.includes(id) ? t('disorders.assignedOption', { category }) : category,
            }))}
            value={null}
            onChange={(disorderId) => assignDisorder({ patientId, disorderId })}
            onClose={onClose}
        />
    );
}
