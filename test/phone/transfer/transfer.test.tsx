// Import and export through the phone's picker, file system and share sheet, with Expo's own TextDecoder.

import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { pickDocument } from '@/native/documentPicker';
import { contentsByUri, File } from '@/test/phone/support/mocks/fileClasses';
import { launchSignedInApp, pressButton } from '@/test/phone/support/testPhone';
import { buildWorkbook } from '@/test/support/workbooks';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../support/mocks/fileClasses'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///cache/DocumentPicker/copy';

function setPickedFile(content: Uint8Array) {
    contentsByUri.set(PICKED_URI, Uint8Array.from(content));
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ name: 'caseload', uri: PICKED_URI, lastModified: 0 }],
    });
}

async function openScreen(path: string) {
    const app = await launchSignedInApp();
    await act(async () => router.push(path));
    return app;
}

beforeEach(() => {
    contentsByUri.clear();
    jest.mocked(shareAsync).mockClear();
    File.downloadFileAsync.mockReset().mockImplementation(async (_url, file) => file.write('zip'));
});

describe('import', () => {
    test('picking measures the copy and does not read it', async () => {
        setPickedFile(new Uint8Array(12));
        const readBytes = jest.spyOn(File.prototype, 'bytes');

        expect(await pickDocument(['video/*'])).toMatchObject({ status: 'picked', file: { sizeBytes: 12 } });
        expect(readBytes).not.toHaveBeenCalled();
    });

    test('a copy that an interrupted import left is deleted at the next start', async () => {
        setPickedFile(new Uint8Array(12));

        await launchSignedInApp();

        expect(contentsByUri.has(PICKED_URI)).toBe(false);
    });

    test('a workbook is imported offline, and its copy is deleted', async () => {
        const { phone } = await openScreen('/transfer/import');
        await phone.setOnline(false);
        setPickedFile(
            buildWorkbook({
                Patients: [
                    ['Name', 'DOB'],
                    ['Ana Núñez', { value: 29_040, format: 'dd/mm/yyyy' }],
                ],
            }),
        );

        await pressButton('Choose a file');
        await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
        await pressButton('Continue');
        expect(await screen.findByRole('checkbox', { name: /Ana Núñez/ })).toBeChecked();
        await pressButton('Confirm');

        expect(await screen.findByText('1 patient added')).toBeVisible();
        expect(contentsByUri.has(PICKED_URI)).toBe(false);
    });

    test('text that is not UTF-8 is refused', async () => {
        await openScreen('/transfer/import');
        setPickedFile(Buffer.from('Name,DOB\nAna Núñez,1979-07-24', 'latin1'));

        await pressButton('Choose a file');

        expect(await screen.findByText(/isn't saved as UTF-8/)).toBeVisible();
    });

    test('refused access says how to allow it', async () => {
        await openScreen('/transfer/import');
        jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Permission Denial'));

        await pressButton('Choose a file');

        expect(await screen.findByText(/Allow access to files/)).toBeVisible();
    });
});

describe('export', () => {
    test('the patient list is written to a file and shared', async () => {
        const { clinician } = await openScreen('/transfer');
        await clinician.seedRecords((seed) => seed.addPatient({ lastName: 'Núñez' }));

        await pressButton(/Patient list/);

        await waitFor(() => expect(shareAsync).toHaveBeenCalled());
        const [sharedUri] = jest.mocked(shareAsync).mock.calls[0];
        expect(String(contentsByUri.get(sharedUri))).toContain('"Núñez"');
    });

    test('the archive is downloaded to disk with the token in a header only', async () => {
        const { phone } = await openScreen('/transfer');

        await pressButton(/Download everything/);

        await waitFor(() => expect(shareAsync).toHaveBeenCalled());
        expect(File.downloadFileAsync).toHaveBeenCalledWith('https://kenwell.test/account/archive', expect.any(File), {
            headers: { Authorization: `Bearer ${phone.services.getToken()}` },
            idempotent: true,
        });
    });

    test('a failed download is reported and leaves no partial file', async () => {
        await openScreen('/transfer');
        File.downloadFileAsync.mockImplementation(async (_url, file) => {
            file.write('partial');
            throw new Error('unexpected end of stream');
        });

        await pressButton(/Download everything/);

        expect(await screen.findByText(/The download didn't finish/)).toBeVisible();
        expect(contentsByUri.size).toBe(0);
    });

    test('an archive that finishes while the phone is locked is shared only once it is unlocked', async () => {
        const { phone } = await openScreen('/transfer');
        const lockState = phone.services.lockStore.state;
        const download = { finish: () => {} };
        File.downloadFileAsync.mockReturnValue(new Promise<void>((resolve) => (download.finish = resolve)));
        await pressButton(/Download everything/);
        await waitFor(() => expect(File.downloadFileAsync).toHaveBeenCalled());

        await act(async () => lockState.setState({ isIdleLocked: true }));
        await act(async () => download.finish());
        expect(shareAsync).not.toHaveBeenCalled();

        await act(async () => lockState.setState({ isIdleLocked: false }));
        expect(shareAsync).toHaveBeenCalled();
    });
});
