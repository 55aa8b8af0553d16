// Offers to undo the last import, and shows the undo's progress and outcome.

import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { BatchProgress } from '@/components/transfer/BatchProgress';
import { ListCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useImportUndo, useLastImport } from '@/hooks/transfer/useLastImport';
import { useConfirm } from '@/hooks/ui/useConfirm';

/** `children` describe the import, and are shown only until it is undone. */
export function ImportUndo({ children }: { children?: ReactNode }): ReactNode {
    const { t } = useTranslation('transfer');
    const confirm = useConfirm();
    const creations = useLastImport();
    const { start, status, processedCount, totalCount, changeCount } = useImportUndo();

    async function confirmUndo(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('undo.confirmTitle', { count: creations.length }),
            message: t('undo.confirmMessage'),
            confirmLabel: t('undo.action'),
            isDestructive: true,
        });
        if (isConfirmed) {
            start(creations);
        }
    }

    if (status === 'pending') {
        return <BatchProgress title={t('undo.running')} processedCount={processedCount} totalCount={totalCount} />;
    }
    if (status === 'success' && creations.length === 0) {
        const removedMessage = t('undo.removed', { count: changeCount });
        const message = changeCount < totalCount ? `${removedMessage} ${t('undo.kept')}` : removedMessage;
        return <Notice tone="success" title={t('undo.done')} message={message} />;
    }
    return (
        <>
            {children}
            {creations.length > 0 && (
                <ListCard>
                    <ListRow
                        title={t('undo.action')}
                        subtitle={t('undo.description', { count: creations.length })}
                        leading={<IconTile icon={Undo2} tone="neutral" />}
                        hasChevron={false}
                        onPress={confirmUndo}
                    >
                        {status === 'error' && <FieldError message={t('undo.failed')} />}
                    </ListRow>
                </ListCard>
            )}
        </>
    );
}
