// The drawer's content: the mark and every top-level destination.

import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { usePathname, useRouter } from 'expo-router';
import { memo, useDeferredValue, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
    DESTINATION_GROUPS,
    getActiveHref,
    TAB_DESTINATIONS,
    type TDestination,
} from '@/components/shell/destinations';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';
import { InertView } from '@/components/ui/InertView';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useModalBehavior } from '@/hooks/ui/useModalBehavior';
import type { IModalBehaviorOptions } from '@/hooks/ui/useModalBehavior.types';
import { mergeClassNames } from '@/styles/classNames';

interface IDrawerButtonProps {
    destination: TDestination;
    isActive: boolean;
    onSelect: (destination: TDestination) => void;
}

interface IDestinationListProps extends Pick<IDrawerButtonProps, 'onSelect'> {
    activeHref: string;
}

function isTabPath(pathname: string): boolean {
    return TAB_DESTINATIONS.some((tab) => tab.href === pathname);
}

const DrawerButton = memo(function DrawerButton({ destination, isActive, onSelect }: IDrawerButtonProps): ReactNode {
    const { t } = useTranslation('shell');
    return (
        <Pressable
            role="button"
            aria-current={isActive ? 'page' : undefined}
            onPress={() => onSelect(destination)}
            className={mergeClassNames(
                'shape-leaf min-h-11 flex-row items-center gap-3 px-3 py-2 hover:bg-brand-raised active:bg-brand-raised web:-outline-offset-2 web:outline-gold',
                isActive && 'bg-brand-raised',
            )}
        >
            <Icon icon={destination.icon} color={isActive ? 'gold' : 'brand-muted'} />
            <AppText className={isActive ? 'flex-1 font-semibold text-brand-foreground' : 'flex-1 text-brand-muted'}>
                {t(`destinations.${destination.key}`)}
            </AppText>
        </Pressable>
    );
});

const DestinationList = memo(function DestinationList({ activeHref, onSelect }: IDestinationListProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerClassName="px-3 pb-4">
            <View className="flex-row items-center gap-2.5 px-3 pt-6 pb-2">
                <BrandMark size={28} color="brand-foreground" />
                <AppText variant="title" className="shrink text-brand-foreground">
                    {t('appName')}
                </AppText>
            </View>
            {DESTINATION_GROUPS.map((destinations, index) => (
                <View
                    key={destinations[0].key}
                    className={mergeClassNames('gap-1 py-3', index > 0 && 'border-t border-brand-raised')}
                >
                    {destinations.map((destination) => (
                        <DrawerButton
                            key={destination.key}
                            destination={destination}
                            isActive={destination.href === activeHref}
                            onSelect={onSelect}
                        />
                    ))}
                </View>
            ))}
        </ScrollView>
    );
});

/** Mounted while the drawer covers the page, which makes it behave like any other modal layer. */
function OpenDrawerBehavior(options: Omit<IModalBehaviorOptions, 'isCovered'>): ReactNode {
    useModalBehavior({ ...options, isCovered: false });
    return null;
}

export function DrawerMenu({ navigation }: Pick<DrawerContentComponentProps, 'navigation'>): ReactNode {
    const { t } = useTranslation('shell');
    const router = useRouter();
    const pathname = usePathname();
    const menuRef = useRef<View>(null);
    const isWide = useIsWideLayout();
    const isOpen = useDrawerStatus() === 'open';
    // The page renders first: a closed drawer mounts its list after it, and the highlight follows a navigation.
    const isListMounted = useDeferredValue(true, isWide);
    const activeHref = useDeferredValue(getActiveHref(pathname));

    const openDestination = useLatestCallback(({ href }: TDestination): void => {
        navigation.closeDrawer();
        if (href === pathname) {
            return;
        }
        if (isTabPath(pathname)) {
            router.navigate(href);
        } else {
            // Returns to `href` if it is in the stack and otherwise replaces the page, so the stack stays shallow.
            router.dismissTo(href);
        }
    });

    return (
        <InertView isInert={!isWide && !isOpen} className="flex-1 bg-brand py-safe pl-safe">
            <View
                ref={menuRef}
                role="navigation"
                aria-label={t('navigation')}
                tabIndex={-1}
                className="flex-1 web:outline-none"
            >
                {isListMounted && <DestinationList activeHref={activeHref} onSelect={openDestination} />}
            </View>
            {isOpen && !isWide && <OpenDrawerBehavior dialogRef={menuRef} onDismiss={() => navigation.closeDrawer()} />}
        </InertView>
    );
}
