// The form that adds a patient, and then opens their Profile.

import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
    DuplicatePatientSheet,
    type IDuplicatePrompt,
    type TDuplicateChoice,
} from '@/components/patients/DuplicatePatientSheet';
import {
    PatientDetailsFields,
    usePatientDetailsForm,
    type TPatientDetails,
} from '@/components/patients/PatientDetailsFields';
import { getPatientHref } from '@/components/patients/patientHref';
import { FormPage } from '@/components/ui/form/FormPage';
import { findDuplicatePatient } from '@/domain/patients/duplicates';
import { buildPatientCreation } from '@/domain/patients/patientChanges';
import type { TRecord } from '@/domain/tables';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function AddPatientScreen(): ReactNode {
    const { t } = useTranslation('patients');
    const router = useRouter();
    const { store } = useClinicianServices();
    const form = usePatientDetailsForm();
    const createPatient = useRecordSave(buildPatientCreation);
    const [duplicatePrompt, setDuplicatePrompt] = useState<IDuplicatePrompt | null>(null);

    async function promptForDuplicateChoice(patient: TRecord<'patients'>): Promise<TDuplicateChoice> {
        const choice = await new Promise<TDuplicateChoice>((onChoose) => setDuplicatePrompt({ patient, onChoose }));
        setDuplicatePrompt(null);
        return choice;
    }

    async function savePatient(details: TPatientDetails): Promise<boolean> {
        const duplicate = findDuplicatePatient(details, store);
        const choice = duplicate && (await promptForDuplicateChoice(duplicate));
        if (choice === 'keepEditing') {
            return false;
        }
        const { id } = duplicate && choice === 'openExisting' ? duplicate : (await createPatient(details))[0];
        router.replace(getPatientHref(id));
        return true;
    }

    return (
        <FormPage title={t('addPatient')} backHref="/clients" form={form} onSubmit={savePatient}>
            <PatientDetailsFields control={form.control} />
            {duplicatePrompt && <DuplicatePatientSheet {...duplicatePrompt} />}
        </FormPage>
    );
}
