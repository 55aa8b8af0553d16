// What a patient list shows while it has no patient.

import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PatientsLoadingState } from '@/components/patients/PatientsLoadingState';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';

export function NoPatientsState({ onNavigate }: { onNavigate?: () => void }): ReactNode {
    const { t } = useTranslation(['patients', 'transfer']);
    const router = useRouter();
    const isLoaded = useIsTierComplete('summary');

    function openPage(href: '/patients/new' | '/transfer/import'): void {
        onNavigate?.();
        router.push(href);
    }

    if (!isLoaded) {
        return <PatientsLoadingState />;
    }
    return (
        <EmptyState
            icon={Users}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('addPatient'), icon: UserPlus, onPress: () => openPage('/patients/new') }}
            secondaryAction={{ label: t('transfer:import.title'), onPress: () => openPage('/transfer/import') }}
        />
    );
}
