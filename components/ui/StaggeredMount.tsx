// Mounts its children one at a time, each in an interruptible render, so that a long page opens without blocking input.

import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

export function StaggeredMount({ children }: { children: ReactNode }): ReactNode {
    const items = Children.toArray(children);
    const [mountedCount, setMountedCount] = useState(0);
    useEffect(() => {
        if (mountedCount < items.length) {
            startTransition(() => setMountedCount(mountedCount + 1));
        }
    }, [mountedCount, items.length]);
    return items.slice(0, mountedCount);
}
