// Words a programme's size, such as "15 assignments over 6 weeks".

import { useTranslation } from 'react-i18next';

import { DAYS_PER_WEEK } from '@/domain/durations';
import { countScheduledAssignments, getLastDueDay, type TProgramme } from '@/domain/programmes/programmes';
import { useLiveItems } from '@/hooks/programmes/useProgrammes';

export function useProgrammeSizeText(programme: TProgramme): string {
    const { t } = useTranslation('programmes');
    const items = useLiveItems(programme);
    return t('size', {
        assignments: t('assignmentCount', { count: countScheduledAssignments(items) }),
        weeks: t('weekCount', { count: Math.max(1, Math.ceil(getLastDueDay(items) / DAYS_PER_WEEK)) }),
    });
}
