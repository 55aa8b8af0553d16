// Shows which record a conflict or a refused edit is about.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile, type TIcon } from '@/components/ui/Icon';
import type { TTableName } from '@/domain/tables';

interface IRecordHeadingProps {
    table: TTableName;
    names: string[];
    icon: TIcon;
    tone: 'warning' | 'danger';
}

export function RecordHeading({ table, names, icon, tone }: IRecordHeadingProps): ReactNode {
    const { t } = useTranslation('sync');
    const [title, ...details] = [...names, t(`tables.${table}`)];

    return (
        <View className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
                <AppText variant="strong" headingLevel={3}>
                    {title}
                </AppText>
                {details.length > 0 && (
                    <AppText variant="small" tone="muted">
                        {details.join(' · ')}
                    </AppText>
                )}
            </View>
        </View>
    );
}
