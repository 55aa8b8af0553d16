import { addDays, toCalendarDate } from '@/domain/dates';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline } from '@/e2e/support/network';
import { chooseMenuAction, getPatientRow, getSection, openProfile, saveSheet } from '@/e2e/support/profile';

async function submitPatientForm(page, firstName, lastName, dob) {
    await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
    await page.getByRole('textbox', { name: 'Last name' }).fill(lastName);
    await page.getByRole('textbox', { name: 'Date of birth' }).fill(dob);
    await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 1: a new account shows "No patients yet", and Add patient leads to the form', async ({
    page,
    clinician,
}) => {
    await clinician.signIn(page);
    await expect(page.getByText('No patients yet')).toBeVisible();
    await page.getByRole('button', { name: 'Add patient' }).click();
    await expect(page.getByRole('textbox', { name: 'First name' })).toBeVisible();
});

test('acceptance 2: a future date of birth is refused inline, and the corrected one opens the Profile', async ({
    page,
    clinician,
}) => {
    await clinician.signIn(page);
    await page.getByRole('button', { name: 'Add patient' }).click();
    await submitPatientForm(page, 'Rui', 'Costa', addDays(toCalendarDate(new Date()), 2));
    await expect(page.getByRole('textbox', { name: 'Date of birth' })).toHaveAccessibleDescription(/future/);
    expect(await clinician.fetchRecords('patients')).toEqual([]);

    await submitPatientForm(page, 'Rui', 'Costa', '03/01/1980');
    await expect(page.getByRole('heading', { name: 'Rui Costa' })).toBeVisible();
    await expect.poll(() => clinician.fetchRecords('patients')).toMatchObject([{ dob: '1980-03-01' }]);
});

test('acceptance 7: an offline edit shows pending, then synced, and reaches a second device', async ({
    page,
    clinician,
    openDevice,
}) => {
    await clinician.seedRecords((seed) => seed.addPatient());
    const secondPage = await openDevice();
    for (const device of [page, secondPage]) {
        await clinician.signIn(device);
        await openProfile(device, 'Maya Okafor');
    }

    await goOffline(page);
    await page.getByRole('button', { name: 'Edit details' }).click();
    await saveSheet(page, { Notes: 'Prefers mornings' });
    await expect(page.getByRole('img', { name: 'Pending' })).toBeVisible();

    await goOnline(page);
    await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible();
    await expect(getSection(secondPage, 'Details')).toContainText('Prefers mornings');
});

test('acceptance 9: an assignment due yesterday shows the Overdue badge, and its patient under the filter', async ({
    page,
    clinician,
}) => {
    const today = toCalendarDate(new Date());
    await clinician.seedRecords((seed) => {
        const quiz = seed.addQuiz(seed.addDisorder());
        seed.assignResource(seed.addPatient(), quiz, addDays(today, -1));
        seed.assignResource(seed.addPatient({ firstName: 'Rui', lastName: 'Costa' }), quiz, today);
    });
    await clinician.signIn(page);
    await expect(getPatientRow(page, 'Maya Okafor')).toContainText('Overdue');
    await expect(getPatientRow(page, 'Rui Costa')).not.toContainText('Overdue');

    await page.getByRole('radio', { name: 'Overdue' }).click();
    await expect(getPatientRow(page, 'Rui Costa')).toBeHidden();
    await expect(getPatientRow(page, 'Maya Okafor')).toBeVisible();
});

test('the same name and birth date warns, and offers the existing patient', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addPatient({ firstName: 'Rui', lastName: 'Costa', dob: '1972-03-29' }));
    await clinician.signIn(page);
    await page.getByRole('button', { name: 'Add patient' }).click();
    await submitPatientForm(page, 'rui', 'costa', '1972-03-29');
    await page.getByRole('button', { name: 'Open existing patient' }).click();

    await expect(page.getByRole('heading', { name: 'Rui Costa', exact: true })).toBeVisible();
    expect(await clinician.fetchRecords('patients')).toHaveLength(1);
});

test('search finds unusual names, which show as they were typed', async ({ page, clinician }) => {
    const namesByQuery = { nunez: "D'Arcy-Núñez", 司: '司马', smith: '=1+1 Smith', 'lee ana': '<b>Lee' };
    await clinician.seedRecords((seed) =>
        Object.values(namesByQuery).map((lastName) => seed.addPatient({ firstName: 'Ana', lastName })),
    );
    await clinician.signIn(page);
    await page.getByRole('tab', { name: 'Client' }).click();

    for (const [query, lastName] of Object.entries(namesByQuery)) {
        await page.getByRole('searchbox').fill(query);
        await expect(getPatientRow(page, 'Ana')).toHaveCount(1);
        await expect(getPatientRow(page, 'Ana')).toContainText(`Ana ${lastName}`);
    }
});

test('a birth date entered in Auckland is the same date in Honolulu', async ({ clinician, openDevice }) => {
    const aucklandPage = await openDevice({ timezoneId: 'Pacific/Auckland' });
    await clinician.signIn(aucklandPage);
    await aucklandPage.getByRole('button', { name: 'Add patient' }).click();
    await submitPatientForm(aucklandPage, 'Kai', 'Parata', '2016-03-01');

    const honoluluPage = await openDevice({ timezoneId: 'Pacific/Honolulu' });
    await clinician.signIn(honoluluPage);
    await openProfile(honoluluPage, 'Kai Parata');
    await expect(getSection(honoluluPage, 'Details')).toContainText('March 1, 2016');
});

test('Undo restores a deleted patient with their assignments', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.assignResource(seed.addPatient(), seed.addQuiz(seed.addDisorder())));
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');
    await chooseMenuAction(page.locator('body'), 'Delete patient');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No patients yet')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(getPatientRow(page, 'Maya Okafor')).toContainText('1 active · 0 completed');
});

test('the Profile tab offers a picker, and then keeps the patient opened last', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addPatient());
    await clinician.signIn(page);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('Choose a patient')).toBeVisible();
    await openProfile(page, 'Maya Okafor');

    await page.reload();
    await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});

test('Home keeps only a window of its rows while a Profile covers it', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        for (let index = 100; index < 200; index += 1) {
            seed.addPatient({ firstName: 'Patient', lastName: String(index) });
        }
    });
    await clinician.signIn(page);
    await openProfile(page, 'Patient 100');
    await expect(getSection(page, 'History')).toBeVisible();

    expect(await page.getByLabel('Start Patient mode for').count()).toBeLessThan(30);
});
