// Whether the window has room for only one column, with bottom sheets and full-width buttons.

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export function useIsPhoneLayout(): boolean {
    const layoutSize = useLayoutSize();
    return layoutSize === 'narrow' || layoutSize === 'compact';
}
