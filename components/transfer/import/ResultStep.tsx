// The last step of an import: its progress, then its outcome with the offer to undo it.

import { useRouter } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { BatchProgress } from '@/components/transfer/BatchProgress';
import { ImportUndo } from '@/components/transfer/ImportUndo';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/layout/Page';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';
import type { IBatchedSave } from '@/hooks/transfer/useBatchedSave';

interface IResultStepProps {
    fileName: string;
    patientImport: IBatchedSave<IParsedRow>;
    leftOutCount: number;
    onShowRows: () => void;
    onCloseFile: () => void;
}

export function ResultStep({
    fileName,
    patientImport,
    leftOutCount,
    onShowRows,
    onCloseFile,
}: IResultStepProps): ReactNode {
    const { t } = useTranslation('transfer');
    const router = useRouter();
    const { status, processedCount, totalCount, stop } = patientImport;
    const remainingCount = totalCount - processedCount;

    if (status === 'idle' || status === 'pending') {
        return (
            <Page title={t('import.title')} subtitle={fileName} backHref="/transfer">
                <BatchProgress title={t('result.running')} processedCount={processedCount} totalCount={totalCount}>
                    <Button label={t('result.stop')} variant="outline" className="self-start" onPress={stop} />
                </BatchProgress>
            </Page>
        );
    }

    return (
        <Page title={t('import.title')} subtitle={fileName} backHref="/transfer">
            <ImportUndo>
                {remainingCount > 0 && (
                    <Notice
                        tone={status === 'error' ? 'danger' : 'warning'}
                        title={t('result.remaining', { count: remainingCount })}
                        message={status === 'error' ? t('result.failed') : t('result.stopped')}
                    />
                )}
                {processedCount > 0 && (
                    <EmptyState
                        icon={UserCheck}
                        title={t('result.added', { count: processedCount })}
                        message={leftOutCount > 0 ? t('result.leftOut', { count: leftOutCount }) : undefined}
                        action={{ label: t('result.viewPatients'), onPress: () => router.dismissTo('/clients') }}
                    />
                )}
            </ImportUndo>
            <View className="flex-row flex-wrap gap-3">
                <Button
                    label={t('result.showRows')}
                    variant={processedCount === 0 ? 'primary' : 'outline'}
                    className="grow"
                    onPress={onShowRows}
                />
                <Button label={t('file.chooseAnother')} variant="outline" className="grow" onPress={onCloseFile} />
            </View>
        </Page>
    );
}
