// The step that shows every row with its status. Nothing is saved before Confirm.

import Columns3 from 'lucide-react-native/icons/columns-3';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/feedback/LoadingState';
import { FixRowSheet } from '@/components/transfer/import/FixRowSheet';
import { PreviewList } from '@/components/transfer/import/PreviewList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import type { IParsedRow, TImportedPatient } from '@/domain/transfer/parsing/parseRow';
import { addFix, buildPreview, toggleSelection, type IPreviewRow, type IRowDecisions } from '@/domain/transfer/preview';
import { usePatientIndex } from '@/hooks/transfer/usePatientIndex';

interface IPreviewStepProps {
    fileName: string;
    parsedRows: IParsedRow[] | undefined;
    decisions: IRowDecisions;
    onDecisionsChange: Dispatch<SetStateAction<IRowDecisions>>;
    onChangeColumns: (() => void) | undefined;
    onCloseFile: () => void;
    onConfirm: (rows: IParsedRow[], leftOutCount: number) => void;
}

export function PreviewStep({
    fileName,
    parsedRows,
    decisions,
    onDecisionsChange,
    onChangeColumns,
    onCloseFile,
    onConfirm,
}: IPreviewStepProps): ReactNode {
    const { t } = useTranslation('transfer');
    const patientIndex = usePatientIndex();
    const [editedRow, setEditedRow] = useState<IParsedRow | null>(null);
    const rows = useMemo(
        () => parsedRows && patientIndex && buildPreview(parsedRows, patientIndex, decisions),
        [parsedRows, patientIndex, decisions],
    );
    const toggleRow = useCallback(
        (row: IPreviewRow) => onDecisionsChange((current) => toggleSelection(current, row)),
        [onDecisionsChange],
    );

    function fixRow(row: IParsedRow, patient: TImportedPatient): void {
        onDecisionsChange((current) => addFix(current, row, patient));
    }

    if (!rows) {
        return (
            <Page title={t('preview.title')} subtitle={fileName} backHref="/transfer" layout="fill">
                <LoadingState message={t('preview.loading')} />
            </Page>
        );
    }

    const selectedRows = rows.filter(({ isSelected }) => isSelected).map(({ row }) => row);
    const leftOutCount = rows.length - selectedRows.length;
    const footer = (
        <ActionBar
            message={
                <AppText variant="small" tone="muted" aria-live="polite">
                    {selectedRows.length > 0
                        ? t('preview.selected', { count: selectedRows.length })
                        : t('preview.noneSelected')}
                    {leftOutCount > 0 && ` ${t('preview.leftOut', { count: leftOutCount })}`}
                </AppText>
            }
        >
            <Button
                label={t('preview.confirm')}
                isDisabled={selectedRows.length === 0}
                onPress={() => onConfirm(selectedRows, leftOutCount)}
                className="min-w-36"
            />
        </ActionBar>
    );
    const menu = (
        <ActionMenu
            title={fileName}
            actions={[
                onChangeColumns !== undefined && {
                    label: t('preview.changeColumns'),
                    icon: Columns3,
                    onPress: onChangeColumns,
                },
                { label: t('file.chooseAnother'), icon: FolderOpen, onPress: onCloseFile },
            ]}
        />
    );

    return (
        <Page
            title={t('preview.title')}
            subtitle={fileName}
            backHref="/transfer"
            layout="fill"
            actions={menu}
            footer={footer}
        >
            <PreviewList rows={rows} onToggleRow={toggleRow} onEditRow={setEditedRow} />
            {editedRow && (
                <FixRowSheet
                    row={editedRow}
                    onFix={(patient) => fixRow(editedRow, patient)}
                    onClose={() => setEditedRow(null)}
                />
            )}
        </Page>
    );
}
