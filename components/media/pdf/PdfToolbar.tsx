// The bar under a PDF: the page number between Previous and Next, and any further controls.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface IPdfToolbarProps {
    pageNumber: number;
    pageCount: number;
    onPrevious: () => void;
    onNext: () => void;
    children?: ReactNode;
}

export function PdfToolbar({ pageNumber, pageCount, onPrevious, onNext, children }: IPdfToolbarProps): ReactNode {
    const { t } = useTranslation('media');
    return (
        <View className="flex-row items-center justify-center gap-1 border-t border-border px-3 py-1.5">
            <IconButton
                icon={ChevronUp}
                label={t('pdf.previousPage')}
                isDisabled={pageNumber <= 1}
                onPress={onPrevious}
            />
            <AppText variant="label" aria-live="polite" className="shrink text-center tabular-nums">
                {t('pdf.page', { pageNumber, pageCount })}
            </AppText>
            <IconButton
                icon={ChevronDown}
                label={t('pdf.nextPage')}
                isDisabled={pageNumber >= pageCount}
                onPress={onNext}
            />
            {children ? <View className="ml-auto flex-row gap-1">{children}</View> : null}
        </View>
    );
}
