// Shows why a request or a local save failed, for an action that has no form to show it in.

import { useToast } from '@/hooks/ui/useToast';
import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';

export function useErrorToast(): (error: unknown) => void {
    const showToast = useToast();
    const getErrorMessage = useRequestErrorMessage();
    return (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
}
