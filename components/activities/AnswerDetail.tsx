// A question with the patient's answer, and the correct one where they differ, in the clinician's language.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { localizeRecord } from '@/domain/resources/content';
import type { TQuestionSnapshot } from '@/domain/tables/libraryTables';
import { useLanguage } from '@/hooks/ui/useLanguage';

function AnswerLine({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactNode {
    return (
        <View className="flex-row gap-2">
            <FirstLineIcon icon={isCorrect ? CircleCheck : CircleX} color={isCorrect ? 'success' : 'warning'} />
            <AppText variant="small" className="flex-1">
                {text}
            </AppText>
        </View>
    );
}

export function AnswerDetail({
    question,
    answerIndex,
}: {
    question: TQuestionSnapshot;
    answerIndex: number;
}): ReactNode {
    const { t } = useTranslation('activities');
    const { prompt, options, correctIndex } = localizeRecord(question, useLanguage());
    const isCorrect = answerIndex === correctIndex;
    const answerText = t(isCorrect ? 'attempts.answeredCorrectly' : 'attempts.answered', {
        answer: options[answerIndex],
    });
    return (
        <View className="gap-1.5">
            <AppText variant="strong">{prompt}</AppText>
            <AnswerLine text={answerText} isCorrect={isCorrect} />
            {!isCorrect && (
                <AnswerLine text={t('attempts.correctAnswer', { answer: options[correctIndex] })} isCorrect />
            )}
        </View>
    );
}
