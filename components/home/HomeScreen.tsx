// The Home tab, which answers "who needs me today?".

import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Agenda } from '@/components/home/Agenda';
import { Counters } from '@/components/home/Counters';
import { PatientCardList } from '@/components/home/PatientCardList';
import { StarterLibraryOffer } from '@/components/home/StarterLibraryOffer';
import { NoPatientsState } from '@/components/patients/NoPatientsState';
import { PatientsLoadingState } from '@/components/patients/PatientsLoadingState';
import { RiskFlagList } from '@/components/questionnaires/RiskFlagList';
import { TabPage } from '@/components/shell/TabPage';
import { VisitCardList } from '@/components/teach-back/VisitCardList';
import { IconButton } from '@/components/ui/IconButton';
import { useCaseload } from '@/hooks/home/useHome';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

function CaseloadPage({ title }: { title: string }): ReactNode {
    const { t } = useTranslation('patients');
    const router = useRouter();
    const { formatWeekdayDate } = useFormatters();
    const subtitle = formatWeekdayDate(useToday());
    const caseload = useCaseload();

    if (caseload.patientCount === 0) {
        return (
            <TabPage title={title} subtitle={subtitle}>
                <NoPatientsState />
                <StarterLibraryOffer />
            </TabPage>
        );
    }
    return (
        <TabPage
            title={title}
            subtitle={subtitle}
            layout="fill"
            actions={
                <IconButton
                    variant="secondary"
                    icon={UserPlus}
                    label={t('addPatient')}
                    onPress={() => router.push('/patients/new')}
                />
            }
        >
            <PatientCardList
                caseload={caseload}
                header={
                    <>
                        <RiskFlagList />
                        <Counters caseload={caseload} />
                        <VisitCardList />
                        <StarterLibraryOffer />
                        <Agenda />
                    </>
                }
            />
        </TabPage>
    );
}

export function HomeScreen(): ReactNode {
    const { t } = useTranslation('shell');
    const title = t('destinations.home');
    // Counts over a partly loaded caseload would be wrong.
    if (!useIsTierComplete('summary')) {
        return (
            <TabPage title={title}>
                <PatientsLoadingState />
            </TabPage>
        );
    }
    return <CaseloadPage title={title} />;
}
