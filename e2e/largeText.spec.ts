// Every route on a small phone, with the browser's font size setting at 200%.

import type { Page } from '@playwright/test';

import { addStarterTopic } from '@/dev/seed/starterTopics';
import { deriveStarterId } from '@/domain/starter/starterResources';
import { expect, test } from '@/e2e/support/fixtures';
import { listLayoutFaults } from '@/e2e/support/layoutFaults';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import { answerQuestions, seedAssignedQuiz, startPatientMode, THREE_OF_FOUR_CORRECT } from '@/e2e/support/patientMode';
import { checkEveryRoute } from '@/e2e/support/routeTraversal';

const DOUBLED_FONT_SIZE_PX = 32;

test.use({ viewport: { width: 360, height: 740 } });

test.beforeEach(async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: DOUBLED_FONT_SIZE_PX } });
});

async function expectNoLayoutFaults(page: Page, screenName: string) {
    expect.soft(await listLayoutFaults(page), screenName).toEqual([]);
}

test('body text follows the font size setting', async ({ page }) => {
    await page.goto('/sign-in');

    await expect(page.getByText("We'll e-mail you a code.")).toHaveCSS('font-size', `${DOUBLED_FONT_SIZE_PX}px`);
});

test('Sign-in shows its button without scrolling', async ({ page }) => {
    await page.goto('/sign-in');

    await expect(getButton(page, 'Sign in with e-mail')).toBeInViewport({ ratio: 1 });
});

test('no screen overflows the viewport or clips its text', async ({ page, server }) => {
    await checkEveryRoute(page, server, expectNoLayoutFaults);
});

test('a quiz result shows its score without scrolling', async ({ page, clinician }) => {
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
    await startPatientMode(page);
    await getButton(page, 'Start: Anxiety basics').click();

    await answerQuestions(page, THREE_OF_FOUR_CORRECT);

    await expect(getVisibleText(page, '75%')).toBeInViewport({ ratio: 1 });
});

test("the Assign sheet's fields scroll away with its list", async ({ page, clinician }) => {
    const patient = await clinician.seedRecords((seed) => {
        addStarterTopic(seed, 'depression');
        return seed.addPatient();
    });
    await clinician.signIn(page);
    await page.goto(`/patients/${patient.id}`);
    await getButton(page, 'Assign activity/resource').click();

    await page.getByRole('checkbox').first().hover();
    await page.mouse.wheel(0, 600);

    await expect(page.getByRole('searchbox', { name: 'Search resources' })).not.toBeInViewport();
});

test("a programme's patient list stays in view beside a validation error", async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        seed.addPatient();
        seed.addPatient({ firstName: 'Zoe', lastName: 'Young' });
        addStarterTopic(seed, 'depression');
    });
    await clinician.signIn(page);
    await page.goto(`/programmes/${deriveStarterId('depression', 'programme')}`);
    await getButton(page, 'Assign to patients').click();

    await getButton(page, 'Assign').click();

    await expect(page.getByText('Tick at least one patient below.')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /Maya Okafor/ })).toBeInViewport();
});

test("a PIN reset shows its whole keypad at the patient's largest text size", async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        seed.assignResource(seed.addPatient({ textSize: 'largest' }), seed.addQuiz(seed.addDisorder()));
    });
    await clinician.signIn(page);
    await startPatientMode(page);
    await getButton(page, 'Exit Patient mode').click();
    await getButton(page, 'Forgot your PIN?').click();

    await getButton(page, 'Send code').click();

    await expect(getVisibleText(page, 'Choose a 4-digit PIN')).toBeInViewport();
    await expect(getButton(page, '0')).toBeInViewport({ ratio: 1 });
});
