// Removes a picked file and its upload, unless a saved record refers to the file.

import { useClinicianServices } from '@/hooks/useClinicianServices';

export function useDiscardFile(): (mediaUrl: string) => void {
    const { media } = useClinicianServices();
    // After a failure the file is uploaded, and then removed like any other that no record refers to.
    return (mediaUrl) => void media.discardFile(mediaUrl).catch(() => undefined);
}
