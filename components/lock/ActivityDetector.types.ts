// The props shared by the phone and browser implementations of `ActivityDetector`.

import type { ReactNode } from 'react';

export interface IActivityDetectorProps {
    onActivity: () => void;
    children: ReactNode;
}
