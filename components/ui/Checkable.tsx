// The pressable base of every checkbox, radio and switch.

import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface ICheckableProps extends Omit<PressableProps, 'onPress'> {
    role: 'checkbox' | 'radio' | 'switch';
    isChecked: boolean;
    onPress: () => void;
}

export function Checkable({ isChecked, onPress, ...pressableProps }: ICheckableProps): ReactNode {
    // react-native-web activates these roles on Enter only, and ARIA requires Space.
    function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === ' ' && !pressableProps.disabled) {
            event.preventDefault();
            onPress();
        }
    }

    return (
        <Pressable
            aria-checked={isChecked}
            onPress={() => onPress()}
            {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
            {...pressableProps}
        />
    );
}
