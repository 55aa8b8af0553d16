// What the clinician does with a patient's education on Profile: correcting a result, and printing a handout.

import { addQuizAttempt, addTreatmentPlan } from '@/dev/seed/careRecords';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { goOffline } from '@/e2e/support/network';
import { seedAssignedQuiz } from '@/e2e/support/patientMode';
import { capturePrintedHtml } from '@/e2e/support/print';

test('an attempt marked as entered in error stays visible and leaves the scores', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const { assignment } = seedAssignedQuiz(seed);
        addQuizAttempt(seed, assignment, 2);
        seed.now = new Date();
        addQuizAttempt(seed, assignment, 4);
    });
    await clinician.signIn(page);
    await getButton(page, /^Maya Okafor/).click();
    const assignmentRow = page
        .getByRole('region', { name: 'Assignments' })
        .getByRole('button', { name: /^Anxiety basics/ });
    await expect(assignmentRow).toContainText('100%');

    await assignmentRow.click();
    await getButton(page, 'Mark as entered in error').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as entered in error' }).click();

    await expect(getButton(page, /^Attempt 2/)).toContainText('Entered in error');
    await getButton(page, 'Close').click();
    await expect(assignmentRow).toContainText('50%');
    await expect(page.getByRole('img', { name: 'First score 50%, Best score 50%' })).toBeVisible();
});

test("a handout prints offline, in the patient's language, with only what was chosen", async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const patient = seed.addPatient({ preferredLanguage: 'es' });
        const disorder = seed.addDisorder();
        const translations = {
            es: { title: 'La preocupación', articleMarkdown: 'La preocupación tiene tratamiento.' },
        };
        seed.assignResource(patient, seed.addArticle(disorder, { translations }));
        seed.assignResource(patient, seed.addExercise(disorder));
        addTreatmentPlan(seed, patient, { goals: 'Dormir siete horas' });
    });
    await clinician.signIn(page);
    await getButton(page, /^Maya Okafor/).click();
    await goOffline(page);

    await getButton(page, 'More actions: Maya Okafor').click();
    await getButton(page, /^Take-home handout/).click();
    await page.getByRole('checkbox', { name: 'Slow breathing' }).click();
    const printedHtml = await capturePrintedHtml(page, () => getButton(page, 'Print or save as PDF').click());

    expect(printedHtml).toContain('Su guía para llevar a casa');
    expect(printedHtml).toContain('La preocupación tiene tratamiento.');
    expect(printedHtml).toContain('Dormir siete horas');
    expect(printedHtml).not.toContain('Slow breathing');
});
