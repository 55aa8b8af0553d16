// The questions of a quiz that the clinician's patients miss, most missed first.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { RecordsLoadingState } from '@/components/sync/RecordsLoadingState';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { localizeRecord } from '@/domain/resources/content';
import { listMissedQuestions } from '@/domain/teachBack/missedQuestions';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useLanguage } from '@/hooks/ui/useLanguage';

export function MissedQuestions({ resourceId }: { resourceId: string }): ReactNode {
    const { t } = useTranslation('teachBack');
    const language = useLanguage();
    const areResultsLoaded = useIsTierComplete('bulk');
    const missedQuestions = useRecordQuery(
        ['missedQuestions', resourceId],
        (records) => listMissedQuestions(resourceId, records),
        {
            tables: ['patients', 'assignments', 'activityResults', 'resources', 'questions'],
        },
    );
    if (!areResultsLoaded) {
        return <RecordsLoadingState />;
    }
    if (missedQuestions.length === 0) {
        return <EmptyNote message={t('missed.empty')} />;
    }
    return missedQuestions.map(({ question, missedCount, patientCount }) => {
        const countText = t('missed.count', { missedCount, count: patientCount });
        return (
            <View key={question.id} className="gap-1.5">
                <AppText variant="strong">{localizeRecord(question, language).prompt}</AppText>
                <ProgressBar label={countText} value={missedCount} max={patientCount} tone="warning" />
                <AppText variant="small" tone="muted">
                    {countText}
                </AppText>
            </View>
        );
    });
}
