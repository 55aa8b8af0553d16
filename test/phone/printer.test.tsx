// The phone's printer, against the outcomes that expo-print's native module produces.

import nativePrintModule from 'expo-print/build/ExponentPrint';

import { printHtml } from '@/native/printer';

jest.mock('expo-print/build/ExponentPrint', () => ({ print: jest.fn() }));

function rejectNextPrint(code) {
    nativePrintModule.print.mockRejectedValueOnce(Object.assign(new Error('Printing failed'), { code }));
}

test('the page is sent to the print dialog with margins', async () => {
    await printHtml('<p>Handout</p>');

    expect(nativePrintModule.print).toHaveBeenLastCalledWith({
        html: '<p>Handout</p>',
        margins: { top: 45, right: 45, bottom: 45, left: 45 },
    });
});

test('dismissing the print dialog is not a failure', async () => {
    rejectNextPrint('ERR_PRINT_INCOMPLETE');

    await expect(printHtml('<p>Handout</p>')).resolves.toBeUndefined();
});

test('a failed print job is a failure', async () => {
    rejectNextPrint('ERR_PRINTING_JOB_FAILED');

    await expect(printHtml('<p>Handout</p>')).rejects.toThrow('Printing failed');
});
