// Patient mode: its lock, the quiz and exercise runners, and the patient's own settings.

import { addQuizAttempt } from '@/dev/seed/careRecords';
import { buildWithdrawals } from '@/domain/assignments/assign';
import { buildUpdate } from '@/domain/records';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import { goOffline, goOnline } from '@/e2e/support/network';
import {
    answerQuestions,
    checkAnswer,
    exitPatientMode,
    expectHomeCounts,
    seedAssignedQuiz,
    startPatientMode,
    THREE_OF_FOUR_CORRECT,
} from '@/e2e/support/patientMode';
import { failStorageWrites } from '@/e2e/support/storage';

let seeded: ReturnType<typeof seedAssignedQuiz>;

test.beforeEach(async ({ page, clinician }) => {
    seeded = await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
});

async function fetchScores(clinician) {
    return (await clinician.fetchRecords('activityResults')).map((result) => result.scorePct);
}

async function openQuiz(page) {
    await startPatientMode(page);
    await getButton(page, 'Start: Anxiety basics').click();
}

/** Leaves the sheet open. */
async function chooseSpanish(page) {
    await getButton(page, 'Language and text').click();
    await page.getByRole('radio', { name: 'Español' }).click();
    await expect(getButton(page, 'Listo')).toBeVisible();
}

