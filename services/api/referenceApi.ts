// The endpoints of the server's reference data.

import type { AxiosInstance } from 'axios';

import type { ICodeSuggestionsResponse, IReferenceCode, IReferenceInfo } from '@/domain/api/reference';
import { hasStatus } from '@/services/api/apiError';

const REFERENCE_TIMEOUT_MS = 5_000;

/** Resolves with null when the server does not know `code`. */
export async function fetchReferenceInfo(http: AxiosInstance, code: string): Promise<IReferenceInfo | null> {
    try {
        const response = await http.get<IReferenceInfo>('/reference', {
            params: { code },
            timeout: REFERENCE_TIMEOUT_MS,
        });
        return response.data;
    } catch (error) {
        if (hasStatus(error, 404)) {
            return null;
        }
        throw error;
    }
}

export async function fetchCodeSuggestions(http: AxiosInstance, name: string): Promise<IReferenceCode[]> {
    const response = await http.get<ICodeSuggestionsResponse>('/reference/suggestions', {
        params: { name },
        timeout: REFERENCE_TIMEOUT_MS,
    });
    return response.data.suggestions;
}
