import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExitPatientModeButton } from '@/components/lock/ExitPatientModeButton';
import { PageHeader } from '@/components/ui/layout/PageHeader';

export default function PatientModeRoute(): ReactNode {
    const { t } = useTranslation();
    return <PageHeader title={t('appName')} leading={null} actions={<ExitPatientModeButton />} />;
}
