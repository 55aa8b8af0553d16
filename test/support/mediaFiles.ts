// Videos and PDFs for tests. The videos show a seconds counter on a plain background, except `no-picture`, which has
// only a silent audio track.

import { readFileSync } from 'node:fs';
import path from 'node:path';

/** No password produces these check values, so a reader asks for one. */
const ENCRYPTION_ENTRIES = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >> /ID [<01> <01>]`;

const LATIN_FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';

/** pdf.js fetches character maps to read text in this font. ASCII text has the same bytes in its encoding. */
export const JAPANESE_FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /90ms-RKSJ-H
    /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /DW 500
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 >> >>] >>`;

export function readTestVideo(name: '3-seconds' | '100-seconds' | 'no-picture' = '3-seconds') {
    return readFileSync(path.resolve('test/support/videos', `${name}.webm`));
}

/** Creates a PDF of US Letter pages. Page N shows "Leaflet page N", and the whole page is a link to another host. */
export function createTestPdf({ pageCount = 1, isPasswordProtected = false, font = LATIN_FONT } = {}) {
    const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
    const getPageObjectNumber = (pageNumber: number) => 1 + 2 * pageNumber;
    const pageReferences = pageNumbers.map((pageNumber) => `${getPageObjectNumber(pageNumber)} 0 R`);
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        `<< /Type /Pages /Count ${pageCount} /Kids [${pageReferences.join(' ')}] >>`,
        ...pageNumbers.flatMap((pageNumber) => {
            const content = `BT /F1 36 Tf 72 680 Td (Leaflet page ${pageNumber}) Tj ET`;
            return [
                `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${getPageObjectNumber(pageNumber) + 1} 0 R
                /Resources << /Font << /F1 ${font} >> >>
                /Annots [<< /Subtype /Link /Rect [0 0 612 792] /A << /S /URI /URI (https://clinic.example/) >> >>] >>`,
                `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
            ];
        }),
    ];

    let body = '%PDF-1.4\n';
    let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${isPasswordProtected ? ENCRYPTION_ENTRIES : ''} >>`;
    return Buffer.from(`${body}${crossReferences}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}

/** Appends zero bytes to `content` until it is `sizeBytes` long. */
export function padFile(content: Buffer, sizeBytes: number) {
    return Buffer.concat([content], sizeBytes);
}

/** Builds the body of `POST /media`. */
export function createUploadForm(content: Buffer, id?: string) {
    const form = new FormData();
    if (id !== undefined) {
        form.append('id', id);
    }
    form.append('file', new Blob([content]), 'upload');
    return form;
}
