// Mounts its children one at a time, each in an interruptible render, so that a long page opens without blocking input.

import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

interface IStaggeredMountProps {
    /** The number of children in the first render. */
    initialCount?: number;
    children: ReactNode;
}

/** Once every child has mounted, a new one mounts at once. */
export function StaggeredMount({ initialCount = 0, children }: IStaggeredMountProps): ReactNode {
    const items = Children.toArray(children);
    const [mountLimit, setMountLimit] = useState(initialCount < items.length ? initialCount : Infinity);
    useEffect(() => {
        startTransition(() => setMountLimit(mountLimit + 1 < items.length ? mountLimit + 1 : Infinity));
    }, [mountLimit, items.length]);
    return items.slice(0, mountLimit);
}
