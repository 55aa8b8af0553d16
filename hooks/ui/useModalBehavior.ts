// A modal layer on a phone: it closes the keyboard of the screen beneath, and Android's Back dismisses it.

import { useEffect, useState } from 'react';
import { BackHandler, TextInput } from 'react-native';

import { useLatestRef } from '@/hooks/ui/useLatestRef';
import type { IModalBehaviorOptions } from '@/hooks/ui/useModalBehavior.types';

export function useModalBehavior({ isCovered, onDismiss }: IModalBehaviorOptions): void {
    const onDismissRef = useLatestRef(onDismiss);
    const [previousInput] = useState(() => TextInput.State.currentlyFocusedInput());

    useEffect(() => {
        TextInput.State.blurTextInput(previousInput);
    }, [previousInput]);

    useEffect(() => {
        if (isCovered) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismissRef.current();
            return true;
        });
        return (): void => subscription.remove();
    }, [isCovered, onDismissRef]);
}
