// The card of one task. The next one is larger and has the screen's only filled button.

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type TIcon } from '@/components/ui/Icon';
import type { TLanguage } from '@/domain/languages';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { TTone } from '@/styles/tones';

interface ITaskCardFrameProps {
    icon: TIcon;
    tone?: TTone;
    title: string;
    titleLanguage?: TLanguage;
    detail: string;
    /** Shown on the next task only. */
    description: string;
    descriptionLanguage?: TLanguage;
    badges?: ReactNode;
    isNext: boolean;
    actionLabel: string;
    /** Absent for a task that cannot be opened again. */
    onPress?: () => void;
}

export function TaskCardFrame({
    icon,
    tone,
    title,
    titleLanguage,
    detail,
    description,
    descriptionLanguage,
    badges,
    isNext,
    actionLabel,
    onPress,
}: ITaskCardFrameProps): ReactNode {
    const { t } = useTranslation();
    const isNarrow = useLayoutSize() === 'narrow';
    const isPhone = useIsPhoneLayout();
    const badgeRow = badges ? <View className="flex-row flex-wrap gap-1.5 pt-2.5">{badges}</View> : null;
    const summary = (
        <View>
            <View className="flex-row items-center gap-3">
                {!isNarrow && (
                    <View className="self-start">
                        <IconTile icon={icon} tone={tone} size="lg" />
                    </View>
                )}
                <View className="flex-1">
                    <AppText variant="heading" language={titleLanguage}>
                        {title}
                    </AppText>
                    <AppText tone="muted">{detail}</AppText>
                    {!isPhone && badgeRow}
                </View>
                {!isNext && onPress && <Icon icon={ChevronRight} size={24} />}
            </View>
            {isPhone && badgeRow}
        </View>
    );
    if (!isNext || !onPress) {
        return <Card onPress={onPress}>{summary}</Card>;
    }
    return (
        <Card className="gap-4 border-2 border-accent">
            {summary}
            {description ? (
                <AppText variant="large" language={descriptionLanguage} numberOfLines={4}>
                    {description}
                </AppText>
            ) : null}
            <Button
                size="lg"
                icon={ArrowRight}
                label={actionLabel}
                accessibilityLabel={t('fields.labelWithValue', { label: actionLabel, value: title })}
                onPress={onPress}
            />
        </Card>
    );
}
