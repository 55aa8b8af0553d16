// Imports patients: first a file is chosen, then it is reviewed and confirmed.

import type { ReactNode } from 'react';

import { FileStep } from '@/components/transfer/import/FileStep';
import { ImportSteps } from '@/components/transfer/import/ImportSteps';
import { useImportFile } from '@/hooks/transfer/useImportFile';

export function ImportScreen(): ReactNode {
    const { state, pickFile, closeFile } = useImportFile();
    if (state.status === 'opened') {
        return <ImportSteps key={state.file.id} file={state.file} onCloseFile={closeFile} />;
    }
    return <FileStep state={state} onPickFile={pickFile} />;
}