test('acceptance 4: three of four correct scores 75%, passes and earns the Silver badge', async ({
    page,
    clinician,
}) => {
    await openQuiz(page);

    await answerQuestions(page, ['Right answer', 'Right answer', 'Right answer']);
    await expect(getVisibleText(page, '3 points')).toBeVisible();
    await expect(getVisibleText(page, 'Streak 3')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '75');
    await checkAnswer(page, 'Wrong answer');
    await expect(getVisibleText(page, 'The answer is: Right answer')).toBeInViewport();
    await getButton(page, 'See my score').click();

    await expect(getVisibleText(page, '75%')).toBeVisible();
    await expect(getVisibleText(page, 'Passed')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Silver badge' })).toBeVisible();
    await expect.poll(() => fetchScores(clinician)).toEqual([75]);
});

test('acceptance 5: completing one of two resources, even offline, updates Home and History', async ({
    page,
    clinician,
}) => {
    await clinician.seedRecords((seed) => seed.assignResource(seeded.patient, seed.addExercise(seeded.disorder)));
    await expectHomeCounts(page, { activeCount: 2, completedCount: 0 });
    await goOffline(page);

    await openQuiz(page);
    await answerQuestions(page, THREE_OF_FOUR_CORRECT);
    await getButton(page, 'Done').click();
    await exitPatientMode(page, clinician.pin);

    await expectHomeCounts(page, { activeCount: 1, completedCount: 1 });
    await getButton(page, /1 active · 1 completed/).click();
    await expect(page.getByRole('region', { name: 'History' })).toContainText('Anxiety basics');
    await goOnline(page);
    await expect.poll(() => clinician.fetchRecords('historyEvents')).toMatchObject([{ kind: 'activity_completed' }]);
});

test('acceptance 6: five wrong PINs lock the exit for 60 s, and no other patient is visible', async ({
    page,
    clinician,
}) => {
    const otherAssignment = await clinician.seedRecords((seed) => {
        const otherPatient = seed.addPatient({ firstName: 'Tomas', lastName: 'Lindgren' });
        return seed.assignResource(otherPatient, seed.addArticle(seeded.disorder, { title: 'Plan for Tomas' }));
    });
    await expect(getButton(page, 'Start Patient mode for Tomas Lindgren')).toBeVisible();
    await startPatientMode(page);

    await getButton(page, 'Exit Patient mode').click();
    const pinField = page.getByRole('textbox', { name: 'Enter your PIN' });
    for (const remainingAttempts of ['4 tries', '3 tries', '2 tries', '1 try']) {
        await pinField.fill('0000');
        await expect(page.getByText(`Wrong PIN. ${remainingAttempts} left.`)).toBeVisible();
    }
    await pinField.fill('0000');
    await expect(page.getByRole('timer')).toContainText(/Locked\. Try again in (60|5\d) s\./);
    await expect(pinField).toBeHidden();

    await page.goto(`/patients/${otherAssignment.patientId}`);
    await expect(page.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
    await expect(page.locator('body')).not.toContainText('Tomas');
    await page.goto(`/patient-mode/${otherAssignment.id}`);
    await expect(page.getByRole('heading', { name: "This isn't on your list" })).toBeVisible();
    await expect(page.locator('body')).not.toContainText('Tomas');

    const secondTab = await page.context().newPage();
    await secondTab.goto('/clients');
    await getButton(secondTab, 'Use this tab').click();
    await expect(secondTab.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
    await expect(secondTab.locator('body')).not.toContainText('Tomas');
});

test('an exercise completes online, and again offline across a reload', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.assignResource(seeded.patient, seed.addExercise(seeded.disorder)));
    const firstStep = page.getByRole('checkbox', { name: 'Breathe in' });
    const secondStep = page.getByRole('checkbox', { name: 'Breathe out' });
    await startPatientMode(page);
    await getButton(page, /Slow breathing/).click();
    await firstStep.click();
    await secondStep.click();
    await expect.poll(() => fetchScores(clinician)).toEqual([100]);

    await goOffline(page);
    await getButton(page, 'Do it again').click();
    await firstStep.click();
    await getButton(page, 'Back').click();
    await getButton(page, /Slow breathing/).click();
    await expect(firstStep).toBeChecked();
    await page.reload();
    await secondStep.click();
    await expect(page.getByRole('heading', { name: 'You did every step' })).toBeVisible();

    await goOnline(page);
    await expect.poll(() => fetchScores(clinician)).toEqual([100, 100]);
});

test('an unfinished quiz resumes at its next question', async ({ page }) => {
    await openQuiz(page);
    await answerQuestions(page, ['Right answer', 'Right answer']);

    await getButton(page, 'Back').click();
    await getButton(page, 'Continue: Anxiety basics').click();

    await expect(page.getByRole('heading', { name: 'Sample question 3' })).toBeVisible();
    await expect(getVisibleText(page, '2 points')).toBeVisible();
});

test('a quiz edited and withdrawn on another device mid-attempt is scored as the patient saw it', async ({
    page,
    clinician,
}) => {
    await openQuiz(page);
    await answerQuestions(page, ['Right answer', 'Right answer']);

    const editPulled = page.waitForResponse(
        async (response) => response.url().includes('/sync?') && (await response.text()).includes('Edited question'),
    );
    await clinician.seedRecords((seed) => {
        const lastQuestion = seed.getRecord('questions', seeded.quiz.itemIds[3]);
        const questionEdit = buildUpdate('questions', lastQuestion, { prompt: 'Edited question', correctIndex: 1 });
        seed.applyBuilder(() => [questionEdit, ...buildWithdrawals([seeded.assignment])], undefined);
    });
    await editPulled;
    await answerQuestions(page, ['Right answer', 'Right answer']);

    await expect.poll(() => fetchScores(clinician)).toEqual([100]);
    expect(await clinician.fetchRecords('assignments')).toMatchObject([{ status: 'completed', deleted: false }]);
});

test('a result that the device fails to store is shown as unsaved and can be saved again', async ({
    page,
    clinician,
}) => {
    await openQuiz(page);
    await answerQuestions(page, ['Right answer', 'Right answer', 'Right answer']);

    const restoreStorageWrites = await failStorageWrites(page);
    await answerQuestions(page, ['Wrong answer']);
    await expect(getVisibleText(page, /This wasn't saved/)).toBeVisible();
    await expect(getButton(page, 'Done')).toBeHidden();
    await restoreStorageWrites();
    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'Done')).toBeVisible();
    await expect.poll(() => fetchScores(clinician)).toEqual([75]);
});

test("a patient's language, text size and calm setting apply at once", async ({ page }) => {
    await startPatientMode(page);

    await getButton(page, 'Language and text').click();
    await page.getByRole('switch', { name: 'Calm mode' }).click();
    await page.getByRole('radio', { name: 'Largest' }).click();
    await page.getByRole('radio', { name: 'Español' }).click();
    await getButton(page, 'Listo').click();
    await getButton(page, 'Empezar: Anxiety basics').click();

    await expect(getVisibleText(page, 'Right answer')).toHaveCSS('font-size', '26px');
    await expect(getVisibleText(page, 'Solo en inglés')).toBeVisible();
    await expect(getVisibleText(page, /puntos|Racha/)).toHaveCount(0);
});

test("a patient's text size and calm setting are kept, and their preferred language is unchanged", async ({
    page,
    clinician,
}) => {
    await startPatientMode(page);

    await chooseSpanish(page);
    await page.getByRole('switch').click();
    await page.getByRole('radio').last().click();

    await expect
        .poll(() => clinician.fetchRecords('patients'))
        .toMatchObject([{ preferredLanguage: 'en', textSize: 'largest', isCalmMode: true }]);
});

test('the language that a patient chose survives a reload', async ({ page }) => {
    await startPatientMode(page);
    await chooseSpanish(page);

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Hola, Maya' })).toBeVisible();
});

test('the language that a patient chose ends with Patient mode', async ({ page, clinician }) => {
    await startPatientMode(page);
    await chooseSpanish(page);
    await getButton(page, 'Listo').click();

    await exitPatientMode(page, clinician.pin);
    await startPatientMode(page);

    await expect(page.getByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
});

test('an untranslated quiz is tagged as English inside the Spanish interface', async ({ page }) => {
    await startPatientMode(page);
    await chooseSpanish(page);
    await getButton(page, 'Listo').click();

    await getButton(page, 'Empezar: Anxiety basics').click();
    await checkAnswer(page, 'Right answer');

    for (const text of ['Anxiety basics', 'Sample question 1', 'Right answer']) {
        await expect(getVisibleText(page, text).and(page.locator(':lang(en)'))).toBeVisible();
    }
    await expect(getVisibleText(page, 'Respuesta correcta').and(page.locator(':lang(es)'))).toBeVisible();
});

test('an untranslated question in a review says which language it is in', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const patient = seed.addPatient({ firstName: 'Lucía', lastName: 'Vega', preferredLanguage: 'es' });
        addQuizAttempt(seed, seed.assignResource(patient, seeded.quiz), 3);
    });
    await startPatientMode(page, 'Lucía Vega');

    await getButton(page, 'Empezar: Repaso breve').click();

    await expect(page.getByRole('heading', { name: 'Sample question 4' })).toBeVisible();
    await expect(getVisibleText(page, 'Solo en inglés')).toBeVisible();
});

test("a clinician's preview changes no status and writes no result", async ({ page, clinician }) => {
    await expectHomeCounts(page, { activeCount: 1, completedCount: 0 });
    await page.goto(`/resources/${seeded.quiz.id}`);

    await answerQuestions(page, THREE_OF_FOUR_CORRECT);
    await expect(page.getByRole('heading', { name: 'Silver badge' })).toBeVisible();

    await page.goto('/');
    await expectHomeCounts(page, { activeCount: 1, completedCount: 0 });
    expect(await fetchScores(clinician)).toEqual([]);
    expect(await clinician.fetchRecords('assignments')).toMatchObject([{ status: 'assigned' }]);
});
