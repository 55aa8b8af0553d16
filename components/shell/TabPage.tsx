// The page of a tab: the drawer's button in place of Back, and the clinician's avatar, which opens Settings.

import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useRouter } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Page, type IPageProps } from '@/components/ui/layout/Page';
import { useClinician } from '@/hooks/session/useClinician';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { getInitials } from '@/services/formatting/initials';

function SettingsAvatar(): ReactNode {
    const { t } = useTranslation('shell');
    const router = useRouter();
    const { displayName } = useClinician();
    return (
        <Pressable
            role="button"
            aria-label={t('openSettings', { initials: getInitials(displayName) })}
            onPress={() => router.navigate('/settings')}
            className="min-h-11 min-w-11 items-center justify-center rounded-xl hover:opacity-90 active:opacity-70"
        >
            <Avatar name={displayName} size="sm" variant="solid" />
        </Pressable>
    );
}

export function TabPage({ actions, ...pageProps }: Omit<IPageProps, 'leading' | 'backHref'>): ReactNode {
    const { t } = useTranslation('shell');
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    return (
        <Page
            width="wide"
            leading={
                !isWide && (
                    <IconButton
                        icon={Menu}
                        label={t('openMenu')}
                        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                    />
                )
            }
            actions={
                <>
                    {actions}
                    <SettingsAvatar />
                </>
            }
            {...pageProps}
        />
    );
}
