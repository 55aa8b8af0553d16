import { addAppointment, addAssessment, addQuizAttempt } from '@/dev/seed/careRecords';
import { toCalendarDate } from '@/domain/dates';
import { DAY_MS } from '@/domain/durations';
import { expect, test } from '@/e2e/support/fixtures';
import { chooseMenuAction, getSection, openProfile, saveSheet } from '@/e2e/support/profile';

test('a weekly series warns of an overlap, and keeps its time after the clocks change', async ({
    clinician,
    openDevice,
}) => {
    await clinician.seedRecords((seed) => {
        seed.addPatient();
        const otherPatient = seed.addPatient({ firstName: 'Rui', lastName: 'Costa' });
        addAppointment(seed, otherPatient, { startsAt: '2040-03-13T09:15:00-04:00', durationMin: 30 });
    });
    // The clocks go forward here on 11 March 2040.
    const page = await openDevice({ timezoneId: 'America/New_York' });
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');

    await page.getByRole('button', { name: 'Add appointment' }).click();
    await page.getByRole('textbox', { name: 'Date' }).fill('2040-03-06');
    await page.getByLabel('Time').fill('09:00');
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await expect(page.getByRole('dialog')).toContainText(/Overlaps another appointment.*Rui Costa/);
    await saveSheet(page, { 'Number of appointments': '2' });

    await expect(getSection(page, 'Appointments')).toContainText(/Mar 6, 2040, 9:00\sAM.*Mar 13, 2040, 9:00\sAM/);
});

test('Home asks for the outcome of an old appointment, until it has one', async ({ page, clinician }) => {
    const startsAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
    await clinician.seedRecords((seed) => addAppointment(seed, seed.addPatient(), { startsAt, durationMin: 30 }));
    await clinician.signIn(page);

    await getSection(page, 'Mark done or missed').getByRole('button', { name: 'Missed' }).click();
    await expect(getSection(page, 'Mark done or missed')).toBeHidden();
    await expect.poll(() => clinician.fetchRecords('appointments')).toMatchObject([{ status: 'missed' }]);
});

test('a plan whose review date has come shows on Home', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addPatient());
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');
    await page.getByRole('button', { name: 'Edit treatment plan' }).click();
    await saveSheet(page, { Goals: 'Sleep seven hours', 'Review date': toCalendarDate(new Date()) });

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getSection(page, 'Plans due for review')).toContainText('Maya Okafor');
});

test('History shows all five kinds of event', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const patient = seed.addPatient();
        addQuizAttempt(seed, seed.assignResource(patient, seed.addQuiz(seed.addDisorder())), 3);
        addAppointment(seed, patient, { startsAt: new Date(Date.now() + DAY_MS).toISOString(), durationMin: 30 });
        addAssessment(seed, patient, { title: 'Pain', score: 4 });
    });
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');
    await page.getByRole('button', { name: 'Add disorder' }).click();
    await page.getByRole('dialog').getByText('Generalized anxiety').click();
    await page.getByRole('button', { name: 'Edit treatment plan' }).click();
    await saveSheet(page, { Goals: 'Sleep seven hours' });

    for (const text of [
        'Disorder assigned',
        'Completed quiz',
        'Treatment plan updated',
        'Appointment scheduled',
        'Assessment recorded',
    ]) {
        await expect(getSection(page, 'History')).toContainText(text);
    }
});

test('a disorder is resolved and reopened', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.assignDisorder(seed.addPatient(), seed.addDisorder()));
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');
    const section = getSection(page, 'Disorders');

    await chooseMenuAction(section, 'Mark resolved');
    await expect(section).toContainText('Resolved');
    await chooseMenuAction(section, 'Reopen');
    await expect(section).not.toContainText('Resolved');
});

test('assigning several resources skips the one already open, and says so', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const disorder = seed.addDisorder();
        seed.addQuiz(disorder, { title: 'Second quiz' });
        seed.assignResource(seed.addPatient(), seed.addQuiz(disorder));
    });
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');

    await page.getByRole('button', { name: 'Assign activity/resource' }).click();
    await page.getByRole('checkbox', { name: 'Anxiety basics' }).click();
    await page.getByRole('checkbox', { name: 'Second quiz' }).click();
    await page.getByRole('button', { name: 'Assign 2 resources' }).click();

    await expect(page.getByText('Assigned 1 resource. 1 was already assigned with this due date.')).toBeVisible();
    await expect.poll(() => clinician.fetchRecords('assignments')).toHaveLength(2);
});

test('a withdrawn assignment leaves the Profile', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.assignResource(seed.addPatient(), seed.addQuiz(seed.addDisorder())));
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');

    await chooseMenuAction(getSection(page, 'Assignments'), 'Withdraw');
    await expect(getSection(page, 'Assignments')).toContainText('Nothing assigned yet');
});
