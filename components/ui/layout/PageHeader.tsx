// The slim bar at the top of a page, and the page's title in the browser.

import type { Href } from 'expo-router';
import Head from 'expo-router/head';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText, getTitleVariant } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { DetailPaneContext } from '@/components/ui/layout/SplitLayout';
import type { TLanguage } from '@/domain/languages';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

export interface IPageHeaderProps {
    title: string;
    titleLanguage?: TLanguage;
    subtitle?: string;
    /** Replaces `title` in the browser's tab and history. Required when `title` names a patient. */
    documentTitle?: string;
    /** Where Back leads when there is no history. The default is Home. */
    backHref?: Href;
    /** Replaces the Back button. Null removes it. */
    leading?: ReactNode;
    actions?: ReactNode;
    /** Uses a small title on a phone, to leave the height to a viewer. */
    isCompact?: boolean;
}

export function PageHeader({
    title,
    titleLanguage,
    subtitle,
    documentTitle = title,
    backHref,
    leading,
    actions,
    isCompact = false,
}: IPageHeaderProps): ReactNode {
    const { t } = useTranslation();
    const goBack = useGoBack(backHref);
    const isPhone = useIsPhoneLayout();
    const isDetailPane = useContext(DetailPaneContext);
    const backButton = !isDetailPane && <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={goBack} />;
    const leadingControl = leading === undefined ? backButton : leading;
    return (
        <View className="min-h-15 flex-row items-center gap-1 px-4 py-2">
            {Platform.OS === 'web' && !isDetailPane && (
                <Head>
                    <title>{t('documentTitle', { title: documentTitle })}</title>
                </Head>
            )}
            {leadingControl ? <View className="-ml-2.5">{leadingControl}</View> : null}
            <View className="flex-1">
                <AppText
                    variant={isCompact && isPhone ? 'strong' : getTitleVariant(title)}
                    headingLevel={isDetailPane ? 2 : 1}
                    language={titleLanguage}
                    numberOfLines={4}
                    maxFontSizeMultiplier={1.4}
                >
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {actions ? (
                <View className="-mr-1 max-w-[65%] flex-row flex-wrap items-center justify-end gap-1.5">{actions}</View>
            ) : null}
        </View>
    );
}
