// The Disorder tab.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/shell/TabPage';

export default function DisorderRoute(): ReactNode {
    const { t } = useTranslation('shell');
    return <TabPage title={t('destinations.disorders')}>{null}</TabPage>;
}
