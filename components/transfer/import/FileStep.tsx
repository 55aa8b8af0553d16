// The first step of an import: choosing a file, or learning why it was refused.

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Card } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Page } from '@/components/ui/layout/Page';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/transfer/limits';
import type { TImportFileState } from '@/hooks/transfer/useImportFile';

const IMPORT_LIMITS = { maxMegabytes: MAX_IMPORT_MEGABYTES, maxRowCount: MAX_IMPORT_ROW_COUNT };

export function FileStep({ state, onPickFile }: { state: TImportFileState; onPickFile: () => void }): ReactNode {
    const { t } = useTranslation('transfer');
    const isReading = state.status === 'reading';
    return (
        <Page title={t('import.title')} backHref="/transfer">
            {state.status === 'refused' ? (
                <ErrorState
                    title={t('file.refused')}
                    message={t(`refusals.${state.reason}`, IMPORT_LIMITS)}
                    retryLabel={t('file.chooseAnother')}
                    onRetry={onPickFile}
                />
            ) : (
                <EmptyState
                    icon={FileSpreadsheet}
                    title={t('file.title')}
                    message={t('file.message')}
                    action={{
                        label: isReading ? t('file.reading') : t('file.choose'),
                        icon: FolderOpen,
                        isBusy: isReading,
                        onPress: onPickFile,
                    }}
                />
            )}
            <Card>
                <LabeledValue label={t('file.formatsLabel')} value={t('file.formats', IMPORT_LIMITS)} />
                <LabeledValue label={t('file.requiredLabel')} value={t('file.required')} />
                <LabeledValue label={t('file.optionalLabel')} value={t('file.optional')} />
            </Card>
        </Page>
    );
}
