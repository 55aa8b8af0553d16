// Renders a page and opens the print dialog for it. A failure of either step is shown as a toast.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/ui/useToast';
import { printHtml } from '@/native/printer';

type TPageRenderer = () => string | Promise<string>;

export function usePrint(): UseMutationResult<void, Error, TPageRenderer> {
    const { t } = useTranslation('print');
    const showToast = useToast();
    return useMutation({
        mutationFn: async (renderPage: TPageRenderer) => printHtml(await renderPage()),
        onError: () => showToast({ tone: 'danger', message: t('failed') }),
        gcTime: 0,
    });
}
