// Leaves a page, also when a reload or a link has left no history to return to.

import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the page, or replaces it with `fallbackHref` when it is the only one. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
    const router = useRouter();
    return useCallback(
        () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
        [router, fallbackHref],
    );
}
