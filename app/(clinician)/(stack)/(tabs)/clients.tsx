// The Client tab.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/shell/TabPage';

export default function ClientRoute(): ReactNode {
    const { t } = useTranslation('shell');
    return <TabPage title={t('destinations.clients')}>{null}</TabPage>;
}
