// The branded frame of the screens that show no patient data: Sign-in, Welcome and the lock screen.

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { withUniwind } from 'uniwind';

import { BrandBand, BrandColumn } from '@/components/auth/BrandPanel';
import { AppText } from '@/components/ui/AppText';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

/** Room between the focused field and the keyboard for an error and the submit button. */
const KEYBOARD_CLEARANCE = 140;

const FormScrollView = withUniwind(KeyboardAwareScrollView);

interface IAuthLayoutProps {
    title: string;
    description?: string;
    /** Limits a description that holds a name, which could otherwise push a PIN pad off the screen. */
    descriptionLineCount?: number;
    /** A narrow layout omits the tagline, to leave the form room. */
    hasTagline?: boolean;
    /** Centres the title and description, above a PIN pad. */
    isCentered?: boolean;
    children: ReactNode;
}

export function AuthLayout({
    title,
    description,
    descriptionLineCount,
    hasTagline = false,
    isCentered = false,
    children,
}: IAuthLayoutProps): ReactNode {
    const isWide = useIsWideLayout();
    const isPhone = useIsPhoneLayout();
    const isNarrow = useLayoutSize() === 'narrow';
    const textClassName = isCentered ? 'text-center' : undefined;

    return (
        <View className={`flex-1 bg-background ${isWide ? 'flex-row' : ''}`}>
            {isWide ? (
                <BrandColumn />
            ) : (
                <View className="bg-brand pt-safe">
                    <StatusBar style="light" />
                </View>
            )}
            <View className="flex-1">
                <FormScrollView
                    bottomOffset={KEYBOARD_CLEARANCE}
                    bounces={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="grow"
                >
                    {!isWide && <BrandBand hasTagline={hasTagline && !isNarrow} />}
                    <View
                        role="main"
                        className={`grow px-safe-offset-6 pt-7 pb-safe-offset-7 ${isPhone ? '' : 'justify-center'}`}
                    >
                        <View className="w-full max-w-sm gap-5 self-center">
                            <View className="gap-1.5">
                                <AppText variant="title" headingLevel={1} className={textClassName}>
                                    {title}
                                </AppText>
                                {description ? (
                                    <AppText
                                        tone="muted"
                                        numberOfLines={descriptionLineCount}
                                        className={textClassName}
                                    >
                                        {description}
                                    </AppText>
                                ) : null}
                            </View>
                            {children}
                        </View>
                    </View>
                </FormScrollView>
            </View>
        </View>
    );
}
