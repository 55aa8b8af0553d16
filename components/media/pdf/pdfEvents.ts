// Turns a PDF renderer's events into progress and failures, on phones and in the browser.

import type { TMediaFailure } from '@/components/media/viewer.types';
import type { IProgressReporter } from '@/services/media/progressReporter';

/** A PDF that was left at its end reopens at its start. */
export function reportPdfPosition(reporter: IProgressReporter, pageNumber: number, isAtEnd: boolean): void {
    reporter.updateProgress({ pageNumber: isAtEnd ? 1 : pageNumber });
    if (isAtEnd) {
        reporter.reportCompletion();
    }
}

/** react-native-pdf gives no error code. Its message and that of pdf.js both mention the password. */
export function getPdfFailure(error: unknown): TMediaFailure {
    return /password/i.test(String(error)) ? 'pdf_password' : 'pdf_damaged';
}
