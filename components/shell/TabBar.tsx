// The bottom tab bar of the phone layout.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { TAB_DESTINATIONS } from '@/components/shell/destinations';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/styles/classNames';

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
    const { t } = useTranslation('shell');
    return (
        <View
            role="tablist"
            aria-label={t('navigation')}
            className="flex-row border-t border-border bg-surface px-safe pb-safe"
        >
            {TAB_DESTINATIONS.map((tab) => {
                const isSelected = state.routes[state.index].name === tab.routeName;
                const tone = isSelected ? 'accent' : 'muted';
                return (
                    <Pressable
                        key={tab.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(tab.routeName)}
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
            })}
        </View>
    );
}
