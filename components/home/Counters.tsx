// Home's three figures: patients, active assignments and completed assignments.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ICaseload } from '@/domain/home/caseload';
import { useFormatters } from '@/hooks/ui/useFormatters';

const COUNTER_NAMES = ['patientCount', 'activeCount', 'completedCount'] as const;

export function Counters({ caseload }: { caseload: ICaseload }): ReactNode {
    const { t } = useTranslation('home');
    const { formatNumber } = useFormatters();
    return (
        <View className="flex-row flex-wrap gap-x-4 gap-y-3 rounded-3xl rounded-tr-lg rounded-bl-lg bg-brand px-5 py-4">
            {COUNTER_NAMES.map((name) => (
                <View
                    key={name}
                    accessible
                    role="group"
                    aria-label={t(`counterDescriptions.${name}`, { count: caseload[name] })}
                    className="grow"
                >
                    <AppText variant="display" className="text-brand-foreground">
                        {formatNumber(caseload[name])}
                    </AppText>
                    <AppText variant="small" className="text-brand-muted">
                        {t(`counters.${name}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
