// Every route renders on a phone, with the demo clinic's records.

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { pushSeed } from '@/dev/seed/pushSeed';
import { launchSignedInApp, pressButton, TestPhone } from '@/test/phone/support/testPhone';
import { buildRouteCatalog, type IRouteEntry } from '@/test/support/routeCatalog';

const demo = buildDemoClinic(new Date());
const routeCatalog = buildRouteCatalog(demo);

async function expectScreen({ heading }: IRouteEntry) {
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
}

/** Goes back after each screen, which keeps the rendered tree small. */
async function expectScreensToRender(routeEntries: IRouteEntry[]) {
    for (const routeEntry of routeEntries) {
        await act(async () => router.navigate(routeEntry.url));
        await expectScreen(routeEntry);
        await act(async () => router.back());
    }
}

test('each public route renders', async () => {
    const phone = new TestPhone();

    await phone.launchApp();
    await expectScreen(routeCatalog.publicScreens.signIn);

    await phone.submitSignIn('ada@clinic.example');
    await expectScreen(routeCatalog.publicScreens.welcome);
});

test('each signed-in route renders', async () => {
    const { home, ...screensAboveHome } = routeCatalog.clinicianScreens;
    const { tasks, ...screensAboveTasks } = routeCatalog.patientModeScreens;
    const { clinician } = await launchSignedInApp();
    await act(() => pushSeed(clinician.http, demo));

    await expectScreen(home);
    await expectScreensToRender(Object.values(screensAboveHome));

    await act(async () => router.navigate(routeCatalog.patientModeEntry.url));
    await pressButton('Start Patient mode');
    await expectScreen(tasks);
    await expectScreensToRender(Object.values(screensAboveTasks));
});
