// The Client tab: every patient, with the selected one's Profile beside the list on a wide screen.

import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NoPatientsState } from '@/components/patients/NoPatientsState';
import { getPatientHref } from '@/components/patients/patientHref';
import { PatientRow } from '@/components/patients/PatientRow';
import { PatientSearchList } from '@/components/patients/PatientSearchList';
import { ProfilePage } from '@/components/profile/ProfilePage';
import { TabPage } from '@/components/shell/TabPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SplitLayout } from '@/components/ui/layout/SplitLayout';
import { usePatient } from '@/hooks/patients/usePatient';
import { usePatientDirectory } from '@/hooks/patients/usePatientDirectory';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

function ClientToolbar({ patientCount }: { patientCount: number }): ReactNode {
    const { t } = useTranslation('patients');
    const router = useRouter();
    const openNewPatient = useCallback(() => router.push('/patients/new'), [router]);
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="small" tone="muted" aria-live="polite">
                {t('patientCount', { count: patientCount })}
            </AppText>
            <Button size="sm" icon={Plus} label={t('addPatient')} onPress={openNewPatient} />
        </View>
    );
}

export function ClientScreen(): ReactNode {
    const { t } = useTranslation(['patients', 'shell']);
    const router = useRouter();
    const isWide = useIsWideLayout();
    const hasPatients = usePatientDirectory().length > 0;
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const selectedPatient = usePatient(isWide ? selectedId : null);
    const title = t('shell:destinations.clients');

    const openPatient = useCallback(
        (patientId: string) => (isWide ? setSelectedId(patientId) : router.push(getPatientHref(patientId))),
        [isWide, router],
    );

    if (!hasPatients) {
        return (
            <TabPage title={title}>
                <NoPatientsState />
            </TabPage>
        );
    }

    const list = (
        <PatientSearchList
            renderToolbar={(entries) => <ClientToolbar patientCount={entries.length} />}
            renderEntry={(entry) => (
                <PatientRow
                    entry={entry}
                    isSelected={entry.patient.id === selectedPatient?.id}
                    onSelect={openPatient}
                />
            )}
        />
    );
    const detail = selectedPatient ? (
        <ProfilePage key={selectedPatient.id} patient={selectedPatient} />
    ) : (
        <EmptyState icon={UserRound} title={t('choose.title')} message={t('choose.message')} />
    );
    return (
        <TabPage title={title} layout="fill" width="full">
            <SplitLayout list={list} detail={detail} />
        </TabPage>
    );
}
