// The Home tab, which answers "who needs me today?".

import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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
import { AppUpdateNotice } from '@/components/updates/AppUpdateNotice';
import type { ICaseload } from '@/domain/home/caseload';
import { useCaseload } from '@/hooks/home/useHome';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';
import { useToday } from '@/hooks/ui/useNow';

/** On a tablet or desk the counters and the agenda stand beside the patients, so that both show without scrolling. */
function CaseloadLayout({ caseload }: { caseload: ICaseload }): ReactNode {
    const isPhone = useIsPhoneLayout();
    const overview = (
        <>
            <AppUpdateNotice />
            <Counters caseload={caseload} />
            <VisitCardList />
            <StarterLibraryOffer />
            <Agenda />
        </>
    );
    const listHeader = (
        <>
            <RiskFlagList />
            {isPhone && overview}
        </>
    );
    return (
        <View className="flex-1 flex-row">
            {!isPhone && (
                <View className="w-[42%] min-w-80">
                    <ScrollView contentContainerClassName="gap-4 pt-2 pr-2 pb-6 pl-4">{overview}</ScrollView>
                </View>
            )}
            <View className="flex-1">
                <PatientCardList caseload={caseload} header={listHeader} />
            </View>
        </View>
    );
}

function CaseloadPage({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
    const { t } = useTranslation('patients');
    const router = useRouter();
    const caseload = useCaseload();

    if (caseload.patientCount === 0) {
        return (
            <TabPage title={title} subtitle={subtitle}>
                <AppUpdateNotice />
                <NoPatientsState />
                <View className="w-full max-w-md self-center">
                    <StarterLibraryOffer />
                </View>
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
            <CaseloadLayout caseload={caseload} />
        </TabPage>
    );
}

export function HomeScreen(): ReactNode {
    const { t } = useTranslation('shell');
    const title = t('destinations.home');
    const { formatWeekdayDate } = useFormatters();
    const subtitle = formatWeekdayDate(useToday());
    // Counts over a partly loaded caseload would be wrong.
    if (!useIsTierComplete('summary')) {
        return (
            <TabPage title={title} subtitle={subtitle}>
                <AppUpdateNotice />
                <PatientsLoadingState />
            </TabPage>
        );
    }
    return <CaseloadPage title={title} subtitle={subtitle} />;
}
