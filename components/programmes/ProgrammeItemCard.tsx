// One resource in the programme editor: when it is due, whether it repeats, and its position.

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch, type UseFieldArrayReturn, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TProgrammeDraft, TProgrammeValues } from '@/components/programmes/programmeDraft';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormNumberField, FormSwitch } from '@/components/ui/form/FormFields';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { getResourceFormat } from '@/domain/resources/format';
import { useRecord } from '@/hooks/records/useRecord';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

interface IProgrammeItemCardProps {
    control: UseFormReturn<TProgrammeDraft, unknown, TProgrammeValues>['control'];
    itemArray: UseFieldArrayReturn<TProgrammeDraft, 'items'>;
    index: number;
}

export function ProgrammeItemCard({ control, itemArray, index }: IProgrammeItemCardProps): ReactNode {
    const { t } = useTranslation(['programmes', 'common']);
    const { fields, move, remove } = itemArray;
    const resource = useRecord('resources', fields[index].resourceId);
    const isRepeating = useWatch({ control, name: `items.${index}.isRepeating` });
    const isNarrow = useLayoutSize() === 'narrow';
    const title = resource?.title ?? '';
    return (
        <Card role="group" aria-label={title}>
            <View className="-mr-2 flex-row items-center gap-3">
                {resource && !isNarrow && <ResourceFormatIcon format={getResourceFormat(resource)} />}
                <AppText variant="strong" className="flex-1">
                    {title}
                </AppText>
                <ActionMenu
                    title={title}
                    actions={[
                        index > 0 && {
                            label: t('editor.moveUp'),
                            icon: ArrowUp,
                            onPress: () => move(index, index - 1),
                        },
                        index < fields.length - 1 && {
                            label: t('editor.moveDown'),
                            icon: ArrowDown,
                            onPress: () => move(index, index + 1),
                        },
                        {
                            label: t('common:actions.remove'),
                            icon: Trash,
                            isDestructive: true,
                            onPress: () => remove(index),
                        },
                    ]}
                />
            </View>
            <WrappingColumns minColumnWidth={240} className="items-end gap-x-8 gap-y-2">
                <FormNumberField
                    control={control}
                    name={`items.${index}.dueAfterDays`}
                    label={t('editor.dueAfterDays')}
                    keypad="integer"
                />
                <FormSwitch control={control} name={`items.${index}.isRepeating`} label={t('editor.isRepeating')} />
            </WrappingColumns>
            {isRepeating && (
                <WrappingColumns minColumnWidth={128} className="gap-x-8">
                    {(['repeatEveryDays', 'occurrenceCount'] as const).map((name) => (
                        <FormNumberField
                            key={name}
                            control={control}
                            name={`items.${index}.${name}`}
                            label={t(`editor.${name}`)}
                            keypad="integer"
                        />
                    ))}
                </WrappingColumns>
            )}
        </Card>
    );
}
