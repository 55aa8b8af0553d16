// The bottom tab bar of the phone layout.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { TAB_DESTINATIONS } from '@/components/shell/destinations';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/styles/classNames';

interface ITabButtonProps {
    tab: (typeof TAB_DESTINATIONS)[number];
    isSelected: boolean;
    onSelect: (routeName: string) => void;
}

const TabButton = memo(function TabButton({ tab, isSelected, onSelect }: ITabButtonProps): ReactNode {
    const { t } = useTranslation('shell');
    const tone = isSelected ? 'accent' : 'muted';
    return (
        <Pressable
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab.routeName)}
            className="flex-1 items-center gap-0.5 pt-2 pb-1.5 active:opacity-70 web:-outline-offset-2"
        >
            <View
                className={mergeClassNames(
                    'shape-leaf h-[30px] w-[56px] items-center justify-center',
                    isSelected && 'bg-accent-soft',
                )}
            >
                <Icon icon={tab.icon} color={tone} size={22} />
            </View>
            <AppText
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className={isSelected ? 'font-bold' : undefined}
            >
                {t(`destinations.${tab.key}`)}
            </AppText>
        </Pressable>
    );
});

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
    const { t } = useTranslation('shell');
    const selectTab = useLatestCallback((routeName: string) => navigation.navigate(routeName));
    return (
        <View
            role="tablist"
            aria-label={t('navigation')}
            className="flex-row border-t border-border bg-surface px-safe pb-safe"
        >
            {TAB_DESTINATIONS.map((tab) => (
                <TabButton
                    key={tab.key}
                    tab={tab}
                    isSelected={state.routes[state.index].name === tab.routeName}
                    onSelect={selectTab}
                />
            ))}
        </View>
    );
}
