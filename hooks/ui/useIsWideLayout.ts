// Whether the window has room for an open drawer, and for a list beside its detail.

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export function useIsWideLayout(): boolean {
    return useLayoutSize() === 'wide';
}
