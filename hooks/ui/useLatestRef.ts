// Lets a long-lived listener call the latest callback without subscribing again on every render.

import { useLayoutEffect, useRef, type RefObject } from 'react';

export function useLatestRef<TValue>(value: TValue): RefObject<TValue> {
    const valueRef = useRef(value);
    useLayoutEffect(() => {
        valueRef.current = value;
    });
    return valueRef;
}
