// Runs an exercise: a checklist that completes when every step is checked.

import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Medal } from '@/components/activities/Medal';
import type { IRunnerProps } from '@/components/activities/runner.types';
import { RunnerLayout } from '@/components/activities/RunnerLayout';
import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import { getLanguageProps } from '@/components/ui/languageProps';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isExerciseFinished } from '@/domain/activities/exerciseAttempt';
import type { TLanguage } from '@/domain/languages';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { useExerciseAttempt } from '@/hooks/activities/useExerciseAttempt';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface IStepCardProps {
    stepNumber: number;
    text: string;
    textLanguage: TLanguage;
    isChecked: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

const getStepStyles = tv({
    slots: {
        card: 'min-h-16 flex-row items-center gap-3 rounded-2xl border-2 px-4 py-3 active:opacity-70',
        box: 'size-8 items-center justify-center rounded-lg border-2',
    },
    variants: {
        // Large text can make a card taller than the viewport, which would hide a centred checkbox.
        isNarrow: { true: { card: 'items-start', box: 'mt-2' } },
        isChecked: {
            true: { card: 'border-success bg-success-soft', box: 'border-success bg-success' },
            false: { card: 'border-border bg-surface hover:border-field-border', box: 'border-field-border' },
        },
    },
});

function StepCard({ stepNumber, text, textLanguage, isChecked, isDisabled, onPress }: IStepCardProps): ReactNode {
    const { t } = useTranslation('activities');
    const interfaceLanguage = useLanguage();
    const isNarrow = useLayoutSize() === 'narrow';
    const styles = getStepStyles({ isChecked, isNarrow });
    return (
        <Checkable
            role="checkbox"
            isChecked={isChecked}
            disabled={isDisabled}
            onPress={onPress}
            className={styles.card()}
            {...getLanguageProps(textLanguage)}
        >
            <View className={styles.box()}>{isChecked && <Icon icon={Check} color="surface" size={22} />}</View>
            <View className="flex-1">
                <AppText variant="label" tone="muted" language={interfaceLanguage}>
                    {t('exercise.step', { number: stepNumber })}
                </AppText>
                <AppText variant="large">{text}</AppText>
            </View>
        </Checkable>
    );
}

export function ExerciseRunner({ content, target, isCalmMode, onClose }: IRunnerProps): ReactNode {
    const { t } = useTranslation(['activities', 'common']);
    const language = useLanguage();
    const { attempt, save, toggleChecked, restartExercise } = useExerciseAttempt(content, target);
    const { description } = localizeRecord(content.resource, language);
    const languages = { language, sourceLanguage: content.resource.language };
    const checkedCount = attempt.checkedStepIds.length;
    const isFinished = isExerciseFinished(attempt);
    useAnnouncement(isFinished ? t('exercise.finished') : undefined);

    const header = (
        <>
            <AppText variant="label" tone="muted">
                {t('exercise.position', { value: checkedCount, total: content.steps.length })}
            </AppText>
            <ProgressBar label={t('exercise.progress')} value={checkedCount} max={content.steps.length} size="lg" />
        </>
    );
    const congratulation = (
        <View role="alert" className="items-center">
            <Medal badge="gold" size={144} isAnimated={!isCalmMode} />
            <AppText variant="title" headingLevel={2} className="text-center">
                {t('exercise.finished')}
            </AppText>
        </View>
    );
    const doneAction = { label: t('common:actions.done'), isDisabled: !save.isSaved, onPress: onClose };
    const restartAction = { label: t('exercise.restart'), icon: RotateCcw, onPress: restartExercise };

    return (
        <RunnerLayout
            header={header}
            scrollKey={attempt.id}
            save={save}
            feedback={isFinished && congratulation}
            primaryAction={isFinished && doneAction}
            secondaryAction={isFinished && save.isSaved && restartAction}
        >
            {description ? (
                <AppText variant="large" language={getTextLanguage(content.resource, 'description', languages)}>
                    {description}
                </AppText>
            ) : null}
            <View className="gap-3">
                <AppText tone="muted">{t('exercise.hint')}</AppText>
                {content.steps.map((step, index) => (
                    <StepCard
                        key={step.id}
                        stepNumber={index + 1}
                        text={localizeRecord(step, language).text}
                        textLanguage={getTextLanguage(step, 'text', languages)}
                        isChecked={attempt.checkedStepIds.includes(step.id)}
                        isDisabled={isFinished}
                        onPress={() => toggleChecked(step.id)}
                    />
                ))}
            </View>
        </RunnerLayout>
    );
}
