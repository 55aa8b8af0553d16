// The step in which the clinician checks the matched columns and answers what the file leaves open.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { ColumnList } from '@/components/transfer/import/ColumnList';
import { ColumnQuestions } from '@/components/transfer/import/ColumnQuestions';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { SelectField } from '@/components/ui/fields/SelectField';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { listUnmappedFields } from '@/domain/transfer/parsing/columns';
import type { IOpenedFile } from '@/hooks/transfer/useImportFile';
import type { IImportSettings } from '@/hooks/transfer/useImportSettings';

interface IColumnsStepProps {
    file: IOpenedFile;
    settings: IImportSettings;
    onContinue: () => void;
    onCloseFile: () => void;
}

function hasOpenQuestion({ parsedTable, answers }: IImportSettings): boolean {
    const needsDateOrder = Boolean(parsedTable?.ambiguousDateText) && answers.dateOrder === null;
    const needsLetterM = Boolean(parsedTable?.isLetterMAmbiguous) && answers.sexOfLetterM === null;
    return needsDateOrder || needsLetterM;
}

export function ColumnsStep({ file, settings, onContinue, onCloseFile }: IColumnsStepProps): ReactNode {
    const { t } = useTranslation(['transfer', 'common']);
    const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
    const { table, mapping } = settings;
    const isBlocked = hasOpenQuestion(settings);
    const unmappedLabels = listUnmappedFields(mapping).map((field) => t(`fields.${field}`));
    const sheetOptions = file.tables.map(({ sheetName, rows }, index) => ({
        value: index,
        label: sheetName ?? file.name,
        description: t('columns.rowCount', { count: rows.length }),
    }));

    const footer = (
        <ActionBar message={isBlocked && hasTriedToContinue && <FieldError message={t('questions.unanswered')} />}>
            <Button
                label={t('common:actions.continue')}
                isBusy={settings.isParsing}
                isDisabled={settings.isParsing}
                onPress={isBlocked ? () => setHasTriedToContinue(true) : onContinue}
                className="min-w-36"
            />
        </ActionBar>
    );

    return (
        <Page title={t('columns.title')} subtitle={file.name} backHref="/transfer" footer={footer}>
            {file.tables.length > 1 && (
                <SelectField
                    label={t('columns.sheet')}
                    hint={t('columns.sheetHint', { sheetCount: file.tables.length })}
                    options={sheetOptions}
                    value={settings.tableIndex}
                    onChange={settings.selectTable}
                />
            )}
            {unmappedLabels.length > 0 && (
                <Notice
                    tone="warning"
                    title={t('columns.unmappedTitle', { fields: unmappedLabels.join(', ') })}
                    message={t('columns.unmappedMessage')}
                />
            )}
            <ColumnQuestions settings={settings} error={hasTriedToContinue ? t('questions.required') : undefined} />
            <ColumnList table={table} mapping={mapping} onMapColumn={settings.mapColumn} />
            {table.titles.length > 0 && (
                <Notice title={t('columns.titles', { count: table.titles.length })} message={table.titles.join('\n')} />
            )}
            <Button label={t('file.chooseAnother')} variant="ghost" className="self-center" onPress={onCloseFile} />
        </Page>
    );
}
