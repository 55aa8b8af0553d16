// Renders the real routes, providers and services on a mocked device, with the in-memory API injected.

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import type { IServices } from '@/hooks/useServices';
import { createPlatform } from '@/native/platform';
import { createServices } from '@/providers/createServices';
import { getDeviceServices } from '@/providers/deviceServices';
import { loadSignedInModule } from '@/providers/signedInRoute';
import { setNetworkConnected } from '@/test/phone/support/mocks/netInfoModule';
import { createTestClinician, type TTestClinician } from '@/test/support/testClinician';

jest.mock('@/providers/deviceServices', () => ({ getDeviceServices: jest.fn() }));

let runningServices: IServices | null = null;

async function closeApp() {
    if (runningServices) {
        await runningServices.sessionStore.stop();
        runningServices = null;
    }
}

afterEach(async () => {
    await act(closeApp);
    jest.clearAllTimers();
    jest.useRealTimers();
});

export async function pressButton(name: string | RegExp) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string | RegExp, text: string) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string) {
    for (const digit of pin) {
        await pressButton(digit);
    }
}

export class TestPhone {
    readonly api = new MemoryApi();

    get services() {
        return runningServices!;
    }

    /** Creates an account with a name and a PIN on the API. It does not sign in on this phone. */
    async createClinician(): Promise<TTestClinician> {
        const clinician = await createTestClinician({
            url: process.env.EXPO_PUBLIC_API_URL,
            adapter: this.api.adapter,
            getSignInCode: (email) => this.api.accounts.getCode(email)!,
        });
        return { ...clinician, seedRecords: async (addRecords) => await act(() => clinician.seedRecords(addRecords)) };
    }

    async launchApp(initialUrl = '/') {
        const { createClinicianServices } = await loadSignedInModule();
        runningServices = createServices({
            platform: createPlatform(),
            httpAdapter: this.api.adapter,
            createClinicianServices: (context) => createClinicianServices(context, this.api.createChangeFeed),
        });
        jest.mocked(getDeviceServices).mockReturnValue(runningServices);
        renderRouter('app', { initialUrl });
        await this.advanceTime(0);
    }

    /** Builds new services on the same storage, as after the app was closed. */
    async restartApp(initialUrl = '/') {
        screen.unmount();
        await closeApp();
        await this.launchApp(initialUrl);
    }

    /** Starts on Sign-in. A new address continues to Welcome, and a known one to Home. */
    async submitSignIn(email: string) {
        await fillField('E-mail address', email);
        await pressButton('Sign in with e-mail');
        await screen.findByLabelText('8-digit code');
        await fillField('8-digit code', this.api.accounts.getCode(email)!);
    }

    async setOnline(isOnline: boolean) {
        this.api.isOffline = !isOnline;
        await act(async () => setNetworkConnected(isOnline));
    }

    /** Moves the fake clock, and runs the timers that become due. */
    async advanceTime(durationMs: number) {
        await act(() => jest.advanceTimersByTimeAsync(durationMs));
    }
}

/** Signs a new clinician in through the screens, and ends on Home. */
export async function launchSignedInApp() {
    const phone = new TestPhone();
    const clinician = await phone.createClinician();
    await phone.launchApp();
    await phone.submitSignIn(clinician.email);
    await screen.findByRole('button', { name: /^Open settings/ });
    return { phone, clinician };
}
