// Reports each press, key stroke and turn of the wheel in the page.

import { type ReactNode, useEffect } from 'react';

import type { IActivityDetectorProps } from '@/components/lock/ActivityDetector.types';

/** Screen readers send only `click`, and dictation only `input`. */
const ACTIVITY_EVENTS = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

export function ActivityDetector({ onActivity, children }: IActivityDetectorProps): ReactNode {
    useEffect(() => {
        const controller = new AbortController();
        for (const eventName of ACTIVITY_EVENTS) {
            document.addEventListener(eventName, onActivity, {
                capture: true,
                passive: true,
                signal: controller.signal,
            });
        }
        return (): void => controller.abort();
    }, [onActivity]);

    return children;
}
