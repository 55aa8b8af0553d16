// Asks for one patient.

import type { ReactNode } from 'react';

import { NoPatientsState } from '@/components/patients/NoPatientsState';
import { PatientRow } from '@/components/patients/PatientRow';
import { PatientSearchList } from '@/components/patients/PatientSearchList';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { usePatientDirectory } from '@/hooks/patients/usePatientDirectory';

interface IPatientPickerSheetProps {
    title: string;
    /** Called after `onClose`. */
    onSelect: (patientId: string) => void;
    onClose: () => void;
}

export function PatientPickerSheet({ title, onSelect, onClose }: IPatientPickerSheetProps): ReactNode {
    const hasPatients = usePatientDirectory().length > 0;

    function selectPatient(patientId: string): void {
        onClose();
        onSelect(patientId);
    }

    return (
        <Sheet title={title} layout={hasPatients ? 'fill' : 'scroll'} onClose={onClose}>
            {hasPatients ? (
                <PatientSearchList renderEntry={(entry) => <PatientRow entry={entry} onSelect={selectPatient} />} />
            ) : (
                <NoPatientsState onNavigate={onClose} />
            )}
        </Sheet>
    );
}
