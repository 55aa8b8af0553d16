// The number of taps from Home to the most frequent tasks. Text is typed, since `fill` would focus without a tap.

import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { seedAssignedQuiz, startPatientMode } from '@/e2e/support/patientMode';
import { openProfile, saveSheet } from '@/e2e/support/profile';
import { startTapCounter } from '@/e2e/support/tapCounter';

test.beforeEach(async ({ page, clinician }) => {
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
});

test('recording an assessment with a new title takes at most 4 taps', async ({ page, clinician }) => {
    const getTapCount = await startTapCounter(page);

    await openProfile(page, 'Maya Okafor');
    await getButton(page, 'Add assessment').click();
    await page.getByRole('textbox', { name: 'Title' }).click();
    await page.keyboard.type('Pain');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Score' })).toBeFocused();
    await page.keyboard.type('6');
    await saveSheet(page);

    await expect.poll(() => clinician.fetchRecords('assessments')).toMatchObject([{ title: 'Pain', score: 6 }]);
    expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('starting Patient mode takes at most 2 taps', async ({ page }) => {
    const getTapCount = await startTapCounter(page);

    await startPatientMode(page);

    await expect(page.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
    expect(await getTapCount()).toBeLessThanOrEqual(2);
});
