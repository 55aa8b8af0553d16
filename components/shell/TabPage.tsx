// The page of a tab: the drawer's button in place of Back, and the clinician's avatar, which opens Settings.

import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Page, type IPageProps } from '@/components/ui/layout/Page';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

export function TabPage({ actions, ...pageProps }: Omit<IPageProps, 'leading' | 'backHref'>): ReactNode {
    const { t } = useTranslation('shell');
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    return (
        <Page
            leading={
                !isWide && (
                    <IconButton
                        icon={Menu}
                        label={t('openMenu')}
                        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                    />
                )
            }
            actions={actions}
            {...pageProps}
        />
    );
}
