// A patient in a list: initials, name, age and sync state.

import { memo, type ReactNode } from 'react';

import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { IDirectoryEntry } from '@/domain/patients/directory';
import { useBirthDateText } from '@/hooks/patients/useBirthDateText';

interface IPatientRowProps {
    entry: IDirectoryEntry;
    isSelected?: boolean;
    onSelect: (patientId: string) => void;
}

export const PatientRow = memo(function PatientRow({ entry, isSelected, onSelect }: IPatientRowProps): ReactNode {
    const getBirthDateText = useBirthDateText();
    const { patient, name } = entry;
    return (
        <ListRow
            title={name}
            subtitle={getBirthDateText(patient.dob)}
            leading={<Avatar name={name} variant={isSelected ? 'solid' : 'soft'} />}
            trailing={<SyncStateIcon rootId={patient.id} />}
            hasChevron={false}
            isSelected={isSelected}
            onPress={() => onSelect(patient.id)}
        />
    );
});
