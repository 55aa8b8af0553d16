// Whether a patient's assigned videos and PDFs are on this device, and the action that downloads the rest.

import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { listAssignedMedia } from '@/domain/media/references';
import { sumNumbers } from '@/domain/numbers';
import { useMediaSnapshot } from '@/hooks/media/useMediaSnapshot';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { getUnavailableReason, type TUnavailableReason } from '@/services/media/mediaUnavailableError';

interface IOfflineMedia {
    /** The files that this device can store. */
    fileCount: number;
    storedCount: number;
    /** Videos on another host, which a browser cannot store. */
    onlineOnlyCount: number;
    progressPct: number;
    isSaving: boolean;
    /** Why the last attempt left a file out. */
    failureReason: TUnavailableReason | null;
    saveFiles: () => void;
    cancelSaving: () => void;
}

export function useOfflineMedia(patientId: string): IOfflineMedia {
    const { media } = useClinicianServices();
    const isCancelledRef = useRef(false);
    const assignedSources = useRecordQuery(
        ['assignedMedia', patientId],
        (records) => listAssignedMedia(patientId, records),
        {
            tables: ['patients', 'assignments', 'resources'],
        },
    );
    const sources = assignedSources.filter(({ mediaUrl }) => media.canStore(mediaUrl));
    const storedCount = useMediaSnapshot(() => sources.filter(({ mediaUrl }) => media.isStored(mediaUrl)).length);
    const summedPct = useMediaSnapshot(() =>
        sumNumbers(
            sources.map(({ mediaUrl }) => (media.isStored(mediaUrl) ? 100 : (media.getDownloadPct(mediaUrl) ?? 0))),
        ),
    );

    /** A file that fails does not stop the others. */
    async function downloadFiles(): Promise<TUnavailableReason | null> {
        isCancelledRef.current = false;
        let failureReason: TUnavailableReason | null = null;
        for (const source of sources) {
            try {
                await media.downloadMedia(source);
            } catch (error) {
                failureReason ??= getUnavailableReason(error);
            }
            if (isCancelledRef.current) {
                return null;
            }
        }
        return failureReason;
    }

    const download = useMutation({ mutationFn: downloadFiles, networkMode: 'always' });

    return {
        fileCount: sources.length,
        storedCount,
        onlineOnlyCount: assignedSources.length - sources.length,
        progressPct: summedPct / Math.max(sources.length, 1),
        isSaving: download.isPending,
        failureReason: storedCount < sources.length ? (download.data ?? null) : null,
        saveFiles: () => download.mutate(),
        cancelSaving() {
            isCancelledRef.current = true;
            sources.forEach(({ mediaUrl }) => media.cancelDownload(mediaUrl));
        },
    };
}
