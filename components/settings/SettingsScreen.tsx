// Settings: the account, the locks, preferences, sync and the clinician's data.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { DeletionStatus } from '@/components/settings/DeletionStatus';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { SyncSection } from '@/components/settings/SyncSection';
import { Page } from '@/components/ui/layout/Page';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation('settings');
    return (
        <Page title={t('title')}>
            <DeletionStatus />
            <AccountSection />
            <SyncSection />
            <SecuritySection />
            <PreferencesSection />
            <DataSection />
            <SignOutButton variant="outline" />
        </Page>
    );
}
