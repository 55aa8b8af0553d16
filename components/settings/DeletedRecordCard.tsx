// A deleted patient or disorder, with Restore and, for a patient, permanent erasure.

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { buildErasePatient, buildRestoreRecord, type TDeletedRecord } from '@/domain/settings/deletedRecords';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToast } from '@/hooks/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';

/** With less room beside it, the row of buttons wraps under the text. */
const MIN_TEXT_WIDTH = 256;

export const DeletedRecordCard = memo(function DeletedRecordCard({ item }: { item: TDeletedRecord }): ReactNode {
    const { t } = useTranslation('settings');
    const { formatDate } = useFormatters();
    const confirm = useConfirm();
    const showToast = useToast();
    const showErrorToast = useErrorToast();
    const saveRestoration = useRecordSave(buildRestoreRecord);
    const saveErasure = useRecordSave(buildErasePatient);
    const { name } = item;

    function reportOutcome(save: Promise<unknown>, successMessage: string): void {
        save.then(() => showToast({ message: successMessage }), showErrorToast);
    }

    async function confirmErasure(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deleted.eraseTitle', { name }),
            message: t('deleted.eraseMessage'),
            confirmLabel: t('deleted.erase'),
            isDestructive: true,
        });
        if (isConfirmed) {
            reportOutcome(saveErasure(item.record.id), t('deleted.erased'));
        }
    }

    return (
        <Card className="mx-4 mb-3 flex-row flex-wrap items-center">
            <View className="max-w-full shrink grow gap-0.5" style={{ flexBasis: scaleWidthWithText(MIN_TEXT_WIDTH) }}>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="small" tone="muted">
                    {item.table === 'patients'
                        ? t('deleted.patient', { date: formatDate(item.record.dob) })
                        : t('deleted.disorder', { category: item.record.category })}
                </AppText>
                <AppText variant="small" tone="muted">
                    {t('deleted.deletedOn', { date: formatDate(item.record.updatedAt) })}
                </AppText>
            </View>
            <View className="max-w-full flex-row flex-wrap gap-2">
                <Button
                    variant="secondary"
                    size="sm"
                    label={t('deleted.restore')}
                    accessibilityLabel={t('deleted.restoreNamed', { name })}
                    onPress={() => reportOutcome(saveRestoration(item), t('deleted.restored', { name }))}
                />
                {item.table === 'patients' && (
                    <Button
                        variant="danger-soft"
                        size="sm"
                        label={t('deleted.erase')}
                        accessibilityLabel={t('deleted.eraseNamed', { name })}
                        onPress={() => void confirmErasure()}
                    />
                )}
            </View>
        </Card>
    );
});
