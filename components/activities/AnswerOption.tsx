// One large answer card. Once its question is answered, it says in words whether it was the correct one.

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import { getLanguageProps } from '@/components/ui/languageProps';
import type { TLanguage } from '@/domain/languages';
import { useLanguage } from '@/hooks/ui/useLanguage';

type TOptionState = 'unselected' | 'selected' | 'correct' | 'incorrect' | 'inactive';

interface IAnswerOptionProps {
    label: string;
    language?: TLanguage;
    isSelected: boolean;
    /** Set once the question is answered, which also disables the option. */
    isCorrect?: boolean;
    onPress: () => void;
}

const getOptionStyles = tv({
    slots: {
        card: 'min-h-16 flex-row items-center gap-3 rounded-2xl border-2 border-border bg-surface px-4 py-3',
        marker: 'size-7 items-center justify-center rounded-full border-2 border-field-border',
    },
    variants: {
        state: {
            unselected: { card: 'hover:border-field-border active:opacity-70' },
            selected: { card: 'border-accent bg-accent-soft', marker: 'border-accent bg-accent' },
            correct: { card: 'border-success bg-success-soft', marker: 'border-success bg-success' },
            incorrect: { card: 'border-warning bg-warning-soft', marker: 'border-warning bg-warning' },
            inactive: { card: 'bg-transparent', marker: 'border-border' },
        },
    },
});

function getOptionState(isSelected: boolean, isCorrect: boolean | undefined): TOptionState {
    if (isCorrect === undefined) {
        return isSelected ? 'selected' : 'unselected';
    }
    if (isCorrect) {
        return 'correct';
    }
    return isSelected ? 'incorrect' : 'inactive';
}

export function AnswerOption({ label, language, isSelected, isCorrect, onPress }: IAnswerOptionProps): ReactNode {
    const { t } = useTranslation('activities');
    const interfaceLanguage = useLanguage();
    const state = getOptionState(isSelected, isCorrect);
    const styles = getOptionStyles({ state });
    return (
        <Checkable
            role="radio"
            isChecked={isSelected}
            disabled={isCorrect !== undefined}
            onPress={onPress}
            className={styles.card()}
            {...getLanguageProps(language)}
        >
            <View className={styles.marker()}>
                {state === 'selected' && <View className="size-2.5 rounded-full bg-accent-foreground" />}
                {state === 'correct' && <Icon icon={Check} color="surface" size={18} />}
                {state === 'incorrect' && <Icon icon={X} color="surface" size={18} />}
            </View>
            <View className="flex-1">
                <AppText variant="large" tone={state === 'inactive' ? 'muted' : 'default'}>
                    {label}
                </AppText>
                {state === 'correct' && (
                    <AppText variant="label" language={interfaceLanguage} className="text-success-soft-foreground">
                        {t('quiz.correctOption')}
                    </AppText>
                )}
                {state === 'incorrect' && (
                    <AppText variant="label" language={interfaceLanguage} className="text-warning-soft-foreground">
                        {t('quiz.chosenOption')}
                    </AppText>
                )}
            </View>
        </Checkable>
    );
}
