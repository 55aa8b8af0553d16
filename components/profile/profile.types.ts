// The props that the Profile's parts share.

import type { TRecord } from '@/domain/tables';

export interface IPatientProps {
    patient: TRecord<'patients'>;
}

export interface IPatientIdProps {
    patientId: string;
}

export interface IPatientSheetProps {
    /** The patient as they were when the sheet opened. */
    original: TRecord<'patients'>;
    onClose: () => void;
}
