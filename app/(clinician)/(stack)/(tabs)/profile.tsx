// The Profile tab.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/shell/TabPage';

export default function ProfileRoute(): ReactNode {
    const { t } = useTranslation('shell');
    return <TabPage title={t('destinations.profile')}>{null}</TabPage>;
}
