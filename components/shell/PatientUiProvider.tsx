// Renders Patient mode, with its sheets, dialogs and toasts, in the patient's language and text size.

import type { ReactNode } from 'react';

import { LanguageProvider } from '@/components/ui/LanguageProvider';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { TextSizeProvider, type TTextSize } from '@/components/ui/TextSizeProvider';
import type { TLanguage } from '@/domain/languages';

interface IPatientUiProviderProps {
    language: TLanguage;
    textSize: TTextSize;
    children: ReactNode;
}

export function PatientUiProvider({ language, textSize, children }: IPatientUiProviderProps): ReactNode {
    return (
        <LanguageProvider language={language}>
            <TextSizeProvider textSize={textSize}>
                <OverlayProvider>{children}</OverlayProvider>
            </TextSizeProvider>
        </LanguageProvider>
    );
}
