// The main job at a desk, with Tab, Enter, Space and typing as the only input.

import type { Locator } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { expectHomeCounts } from '@/e2e/support/patientMode';

const MAX_TAB_COUNT = 60;

test.use({ viewport: { width: 1280, height: 800 } });

async function focusWithTab(control: Locator) {
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
        if (await control.evaluate((element) => element === document.activeElement)) {
            return;
        }
        await control.page().keyboard.press('Tab');
    }
    throw new Error(`${control} did not receive the focus within ${MAX_TAB_COUNT} Tab presses`);
}

async function activateControl(control: Locator, key = 'Enter') {
    await focusWithTab(control);
    await control.page().keyboard.press(key);
}

async function typeText(field: Locator, text: string) {
    await focusWithTab(field);
    await field.page().keyboard.type(text);
}

test('a clinician can teach a patient by keyboard alone', async ({ page, server, clinician }) => {
    const getTextbox = (name: string) => page.getByRole('textbox', { name });
    await clinician.seedRecords((seed) => {
        const questions = [{ prompt: 'What helps?', options: ['Slow breathing', 'Coffee'], correctIndex: 0 }];
        seed.addQuiz(seed.addDisorder(), { questions });
    });

    await test.step('sign in', async () => {
        await page.goto('/');
        await typeText(getTextbox('E-mail address'), clinician.email);
        await page.keyboard.press('Enter');
        await getTextbox('8-digit code').waitFor();
        await typeText(getTextbox('8-digit code'), server.getSignInCode(clinician.email));
    });

    await test.step('add a patient', async () => {
        await activateControl(getButton(page, 'Add patient'));
        await typeText(getTextbox('First name'), 'Maya');
        await typeText(getTextbox('Last name'), 'Okafor');
        await typeText(getTextbox('Date of birth'), '04/12/1988');
        await activateControl(getButton(page, 'Save'));
    });

    await test.step('assign a disorder and its quiz', async () => {
        await activateControl(getButton(page, 'Add disorder'));
        await activateControl(page.getByRole('radio', { name: 'Generalized anxiety' }), 'Space');
        await activateControl(getButton(page, 'Assign activity/resource'));
        await activateControl(page.getByRole('checkbox', { name: 'Anxiety basics' }), 'Space');
        await activateControl(getButton(page, /^Assign 1/));
    });

    await test.step('take the quiz in Patient mode', async () => {
        await activateControl(getButton(page, 'Start Patient mode'));
        await activateControl(getButton(page, 'Start: Anxiety basics'));
        await activateControl(page.getByRole('radio', { name: 'Coffee' }), 'Space');
        await activateControl(getButton(page, 'Check answer'));
        await activateControl(getButton(page, 'See my score'));
        await activateControl(getButton(page, 'Done'));
        await activateControl(getButton(page, 'Exit Patient mode'));
        await typeText(getTextbox('Enter your PIN'), clinician.pin);
    });

    await test.step('record the teach-back', async () => {
        await activateControl(getButton(page, /1 missed/));
        await activateControl(page.getByRole('radio', { name: 'Explained it back' }), 'Space');
        await activateControl(getButton(page, 'Done'));
    });

    await expectHomeCounts(page, { activeCount: 0, completedCount: 1 });
    await expect.poll(() => clinician.fetchRecords('teachBackPoints')).toMatchObject([{ outcome: 'explained_back' }]);
});
