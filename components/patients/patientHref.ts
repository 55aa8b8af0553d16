// The route of a patient's Profile page.

export function getPatientHref(patientId: string): `/patients/${string}` {
    return `/patients/${patientId}`;
}
