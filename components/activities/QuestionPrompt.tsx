// A question's heading. A new question takes the keyboard focus in a browser, and is announced on a phone.

import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function QuestionPrompt({ text }: { text: string }): ReactNode {
    const viewRef = useRef<View>(null);
    useAnnouncement(text);
    useEffect(() => {
        if (Platform.OS === 'web') {
            viewRef.current?.focus();
        }
    }, [text]);

    return (
        <View ref={viewRef} tabIndex={-1} className="web:outline-none!">
            <AppText variant="title" headingLevel={2}>
                {text}
            </AppText>
        </View>
    );
}
