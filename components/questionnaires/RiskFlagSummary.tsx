// The question and answer that raised a flag, and when.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { findInstrument, getInstrumentText } from '@/domain/instruments/instruments';
import type { TRiskFlag } from '@/domain/instruments/riskFlags';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';

export function RiskFlagSummary({ flag }: { flag: TRiskFlag }): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { formatDateTime } = useFormatters();
    const language = useLanguage();
    const instrument = findInstrument(flag.instrumentId);
    const text = instrument && getInstrumentText(instrument, language);
    return (
        <View className="gap-0.5">
            <AppText variant="label">
                {t('flags.answer', {
                    instrument: instrument?.shortName,
                    number: flag.itemIndex + 1,
                    answer: flag.answerIndex === null ? t('skipped') : text?.options[flag.answerIndex],
                })}
            </AppText>
            <AppText variant="small">{text?.items[flag.itemIndex] ?? t('unknown')}</AppText>
            <AppText variant="caption">{formatDateTime(flag.raisedAt)}</AppText>
        </View>
    );
}
