// The session on a phone: Patient mode, the idle lock, and the timeout of a sign-in request.

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter } from 'react-native';

import { MINUTE_MS } from '@/domain/durations';
import { enterPin, fillField, launchSignedInApp, pressButton, TestPhone } from '@/test/phone/support/testPhone';

async function launchInPatientMode() {
    const { phone, clinician } = await launchSignedInApp();
    const visit = await clinician.seedRecords((seed) =>
        seed.addRecord('visits', { patientId: seed.addPatient().id, startedAt: seed.now.toISOString() }),
    );
    await act(() => phone.services.lockStore.enterPatientMode({ patientId: visit.patientId, visitId: visit.id }));
    await screen.findByRole('button', { name: 'Exit Patient mode' });
    return { phone, clinician };
}

async function setAppState(status) {
    const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

function querySettingsButton() {
    return screen.queryByRole('button', { name: /^Open settings/ });
}

beforeEach(() => AppState.addEventListener.mockClear());

test('Patient mode holds when a link restarts the app, and the PIN leads to Home', async () => {
    const { phone, clinician } = await launchInPatientMode();

    await phone.restartApp('/settings');
    await pressButton('Exit Patient mode');
    expect(screen).toHavePathname('/patient-mode');

    await enterPin(clinician.pin);
    await screen.findByRole('button', { name: /^Open settings/ });
    expect(screen).toHavePathname('/');
});

test("Android's Back leaves neither Patient mode nor the app", async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchInPatientMode();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen).toHavePathname('/patient-mode');
    expect(exitApp).not.toHaveBeenCalled();
});

test('after a 401 in Patient mode, Sign-in follows the PIN', async () => {
    const { phone, clinician } = await launchInPatientMode();
    phone.api.isUnauthorized = true;
    await act(() => phone.services.account.syncAccount());

    await pressButton('Exit Patient mode');
    await enterPin(clinician.pin);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a touch restarts the idle timeout', async () => {
    const { phone } = await launchSignedInApp();

    await phone.advanceTime(10 * MINUTE_MS);
    await fireEventAsync(querySettingsButton(), 'touchStart');
    await phone.advanceTime(10 * MINUTE_MS);
    expect(screen.queryByText('Kenwell is locked')).toBeNull();

    await phone.advanceTime(6 * MINUTE_MS);
    expect(screen.getByText('Kenwell is locked')).toBeOnTheScreen();
});

test('the app is covered in the background, and locked on returning after 15 minutes', async () => {
    const { clinician } = await launchSignedInApp();

    await setAppState('background');
    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
    await setAppState('active');
    expect(querySettingsButton()).toBeNull();

    await enterPin(clinician.pin);
    expect(await screen.findByRole('button', { name: /^Open settings/ })).toBeOnTheScreen();
});

test('a slow sign-in shows a spinner for 15 s, then an error and Retry', async () => {
    const phone = new TestPhone();
    phone.api.delayMs = 60_000;
    await phone.launchApp();
    await fillField('E-mail address', 'ana@clinic.example');
    await pressButton('Sign in with e-mail');

    await phone.advanceTime(14_000);
    expect(screen.getByRole('button', { name: 'Sign in with e-mail' })).toBeBusy();

    await phone.advanceTime(1_100);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
