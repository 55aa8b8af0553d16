// Picks a file and reads it. Nothing is saved.

import { useState } from 'react';

import { ImportFileError, type TImportFileErrorReason } from '@/domain/transfer/importFileError';
import { readImportFile } from '@/domain/transfer/reading/readImportFile';
import type { IImportFile } from '@/domain/transfer/types';
import { useToday } from '@/hooks/ui/useNow';
import { useServices } from '@/hooks/useServices';
import { pickDocument } from '@/native/documentPicker';
import type { IPickedDocument } from '@/services/files/types';

/** Systems disagree on the MIME types of CSV and JSON, and a filter would grey such files out. */
const ANY_MIME_TYPE = ['*/*'];

export interface IOpenedFile extends IImportFile {
    /** Distinguishes two readings of files with the same name. */
    id: string;
    name: string;
}

export type TImportFileState =
    | { status: 'empty' }
    | { status: 'reading' }
    | { status: 'refused'; reason: TImportFileErrorReason | 'denied' | 'unreadable' }
    | { status: 'opened'; file: IOpenedFile };

export function useImportFile(): { state: TImportFileState; pickFile: () => Promise<void>; closeFile: () => void } {
    const { createId } = useServices();
    const today = useToday();
    const [state, setState] = useState<TImportFileState>({ status: 'empty' });

    async function readDocument(document: IPickedDocument): Promise<TImportFileState> {
        try {
            const content = await readImportFile(document, today);
            return { status: 'opened', file: { ...content, id: createId(), name: document.name } };
        } catch (error) {
            return { status: 'refused', reason: error instanceof ImportFileError ? error.reason : 'unreadable' };
        } finally {
            document.release();
        }
    }

    async function pickFile(): Promise<void> {
        const result = await pickDocument(ANY_MIME_TYPE);
        if (result.status === 'denied') {
            setState({ status: 'refused', reason: 'denied' });
        } else if (result.status === 'picked') {
            setState({ status: 'reading' });
            setState(await readDocument(result.file));
        }
    }

    return { state, pickFile, closeFile: () => setState({ status: 'empty' }) };
}
