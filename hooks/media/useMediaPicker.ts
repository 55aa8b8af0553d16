// Picks a video or PDF, checks it on the device, and hands it to the media service.

import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { findMediaFileIssue, type TMediaFileIssue, type TMediaFileKind } from '@/domain/media/mediaFile';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { pickDocument } from '@/native/documentPicker';
import type { IPickedDocument } from '@/services/files/types';

const PICKER_MIME_TYPES: Record<TMediaFileKind, string[]> = { video: ['video/*'], pdf: ['application/pdf'] };
const COPY_MUTATION_KEY = ['copyPickedFile'];

export interface IMediaValue {
    mediaUrl: string | null;
    mediaFileName: string | null;
}

type TPickIssue = TMediaFileIssue | 'denied' | 'storage_full';

interface IMediaPicker {
    pickFile: () => Promise<void>;
    isCopying: boolean;
    issue: TPickIssue | null;
    clearIssue: () => void;
}

export function useMediaPicker(kind: TMediaFileKind, onPick: (value: IMediaValue) => void): IMediaPicker {
    const { media } = useClinicianServices();
    const [issue, setIssue] = useState<TPickIssue | null>(null);
    const addFile = useMutation({
        mutationKey: COPY_MUTATION_KEY,
        mutationFn: (file: IPickedDocument) => media.addFile(file, kind),
        onSuccess: (mediaUrl, file) => onPick({ mediaUrl, mediaFileName: file.name }),
        onError: () => setIssue('storage_full'),
        onSettled: (_mediaUrl, _error, file) => file.release(),
        networkMode: 'always',
    });

    async function pickFile(): Promise<void> {
        const result = await pickDocument(PICKER_MIME_TYPES[kind]);
        if (result.status !== 'picked') {
            setIssue(result.status === 'denied' ? 'denied' : null);
            return;
        }
        const fileIssue = findMediaFileIssue(result.file, kind);
        setIssue(fileIssue);
        if (fileIssue === null) {
            addFile.mutate(result.file);
        } else {
            result.file.release();
        }
    }

    return { pickFile, isCopying: addFile.isPending, issue, clearIssue: () => setIssue(null) };
}

/** A form that is saved during a copy does not have the picked file yet. */
export function useIsCopyingPickedFile(): boolean {
    return useIsMutating({ mutationKey: COPY_MUTATION_KEY }) > 0;
}
