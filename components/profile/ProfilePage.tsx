// A patient's Profile as a page of its own, or as the detail beside the Client list.

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundPage } from '@/components/feedback/NotFoundPage';
import { PatientsLoadingState } from '@/components/patients/PatientsLoadingState';
import type { IPatientProps } from '@/components/profile/profile.types';
import { PatientRecord } from '@/components/profile/PatientRecord';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { Page } from '@/components/ui/layout/Page';
import { formatPatientName } from '@/domain/patients/name';
import { usePatient, useTrackRecentPatient } from '@/hooks/patients/usePatient';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useGoBack } from '@/hooks/ui/useGoBack';

export function ProfilePage({ patient, onDeleted }: IPatientProps & { onDeleted?: () => void }): ReactNode {
    const { t } = useTranslation('shell');
    useTrackRecentPatient(patient.id);
    return (
        <Page
            title={t('destinations.profile')}
            subtitle={formatPatientName(patient)}
            backHref="/"
            width="wide"
            actions={<ProfileMenu patient={patient} onDeleted={onDeleted} />}
        >
            <PatientRecord patient={patient} />
        </Page>
    );
}

export function ProfileRouteScreen(): ReactNode {
    const { t } = useTranslation(['patients', 'shell']);
    const { patientId } = useLocalSearchParams<{ patientId: string }>();
    const patient = usePatient(patientId);
    const isLoaded = useIsTierComplete('summary');
    const goBack = useGoBack('/clients');

    if (patient) {
        return <ProfilePage key={patient.id} patient={patient} onDeleted={goBack} />;
    }
    if (isLoaded) {
        return <NotFoundPage title={t('missing.title')} message={t('missing.message')} />;
    }
    return (
        <Page title={t('shell:destinations.profile')} backHref="/">
            <PatientsLoadingState />
        </Page>
    );
}
