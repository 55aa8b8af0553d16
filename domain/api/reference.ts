// The responses of the reference endpoints.

export interface IReferenceCode {
    code: string;
    title: string;
}

export interface IReferenceInfo extends IReferenceCode {
    summary: string;
}

export interface ICodeSuggestionsResponse {
    suggestions: IReferenceCode[];
}
