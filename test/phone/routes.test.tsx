// Every route renders on a phone, with the demo clinic's records.

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { pushSeed } from '@/dev/seed/pushSeed';
import { launchSignedInApp, pressButton, TestPhone } from '@/test/phone/support/testPhone';
import { buildRouteTour, type ITourScreen } from '@/test/support/routeTour';

const demo = buildDemoClinic(new Date());
const tour = buildRouteTour(demo);

async function expectScreen({ heading }: ITourScreen) {
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
}

/** Goes back after each screen, which keeps the rendered tree small. */
async function expectScreensToRender(tourScreens: ITourScreen[]) {
    for (const tourScreen of tourScreens) {
        await act(async () => router.navigate(tourScreen.url));
        await expectScreen(tourScreen);
        await act(async () => router.back());
    }
}

test('each public route renders', async () => {
    const phone = new TestPhone();

    await phone.launchApp();
    await expectScreen(tour.publicScreens.signIn);

    await phone.submitSignIn('ada@clinic.example');
    await expectScreen(tour.publicScreens.welcome);
});

test('each signed-in route renders', async () => {
    const { home, ...screensAboveHome } = tour.clinicianScreens;
    const { tasks, ...screensAboveTasks } = tour.patientModeScreens;
    const { clinician } = await launchSignedInApp();
    await act(() => pushSeed(clinician.http, demo));

    await expectScreen(home);
    await expectScreensToRender(Object.values(screensAboveHome));

    await act(async () => router.navigate(tour.patientModeEntry.url));
    await pressButton('Start Patient mode');
    await expectScreen(tasks);
    await expectScreensToRender(Object.values(screensAboveTasks));
});
