// A starter topic's quiz, with its answers and reasons, and its exercise.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getLanguageProps } from '@/components/ui/languageProps';
import { Section } from '@/components/ui/Section';
import type { IStarterTopic } from '@/domain/api/starter';
import type { TLanguage } from '@/domain/languages';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { mergeClassNames } from '@/styles/classNames';

export interface ITopicPartProps {
    topic: IStarterTopic;
    language: TLanguage;
}

function QuizOption({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactNode {
    const { t } = useTranslation(['starter', 'activities']);
    const interfaceLanguage = useLanguage();
    return (
        <View
            className={mergeClassNames(
                'flex-row items-center gap-3 rounded-xl px-3 py-2',
                isCorrect && 'bg-success-soft',
            )}
        >
            <Icon icon={isCorrect ? CircleCheck : Circle} color={isCorrect ? 'success' : 'muted'} />
            <View className="flex-1">
                <AppText>{text}</AppText>
                {isCorrect && (
                    <AppText variant="caption" language={interfaceLanguage} className="text-success-soft-foreground">
                        {t('activities:quiz.correctOption')}
                    </AppText>
                )}
            </View>
        </View>
    );
}

export function TopicQuiz({ topic: { quiz }, language }: ITopicPartProps): ReactNode {
    return (
        <View {...getLanguageProps(language)}>
            <Section title={quiz[language].title} description={quiz[language].description}>
                {quiz.questions.map((question, questionIndex) => (
                    <Card key={questionIndex}>
                        <AppText variant="strong" headingLevel={3}>
                            {questionIndex + 1}. {question[language].prompt}
                        </AppText>
                        <View>
                            {question[language].options.map((option, optionIndex) => (
                                <QuizOption
                                    key={optionIndex}
                                    text={option}
                                    isCorrect={optionIndex === question.correctIndex}
                                />
                            ))}
                        </View>
                        <AppText variant="small" tone="muted">
                            {question[language].reason}
                        </AppText>
                    </Card>
                ))}
            </Section>
        </View>
    );
}

export function TopicExercise({ topic, language }: ITopicPartProps): ReactNode {
    const { title, description, steps } = topic.exercise[language];
    return (
        <View {...getLanguageProps(language)}>
            <Section title={title} description={description}>
                <ListCard>
                    {steps.map((step, index) => (
                        <View key={index} className="flex-row gap-3 p-4">
                            <AppText variant="strong" tone="accent">
                                {index + 1}.
                            </AppText>
                            <AppText className="flex-1">{step}</AppText>
                        </View>
                    ))}
                </ListCard>
            </Section>
        </View>
    );
}
