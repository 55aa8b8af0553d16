// An edit that the server refused: why, and the choice to correct, retry or discard it.

import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEditorHref } from '@/components/sync/editorHref';
import { RecordHeading } from '@/components/sync/RecordHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { listRecordNames } from '@/domain/review/recordName';
import { useRefusalReason } from '@/hooks/sync/useRefusalReason';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { IQueuedEdit } from '@/services/records/types';

export function RefusedEditCard({ edit }: { edit: IQueuedEdit }): ReactNode {
    const { t } = useTranslation(['sync', 'common']);
    const { store, syncEngine } = useClinicianServices();
    const router = useRouter();
    const confirm = useConfirm();
    const showErrorToast = useErrorToast();
    const reason = useRefusalReason(edit.error);
    const editorHref = getEditorHref(edit, store);

    async function confirmDiscard(): Promise<void> {
        const dependentCount = syncEngine.listDependentEdits(edit.editId).length;
        const effect = edit.isCreate ? t('discard.createEffect') : t('discard.updateEffect');
        const isConfirmed = await confirm({
            title: t('discard.title'),
            message: dependentCount === 0 ? effect : `${effect} ${t('discard.dependents', { count: dependentCount })}`,
            confirmLabel: t('discard.button'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await syncEngine.discardEdit(edit.editId).catch(showErrorToast);
        }
    }

    return (
        <Card testID="refused-edit">
            <RecordHeading table={edit.table} names={listRecordNames(edit, store)} icon={CloudAlert} tone="danger" />
            <AppText tone="danger">{reason}</AppText>
            <View className="flex-row flex-wrap gap-2">
                {editorHref !== null && (
                    <Button
                        variant="secondary"
                        size="sm"
                        label={t('refused.correct')}
                        onPress={() => router.push(editorHref)}
                    />
                )}
                <Button
                    variant="outline"
                    size="sm"
                    label={t('common:actions.retry')}
                    onPress={() => void syncEngine.retryEdit(edit.editId).catch(showErrorToast)}
                />
                <Button
                    variant="danger-soft"
                    size="sm"
                    label={t('discard.button')}
                    onPress={() => void confirmDiscard()}
                />
            </View>
        </Card>
    );
}
