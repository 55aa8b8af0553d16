// Kenwell's name and purpose: a band above the form on a phone, and a column beside it on a wide screen.

import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

const FEATURES = [
    { key: 'teach', icon: BookOpenCheck },
    { key: 'lock', icon: LockKeyhole },
    { key: 'offline', icon: RefreshCw },
] as const;

function Wordmark(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2.5">
            <BrandMark size={32} color="brand-foreground" />
            <AppText variant="title" className="text-brand-foreground">
                {t('appName')}
            </AppText>
        </View>
    );
}

function FeatureList(): ReactNode {
    const { t } = useTranslation('auth');
    return (
        <View className="gap-6">
            {FEATURES.map(({ key, icon }) => (
                <View key={key} className="flex-row items-center gap-4">
                    <View className="shape-leaf size-11 items-center justify-center bg-brand-raised">
                        <Icon icon={icon} color="gold" />
                    </View>
                    <AppText className="flex-1 text-brand-muted">{t(`brand.features.${key}`)}</AppText>
                </View>
            ))}
        </View>
    );
}

export function BrandBand({ hasTagline }: { hasTagline: boolean }): ReactNode {
    const { t } = useTranslation('auth');
    const isPhone = useIsPhoneLayout();
    return (
        <View role="banner" className="rounded-br-[40px] bg-brand px-safe-offset-6">
            <View className={`w-full max-w-sm gap-8 self-center ${hasTagline ? 'pt-10 pb-9' : 'py-4'}`}>
                <Wordmark />
                {hasTagline && (
                    <AppText variant="display" className="text-brand-foreground">
                        {t('brand.tagline')}
                    </AppText>
                )}
                {hasTagline && !isPhone && <FeatureList />}
            </View>
        </View>
    );
}

export function BrandColumn(): ReactNode {
    const { t } = useTranslation('auth');
    return (
        <View role="banner" className="w-[42%] bg-brand py-safe pl-safe">
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-10 p-12">
                <Wordmark />
                <View className="max-w-md grow justify-center gap-6 pb-16">
                    <AppText variant="display" className="mb-3 text-4xl text-brand-foreground">
                        {t('brand.tagline')}
                    </AppText>
                    <FeatureList />
                </View>
            </ScrollView>
        </View>
    );
}
