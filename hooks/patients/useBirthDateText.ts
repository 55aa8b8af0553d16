// The age and birth date that tell two patients of the same name apart.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

export function useBirthDateText(): (dob: string) => string {
    const { t } = useTranslation('patients');
    const { formatAge, formatDate } = useFormatters();
    const today = useToday();
    return (dob) => t('ageAndBirthDate', { age: formatAge(dob, today), date: formatDate(dob) });
}
