// The options shared by the phone and browser implementations of `useModalBehavior`.

import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface IModalBehaviorOptions {
    dialogRef: RefObject<View | null>;
    /** True while another modal layer is open above this one. */
    isCovered: boolean;
    onDismiss: () => void;
}
