// A single-choice question of a quiz or questionnaire. A new one takes the keyboard focus in a browser, and is
// announced on a phone.

import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AnswerOption } from '@/components/activities/AnswerOption';
import { AppText } from '@/components/ui/AppText';
import { getLanguageProps } from '@/components/ui/languageProps';
import type { TLanguage } from '@/domain/languages';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface IChoiceQuestionProps {
    prompt: string;
    options: string[];
    /** The language of `prompt` and `options`. The default is that of the interface. */
    language?: TLanguage;
    selectedIndex: number | null;
    /** Set once the answer has been checked, which marks the options and disables them. */
    correctIndex?: number;
    onSelect: (optionIndex: number) => void;
}

export function ChoiceQuestion(props: IChoiceQuestionProps): ReactNode {
    const { prompt, options, language, selectedIndex, correctIndex, onSelect } = props;
    const promptRef = useRef<View>(null);
    useAnnouncement(prompt);
    useEffect(() => {
        if (Platform.OS === 'web') {
            // Scrolling would skip the instructions above the prompt.
            (promptRef.current as HTMLElement | null)?.focus({ preventScroll: true });
        }
    }, [prompt]);

    return (
        <>
            <View ref={promptRef} tabIndex={-1} className="web:outline-none!">
                <AppText variant="title" headingLevel={2} language={language}>
                    {prompt}
                </AppText>
            </View>
            <View role="radiogroup" aria-label={prompt} className="gap-3" {...getLanguageProps(language)}>
                {options.map((label, index) => (
                    <AnswerOption
                        key={index}
                        label={label}
                        language={language}
                        isSelected={index === selectedIndex}
                        isCorrect={correctIndex === undefined ? undefined : index === correctIndex}
                        onPress={() => onSelect(index)}
                    />
                ))}
            </View>
        </>
    );
}
