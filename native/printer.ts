// Opens the phone's print dialog, which can also save a PDF.

import { printAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/services/printing/printPage';

/** iOS rejects with this code when the dialog is dismissed. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** iOS takes its margins from this option, and Android from the page's CSS. */
const MARGINS = {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
};

export async function printHtml(html: string): Promise<void> {
    try {
        await printAsync({ html, margins: MARGINS });
    } catch (error) {
        if ((error as { code?: string }).code !== DISMISSED_ERROR_CODE) {
            throw error;
        }
    }
}
