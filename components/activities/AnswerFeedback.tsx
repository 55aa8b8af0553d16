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
import type { TLanguage } from '@/domain/languages';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import type { TQuestionSnapshot } from '@/domain/tables/libraryTables';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONE_STYLES } from '@/styles/tones';

interface IAnswerFeedbackProps {
    /** Not localized. */
    question: TQuestionSnapshot;
    sourceLanguage: TLanguage;
    answerIndex: number;
    hasPoints: boolean;
}

export function AnswerFeedback({ question, sourceLanguage, answerIndex, hasPoints }: IAnswerFeedbackProps): ReactNode {
    const { t } = useTranslation('activities');
    const language = useLanguage();
    const { options, reason } = localizeRecord(question, language);
    const isCorrect = answerIndex === question.correctIndex;
    const tone = TONE_STYLES[isCorrect ? 'success' : 'warning'];
    const heading = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect');
    const correctOption = options[question.correctIndex];
    const correction = isCorrect ? '' : `${t('quiz.correctAnswerIs')} ${correctOption}`;
    const optionLanguage = getTextLanguage(question, 'options', { language, sourceLanguage });
    const reasonLanguage = getTextLanguage(question, 'reason', { language, sourceLanguage });
    const isReasonUntranslated = reason !== '' && reasonLanguage !== optionLanguage;
    useAnnouncement([heading, correction, reason].filter(Boolean).join('. '));

    return (
        <View role="alert" className={`shape-leaf gap-2 p-4 ${tone.softFill}`}>
            <View className="flex-row flex-wrap items-center gap-2">
                <Icon icon={isCorrect ? CircleCheck : Lightbulb} color={tone.iconColor} size={26} />
                <AppText variant="heading" className={`shrink grow ${tone.text}`}>
                    {heading}
                </AppText>
                {isCorrect && hasPoints && (
                    <AppText variant="strong" className={tone.text}>
                        {t('quiz.pointsEarned', { count: question.points })}
                    </AppText>
                )}
            </View>
            {!isCorrect && (
                <AppText variant="large">
                    {t('quiz.correctAnswerIs')}{' '}
                    <AppText variant="large" language={optionLanguage} className="font-semibold">
                        {correctOption}
                    </AppText>
                </AppText>
            )}
            {reason ? (
                <AppText variant="large" language={reasonLanguage}>
                    {reason}
                </AppText>
            ) : null}
            {isReasonUntranslated && <Badge icon={Languages} label={t('quiz.untranslatedReason')} />}
        </View>
    );
}
