// Asks the server to e-mail a sign-in code, in the clinician's language.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useClinicianLanguage } from '@/hooks/ui/useClinicianLanguage';
import { useServices } from '@/hooks/useServices';
import { requestSignInCode } from '@/services/api/authApi';

export function useSignInCodeRequest(): UseMutationResult<void, Error, string> {
    const { http } = useServices();
    const language = useClinicianLanguage();
    return useMutation({ mutationFn: (email: string) => requestSignInCode(http, { email, language }) });
}
