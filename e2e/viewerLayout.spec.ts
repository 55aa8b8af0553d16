// Viewers and sheets on a small screen: zooming, resizing and the focus ring.

import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { buildPdfFields, seedAssignedResources, uploadFile } from '@/e2e/support/media';
import { seedAssignedQuiz, startPatientMode } from '@/e2e/support/patientMode';
import { openSheet } from '@/e2e/support/screens';
import { createTestPdf } from '@/test/support/mediaFiles';

/** A misplaced sheet starts at the expected position, so an assertion must wait for the animation to end. */
const SHEET_ANIMATION_TIMEOUT_MS = 600;
const GOLD = 'rgb(240, 183, 78)';

test('"Zoom in" enlarges a PDF page by half', async ({ page, clinician }) => {
    const pdf = buildPdfFields('Inhaler leaflet', await uploadFile(clinician, createTestPdf()));
    const { resources } = await clinician.seedRecords((seed) => seedAssignedResources(seed, [pdf]));
    await clinician.signIn(page);
    await page.goto(`/resources/${resources[0].id}`);
    await expect(page.getByText('Leaflet page 1')).toBeAttached();
    const getPageWidth = async () => (await page.locator('.pdf-page').boundingBox())!.width;
    const initialWidth = await getPageWidth();

    await getButton(page, 'Zoom in').click();

    await expect.poll(async () => (await getPageWidth()) / initialWidth).toBeCloseTo(1.5, 1);
});

test("a sheet's Save button stays in view after the window shrinks", async ({ page, clinician }) => {
    await clinician.signIn(page);
    await page.goto('/measures');
    await openSheet(page, 'Add measure');

    await page.setViewportSize({ width: 390, height: 420 });

    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test("a full-height sheet's button stays in view through repeated resizes", async ({ page, clinician }) => {
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
    await page.goto('/programmes/new');
    await openSheet(page, 'Add resources');

    for (const height of [420, 844, 420, 844, 420]) {
        await page.setViewportSize({ width: 390, height });
        await page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);

        await expect(getButton(page, 'Add')).toBeInViewport({ ratio: 1 });
    }
});

test('a tap above a sheet closes it', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await page.goto('/measures');
    await openSheet(page, 'Add measure');

    await page.mouse.click(200, 10);

    await expect(page.getByRole('dialog')).toBeHidden();
});

test("the focus ring is gold on Patient mode's teal greeting", async ({ page, clinician }) => {
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
    await startPatientMode(page);

    await getButton(page, 'Language and text').press('Tab');

    await expect(getButton(page, 'Exit Patient mode')).toHaveCSS('outline-color', GOLD);
});

test("on an upright tablet, a quiz's button follows its last option", async ({ page, clinician }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
    await startPatientMode(page);

    await getButton(page, 'Start: Anxiety basics').click();

    const buttonBox = (await getButton(page, 'Check answer').boundingBox())!;
    const optionBox = (await page.getByRole('radio', { name: 'Wrong answer' }).boundingBox())!;
    expect(buttonBox.y - (optionBox.y + optionBox.height)).toBeLessThan(buttonBox.height);
});
