// The Profile tab: the patient opened last, or a picker when there is none.

import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPatientsState } from '@/components/patients/NoPatientsState';
import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { PatientRow } from '@/components/patients/PatientRow';
import { PatientSearchList } from '@/components/patients/PatientSearchList';
import { PatientRecord } from '@/components/profile/PatientRecord';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { TabPage } from '@/components/shell/TabPage';
import { IconButton } from '@/components/ui/IconButton';
import { formatPatientName } from '@/domain/patients/name';
import { useRecentPatient } from '@/hooks/patients/usePatient';
import { usePatientDirectory } from '@/hooks/patients/usePatientDirectory';

function PatientPickerPage({ onSelect }: { onSelect: (patientId: string) => void }): ReactNode {
    const { t } = useTranslation(['patients', 'shell']);
    const title = t('shell:destinations.profile');
    if (usePatientDirectory().length === 0) {
        return (
            <TabPage title={title}>
                <NoPatientsState />
            </TabPage>
        );
    }
    return (
        <TabPage title={title} subtitle={t('choose.title')} layout="fill">
            <PatientSearchList renderEntry={(entry) => <PatientRow entry={entry} onSelect={onSelect} />} />
        </TabPage>
    );
}

export function ProfileTabScreen(): ReactNode {
    const { t } = useTranslation(['patients', 'shell']);
    const [patient, selectPatient] = useRecentPatient(useIsFocused());
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    if (!patient) {
        return <PatientPickerPage onSelect={selectPatient} />;
    }
    return (
        <TabPage
            key={patient.id}
            title={t('shell:destinations.profile')}
            subtitle={formatPatientName(patient)}
            actions={
                <>
                    <IconButton
                        icon={ArrowLeftRight}
                        label={t('choose.switch')}
                        onPress={() => setIsPickerOpen(true)}
                    />
                    <ProfileMenu patient={patient} />
                </>
            }
        >
            <PatientRecord patient={patient} />
            {isPickerOpen && (
                <PatientPickerSheet
                    title={t('choose.title')}
                    onSelect={selectPatient}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </TabPage>
    );
}
