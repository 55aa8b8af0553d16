// The bar under a PDF: the page number between Previous and Next, and the zoom buttons.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@/components/media/pdf/pdfLayout';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useMaxPinnedFontScale } from '@/hooks/ui/useMaxPinnedFontScale';

const ZOOM_STEP = 1.5;

interface IPdfToolbarProps {
    pageNumber: number;
    pageCount: number;
    /** 1 fits the page's width. */
    zoom: number;
    onPrevious: () => void;
    onNext: () => void;
    onZoom: (zoom: number) => void;
}

export function PdfToolbar({ pageNumber, pageCount, zoom, onPrevious, onNext, onZoom }: IPdfToolbarProps): ReactNode {
    const { t } = useTranslation('media');
    const isNarrow = useLayoutSize() === 'narrow';
    const maxFontScale = useMaxPinnedFontScale();
    const zoomInAction = {
        icon: ZoomIn,
        label: t('pdf.zoomIn'),
        isDisabled: zoom >= MAX_ZOOM,
        onPress: (): void => onZoom(Math.min(zoom * ZOOM_STEP, MAX_ZOOM)),
    };
    return (
        <View className="flex-row items-center border-t border-border py-1.5 pr-3 pl-1">
            <View className="shrink flex-row items-center">
                <IconButton
                    icon={ChevronUp}
                    label={t('pdf.previousPage')}
                    isDisabled={pageNumber <= 1}
                    onPress={onPrevious}
                />
                <AppText
                    variant="label"
                    aria-live="polite"
                    maxFontSizeMultiplier={maxFontScale}
                    className="shrink text-center tabular-nums"
                >
                    {t('pdf.page', { pageNumber, pageCount })}
                </AppText>
                <IconButton
                    icon={ChevronDown}
                    label={t('pdf.nextPage')}
                    isDisabled={pageNumber >= pageCount}
                    onPress={onNext}
                />
            </View>
            <View className="ml-auto flex-row items-center gap-1">
                <IconButton
                    variant="secondary"
                    icon={ZoomOut}
                    label={t('pdf.zoomOut')}
                    isDisabled={zoom <= MIN_ZOOM}
                    onPress={() => onZoom(Math.max(zoom / ZOOM_STEP, MIN_ZOOM))}
                />
                {isNarrow ? (
                    <IconButton variant="secondary" {...zoomInAction} />
                ) : (
                    <Button variant="secondary" size="sm" {...zoomInAction} />
                )}
            </View>
        </View>
    );
}
