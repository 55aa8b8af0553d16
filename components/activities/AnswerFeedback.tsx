// Shows whether an answer was correct, and why.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { localizeRecord } from '@/domain/resources/content';
import type { TQuestionSnapshot } from '@/domain/tables/libraryTables';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONE_STYLES } from '@/styles/tones';

interface IAnswerFeedbackProps {
    /** Not localized. */
    question: TQuestionSnapshot;
    answerIndex: number;
    hasPoints: boolean;
}

export function AnswerFeedback({ question, answerIndex, hasPoints }: IAnswerFeedbackProps): ReactNode {
    const { t } = useTranslation('activities');
    const language = useLanguage();
    const { options, reason } = localizeRecord(question, language);
    const isCorrect = answerIndex === question.correctIndex;
    const tone = TONE_STYLES[isCorrect ? 'success' : 'warning'];
    const heading = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect');
    const correction = isCorrect ? '' : t('quiz.correctAnswerIs', { answer: options[question.correctIndex] });
    const isReasonUntranslated = reason !== '' && question.translations[language]?.reason === '';
    useAnnouncement([heading, correction, reason].filter(Boolean).join('. '));

    return (
        <View role="alert" className={`shape-leaf gap-2 p-4 ${tone.softFill}`}>
            <View className="flex-row flex-wrap items-center gap-2">
                <Icon icon={isCorrect ? CircleCheck : Lightbulb} color={tone.iconColor} size={26} />
                <AppText variant="heading" className={`grow ${tone.text}`}>
                    {heading}
                </AppText>
                {isCorrect && hasPoints && (
                    <AppText variant="strong" className={tone.text}>
                        {t('quiz.pointsEarned', { count: question.points })}
                    </AppText>
                )}
            </View>
            {correction ? (
                <AppText variant="large" className="font-semibold">
                    {correction}
                </AppText>
            ) : null}
            {reason ? <AppText variant="large">{reason}</AppText> : null}
            {isReasonUntranslated && <Badge icon={Languages} label={t('quiz.untranslatedReason')} />}
        </View>
    );
}
