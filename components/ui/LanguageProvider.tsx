// Renders a subtree in one language, and tells screen readers which.

import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { getLanguageProps } from '@/components/ui/languageProps';
import type { TLanguage } from '@/domain/languages';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';

export function LanguageProvider({ language, children }: { language: TLanguage; children: ReactNode }): ReactNode {
    return (
        <I18nextProvider i18n={I18N_BY_LANGUAGE[language]}>
            <View className="flex-1" {...getLanguageProps(language)}>
                {children}
            </View>
        </I18nextProvider>
    );
}
