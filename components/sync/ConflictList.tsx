// Each value that lost to an edit on another device, beside the current one, with the choice to put it back.

import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordHeading } from '@/components/sync/RecordHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { buildKeepCurrentValues, buildRestoreOtherValues, type IOpenConflict } from '@/domain/review/conflicts';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useOpenConflicts } from '@/hooks/sync/useOpenConflicts';
import { useRecordLabels } from '@/hooks/sync/useRecordLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useErrorToast } from '@/hooks/useErrorToast';

const VALUE_CLASSES = 'shrink grow basis-56 rounded-xl p-3';

function ConflictCard({ openConflict }: { openConflict: IOpenConflict }): ReactNode {
    const { t } = useTranslation('sync');
    const { formatDateTime } = useFormatters();
    const { getFieldLabel, formatFieldValue } = useRecordLabels();
    const showErrorToast = useErrorToast();
    const restoreOther = useRecordMutation(buildRestoreOtherValues);
    const keepCurrent = useRecordMutation(buildKeepCurrentValues);
    const { conflict, table, names, differences } = openConflict;

    return (
        <Card testID="conflict">
            <RecordHeading table={table} names={names} icon={GitCompareArrows} tone="warning" />
            {differences.map(({ field, currentValue, otherValue }) => (
                <View key={field} className="gap-1.5">
                    <AppText variant="label">{getFieldLabel(field)}</AppText>
                    <View className="flex-row flex-wrap gap-2">
                        <LabeledValue
                            label={t('conflicts.currentValue')}
                            value={formatFieldValue(currentValue)}
                            className={`${VALUE_CLASSES} bg-surface-secondary`}
                        />
                        <LabeledValue
                            label={t('conflicts.otherValue', { time: formatDateTime(conflict.editedAt) })}
                            value={formatFieldValue(otherValue)}
                            className={`${VALUE_CLASSES} bg-warning-soft`}
                        />
                    </View>
                </View>
            ))}
            <View className="flex-row flex-wrap gap-2">
                <Button
                    variant="outline"
                    size="sm"
                    label={t('conflicts.keepCurrent')}
                    isBusy={keepCurrent.isPending}
                    onPress={() => keepCurrent.mutate(openConflict, { onError: showErrorToast })}
                    className="grow"
                />
                <Button
                    variant="secondary"
                    size="sm"
                    label={t('conflicts.restoreOther')}
                    isBusy={restoreOther.isPending}
                    onPress={() => restoreOther.mutate(openConflict, { onError: showErrorToast })}
                    className="grow"
                />
            </View>
        </Card>
    );
}

/** Without `rootId`, lists the conflicts of every record. Renders nothing when there are none. */
export function ConflictList({ rootId }: { rootId?: string }): ReactNode {
    const { t } = useTranslation('sync');
    const openConflicts = useOpenConflicts(rootId);

    if (openConflicts.length === 0) {
        return null;
    }
    return (
        <Section title={t('conflicts.title')} description={t('conflicts.description')}>
            <CappedList
                items={openConflicts}
                renderItem={(item) => <ConflictCard key={item.conflict.id} openConflict={item} />}
            />
        </Section>
    );
}
