// One missed or reviewed question of a visit, on which the clinician records the outcome and who was taught.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerDetail } from '@/components/activities/AnswerDetail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Separator } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { FilterChips } from '@/components/ui/FilterChips';
import { localizeRecord } from '@/domain/resources/content';
import { LEARNERS, TEACH_BACK_OUTCOMES } from '@/domain/tables/educationTables';
import { buildPointOutcome, type TLearner, type TOutcome } from '@/domain/teachBack/pointChanges';
import type { IVisitPoint } from '@/domain/teachBack/visitSummary';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useErrorToast } from '@/hooks/useErrorToast';

export function PointCard({ point, answerStatus }: IVisitPoint): ReactNode {
    const { t } = useTranslation('teachBack');
    const { prompt, reason } = localizeRecord(point.question, useLanguage());
    const { mutate } = useRecordMutation(buildPointOutcome);
    const onError = useErrorToast();
    const isCorrect = answerStatus === 'correct_in_review';

    function saveOutcome(outcome: TOutcome | null, learner?: TLearner): void {
        mutate({ pointId: point.id, outcome, learner }, { onError });
    }

    return (
        <Card role="group" aria-label={prompt}>
            <Badge
                tone={isCorrect ? 'success' : 'warning'}
                icon={isCorrect ? CircleCheck : RotateCcw}
                label={t(`answerStatuses.${answerStatus}`)}
            />
            <AnswerDetail question={point.question} answerIndex={point.answerIndex} />
            {reason ? (
                <AppText variant="small" tone="muted">
                    {reason}
                </AppText>
            ) : null}
            <Separator />
            <FilterChips
                label={t('point.outcome')}
                options={TEACH_BACK_OUTCOMES.map((value) => ({ value, label: t(`outcomes.${value}`) }))}
                value={point.outcome}
                onChange={(outcome) => saveOutcome(outcome)}
            />
            {point.outcome !== null && (
                <>
                    <ChoiceGroup
                        variant="chips"
                        label={t('point.learner')}
                        options={LEARNERS.map((value) => ({ value, label: t(`learners.${value}`) }))}
                        value={point.learner}
                        onChange={(learner) => saveOutcome(point.outcome, learner)}
                    />
                    <Button
                        variant="ghost"
                        size="sm"
                        label={t('point.clear')}
                        onPress={() => saveOutcome(null)}
                        className="-my-1 -ml-2 self-start"
                    />
                </>
            )}
        </Card>
    );
}
