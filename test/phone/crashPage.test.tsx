// The page that replaces the app when a screen throws.

import { fireEvent, screen } from '@testing-library/react-native';

import { launchSignedInApp } from '@/test/phone/support/testPhone';

jest.mock('@/components/patients/AddPatientScreen', () => ({
    AddPatientScreen: () => {
        throw new Error('AddPatientScreen failed to render.');
    },
}));

test('the crash page leads to Home from a screen that always throws', async () => {
    await launchSignedInApp();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    fireEvent.press(await screen.findByRole('button', { name: 'Add patient' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
