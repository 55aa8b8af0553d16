// One attempt in an assignment's history. It expands to its answers and to the entered-in-error action.

import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AnswerDetail } from '@/components/activities/AnswerDetail';
import { ScoreBadge } from '@/components/activities/ScoreBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { buildResultCorrection, type TResult } from '@/domain/activities/results';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useErrorToast } from '@/hooks/useErrorToast';

interface IAttemptCardProps {
    result: TResult;
    attemptNumber: number;
    isBest: boolean;
    isInitiallyExpanded: boolean;
}

function CorrectionButton({ result }: { result: TResult }): ReactNode {
    const { t } = useTranslation(['activities', 'history']);
    const confirm = useConfirm();
    const onError = useErrorToast();
    const { mutate } = useRecordMutation(buildResultCorrection);

    async function markResult(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('attempts.markErrorTitle'),
            message: t('attempts.markErrorMessage'),
            confirmLabel: t('history:markError'),
            isDestructive: true,
        });
        if (isConfirmed) {
            mutate({ resultId: result.id, enteredInError: true }, { onError });
        }
    }

    function restoreResult(): void {
        mutate({ resultId: result.id, enteredInError: false }, { onError });
    }

    const action = result.enteredInError
        ? { icon: Undo2, label: t('attempts.restore'), onPress: restoreResult }
        : { icon: Ban, label: t('history:markError'), onPress: markResult };
    return <Button variant="outline" size="sm" className="self-start" {...action} />;
}

export function AttemptCard({ result, attemptNumber, isBest, isInitiallyExpanded }: IAttemptCardProps): ReactNode {
    const { t } = useTranslation(['activities', 'history']);
    const { formatDateTime } = useFormatters();
    const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
    return (
        <ListCard>
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                className="flex-row items-center gap-3 px-4 py-3 hover:bg-foreground/5 active:bg-foreground/10 web:-outline-offset-2"
            >
                <View className="flex-1 gap-1.5">
                    <View className="flex-row flex-wrap items-baseline gap-x-2">
                        <AppText variant="strong" className={result.enteredInError ? 'line-through' : undefined}>
                            {t('attempts.title', { number: attemptNumber })}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {formatDateTime(result.finishedAt)}
                        </AppText>
                    </View>
                    <View className="flex-row flex-wrap gap-2">
                        {result.enteredInError && <Badge icon={Ban} label={t('history:enteredInError')} />}
                        <ScoreBadge result={result} />
                        {isBest && <Badge tone="accent" icon={Star} label={t('attempts.best')} />}
                    </View>
                </View>
                <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
            </Pressable>
            {isExpanded && (
                <View className="gap-4 p-4">
                    {result.questions.map((question, index) => (
                        <AnswerDetail key={question.id} question={question} answerIndex={result.answers[index]} />
                    ))}
                    <CorrectionButton result={result} />
                </View>
            )}
        </ListCard>
    );
}
