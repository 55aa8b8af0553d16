// The warning on a starter topic and on the clinician's copy of it.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';

export function ModelWrittenNotice(): ReactNode {
    const { t } = useTranslation('starter');
    return <Notice tone="warning" title={t('modelWritten.title')} message={t('modelWritten.message')} />;
}
