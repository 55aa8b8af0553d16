// Tells screen readers the language of an element's text. React Native has no such prop on Android.

import { Platform, type AccessibilityProps } from 'react-native';

import type { TLanguage } from '@/domain/languages';

type TLanguageProps = Pick<AccessibilityProps, 'accessibilityLanguage'> & { lang?: string };

/** iOS reads a pressable as one element, so a pressable needs these props itself. */
export function getLanguageProps(language: TLanguage | undefined): TLanguageProps {
    return Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };
}
