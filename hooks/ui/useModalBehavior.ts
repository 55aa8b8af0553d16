// A modal layer on a phone: it closes the keyboard of the screen beneath, and Android's Back dismisses it.

import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, TextInput } from 'react-native';

import type { IModalBehaviorOptions } from '@/hooks/ui/useModalBehavior.types';

export function useModalBehavior({ isCovered, onDismiss }: IModalBehaviorOptions): void {
    const dismiss = useEffectEvent(onDismiss);
    const [previousInput] = useState(() => TextInput.State.currentlyFocusedInput());

    useEffect(() => {
        TextInput.State.blurTextInput(previousInput);
    }, [previousInput]);

    useEffect(() => {
        if (isCovered) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            dismiss();
            return true;
        });
        return (): void => subscription.remove();
    }, [isCovered]);
}
