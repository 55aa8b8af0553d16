// A patient's name as it is displayed.

export function formatPatientName({ firstName, lastName }: { firstName: string; lastName: string }): string {
    return `${firstName} ${lastName}`;
}
