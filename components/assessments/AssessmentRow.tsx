// One assessment of a trend, with the actions that correct it.

import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { buildAssessmentInvalidation, buildAssessmentReinstatement } from '@/domain/assessments/assessmentChanges';
import type { IScale } from '@/domain/assessments/scale';
import type { TRecord } from '@/domain/tables';
import { useScoreText } from '@/hooks/assessments/useScoreText';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface IAssessmentRowProps {
    assessment: TRecord<'assessments'>;
    scale: IScale;
    /** Shows a questionnaire's answers, or edits any other assessment. */
    onOpen: () => void;
}

export function AssessmentRow({ assessment, scale, onOpen }: IAssessmentRowProps): ReactNode {
    const { t } = useTranslation(['assessments', 'history']);
    const { formatDate } = useFormatters();
    const { describeScore } = useScoreText();
    const saveInvalidation = useUndoableSave(buildAssessmentInvalidation);
    const saveReinstatement = useUndoableSave(buildAssessmentReinstatement);
    const { enteredInError, answers, notes } = assessment;
    const dateText = formatDate(assessment.date);
    const actions = [
        answers !== null && { label: t('viewAnswers'), icon: ListChecks, onPress: onOpen },
        answers === null && !enteredInError && { label: t('edit'), icon: Pencil, onPress: onOpen },
        !enteredInError && {
            label: t('history:markError'),
            description: t('invalidateHint'),
            icon: CircleSlash,
            isDestructive: true,
            onPress: (): void => void saveInvalidation(assessment, t('invalidated')),
        },
        enteredInError && {
            label: t('history:unmarkError'),
            icon: RotateCcw,
            onPress: (): void => void saveReinstatement(assessment, t('reinstated')),
        },
    ];
    return (
        <ListRow
            title={describeScore(assessment, scale)}
            subtitle={dateText}
            tone={enteredInError ? 'muted' : 'default'}
            className="border-t border-separator"
            actions={<ActionMenu title={`${scale.name}, ${dateText}`} actions={actions} />}
            onPress={enteredInError ? undefined : onOpen}
        >
            {notes !== '' && <AppText variant="small">{notes}</AppText>}
            {enteredInError && <Badge label={t('history:enteredInError')} />}
            <SyncStateIcon table="assessments" id={assessment.id} hasLabel isHiddenWhenSynced />
        </ListRow>
    );
}
