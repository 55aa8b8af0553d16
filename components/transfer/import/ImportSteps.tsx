// The steps for an opened file: its columns, the preview of its rows, and the import itself.

import { useState, type ReactNode } from 'react';

import { ColumnsStep } from '@/components/transfer/import/ColumnsStep';
import { PreviewStep } from '@/components/transfer/import/PreviewStep';
import { ResultStep } from '@/components/transfer/import/ResultStep';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';
import { NO_DECISIONS } from '@/domain/transfer/preview';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import type { IOpenedFile } from '@/hooks/transfer/useImportFile';
import { useImportSettings } from '@/hooks/transfer/useImportSettings';
import { usePatientImport } from '@/hooks/transfer/useLastImport';

type TStep = { name: 'columns' } | { name: 'preview' } | { name: 'result'; leftOutCount: number };

export function ImportSteps({ file, onCloseFile }: { file: IOpenedFile; onCloseFile: () => void }): ReactNode {
    const hasColumns = file.format !== 'fhir';
    const settings = useImportSettings(file);
    const patientImport = usePatientImport();
    const [step, setStep] = useState<TStep>(hasColumns ? { name: 'columns' } : { name: 'preview' });
    const [decisions, setDecisions] = useState(NO_DECISIONS);
    const [confirmedFixes, setConfirmedFixes] = useState(decisions.fixes);

    const hasUnsavedFixes = decisions.fixes !== confirmedFixes;
    const guardDiscard = useDiscardGuard(hasUnsavedFixes);
    const closeFile = (): void => guardDiscard(onCloseFile);
    const showPreview = (): void => setStep({ name: 'preview' });
    useLeaveGuard(hasUnsavedFixes);

    function startImport(rows: IParsedRow[], leftOutCount: number): void {
        patientImport.start(rows);
        setConfirmedFixes(decisions.fixes);
        setStep({ name: 'result', leftOutCount });
    }

    switch (step.name) {
        case 'columns':
            return <ColumnsStep file={file} settings={settings} onContinue={showPreview} onCloseFile={closeFile} />;
        case 'preview':
            return (
                <PreviewStep
                    fileName={file.name}
                    parsedRows={settings.parsedTable?.rows}
                    decisions={decisions}
                    onDecisionsChange={setDecisions}
                    onChangeColumns={hasColumns ? () => setStep({ name: 'columns' }) : undefined}
                    onCloseFile={closeFile}
                    onConfirm={startImport}
                />
            );
        case 'result':
            return (
                <ResultStep
                    fileName={file.name}
                    patientImport={patientImport}
                    leftOutCount={step.leftOutCount}
                    onShowRows={showPreview}
                    onCloseFile={closeFile}
                />
            );
    }
}
