// The main job through the screens alone: teach a patient, and see who understood what.

import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { localizeRecord } from '@/domain/resources/content';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import { goOffline, goOnline } from '@/e2e/support/network';
import {
    answerQuestions,
    checkAnswer,
    exitPatientMode,
    expectHomeCounts,
    startPatientMode,
} from '@/e2e/support/patientMode';
import { expectHome, signInToHome, submitSignIn } from '@/e2e/support/signIn';
import { startTapCounter } from '@/e2e/support/tapCounter';

const PIN = '2468';
const MAX_TAP_COUNT = 15;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function fillTextboxes(scope: Page | Locator, textByLabel: Record<string, string>) {
    for (const [name, text] of Object.entries(textByLabel)) {
        await scope.getByRole('textbox', { name, exact: true }).fill(text);
    }
}

async function fillNewPatient(page: Page) {
    await getButton(page, 'Add patient').click();
    await fillTextboxes(page, { 'First name': 'Lucía', 'Last name': 'Vega', 'Date of birth': '1984-06-09' });
}

/** Starts on Profile. */
async function assignDisorderAndQuiz(page: Page, quizTitle: string) {
    await getButton(page, 'Add disorder').click();
    await page.getByRole('radio', { name: /^Asthma/ }).click();
    await getButton(page, 'Assign activity/resource').click();
    await page.getByRole('checkbox', { name: quizTitle }).click();
    await getButton(page, /^Assign 1/).click();
}

test('a patient is taught offline, and a second browser shows the result once the network returns', async ({
    page,
    server,
    openDevice,
}) => {
    const email = `${randomUUID()}@clinic.example`;
    const secondPage = await openDevice();

    await test.step('sign in for the first time, then in a second browser', async () => {
        await page.goto('/');
        await submitSignIn(page, server, email);
        await fillTextboxes(page, { 'Display name': 'Dr. Ada Reyes' });
        await getButton(page, 'Continue').click();
        await fillTextboxes(page, { 'Choose a 4-digit PIN': PIN, 'Repeat the PIN': PIN });
        await expectHome(page);
        await signInToHome(secondPage, server, email);
        await goOffline(page);
    });

    await test.step('add a patient', async () => {
        await fillNewPatient(page);
        await getButton(page, 'Save').click();
        await expect(getButton(page, 'Start Patient mode')).toBeVisible();
        await getButton(page, 'Back').click();
    });

    await test.step('create a disorder with a quiz', async () => {
        await page.getByRole('tab', { name: 'Disorder' }).click();
        await getButton(page, 'New disorder').click();
        await fillTextboxes(page, { Name: 'Asthma', Category: 'Lungs' });
        await getButton(page, 'Save').click();
        await getButton(page, 'Add resource').click();
        await fillTextboxes(page, {
            Title: 'Asthma basics',
            'Question 1': 'What helps in an attack?',
            'Option 1': 'An inhaler',
            'Option 2': 'Lying down',
        });
        await page.getByRole('radio', { name: 'Correct answer: Option 1' }).click();
        await getButton(page, 'Save').click();
        await expect(getButton(page, 'Assign to patient')).toBeVisible();
        await getButton(page, 'Back').click();
    });

    await test.step('assign both', async () => {
        await page.getByRole('tab', { name: 'Home' }).click();
        await getButton(page, /^Lucía Vega/).click();
        await assignDisorderAndQuiz(page, 'Asthma basics');
    });

    await test.step('take the quiz in Patient mode', async () => {
        await getButton(page, 'Start Patient mode').click();
        await getButton(page, 'Start: Asthma basics').click();
        await answerQuestions(page, ['An inhaler']);
        await expect(page.getByRole('heading', { name: 'Gold badge' })).toBeVisible();
        await getButton(page, 'Done').click();
        await expect(page.getByRole('heading', { name: 'All done' })).toBeVisible();
        await exitPatientMode(page, PIN);
    });

    await expectHomeCounts(page, { activeCount: 0, completedCount: 1 });
    await expect(secondPage.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
    await goOnline(page);
    await expectHomeCounts(secondPage, { activeCount: 0, completedCount: 1 });
    await expect(secondPage.getByRole('region', { name: 'Visits to go over' })).toContainText('Lucía Vega');
});

test('a starter quiz opens in Spanish within 15 taps, and its missed question leads the next visit', async ({
    page,
    clinician,
}) => {
    await clinician.signIn(page);
    const getTapCount = await startTapCounter(page);

    await getButton(page, /^Browse the starter library/).click();
    await getButton(page, 'Add Asthma').click();
    await expect.poll(() => clinician.fetchRecords('questions')).not.toEqual([]);
    const quiz = (await clinician.fetchRecords('resources')).find(({ activityKind }) => activityKind === 'quiz')!;
    const questions = (await clinician.fetchRecords('questions')).sort((first, second) => first.order - second.order);
    const [missedQuestion, ...otherQuestions] = questions.map((question) => localizeRecord(question, 'es'));
    const wrongIndex = (missedQuestion.correctIndex + 1) % missedQuestion.options.length;

    await test.step('reach the first question', async () => {
        await getButton(page, 'Back').click();
        await fillNewPatient(page);
        await page.getByRole('radio', { name: 'Spanish' }).click();
        await getButton(page, 'Save').click();
        await assignDisorderAndQuiz(page, quiz.title);
        await getButton(page, 'Start Patient mode').click();
        await getButton(page, /^Empezar: /).click();
        await expect(page.getByRole('heading', { name: missedQuestion.prompt })).toBeVisible();
        expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
    });

    await test.step('miss one question', async () => {
        await checkAnswer(page, missedQuestion.options[wrongIndex]);
        await expect(getVisibleText(page, missedQuestion.reason)).toBeInViewport();
        await getButton(page, 'Siguiente').click();
        await answerQuestions(
            page,
            otherQuestions.map(({ options, correctIndex }) => options[correctIndex]),
        );
        await getButton(page, 'Listo').click();
        await exitPatientMode(page, clinician.pin);
    });

    await test.step('record the teach-back and copy the note', async () => {
        await getButton(page, /1 missed/).click();
        await expect(getVisibleText(page, `Answered: ${questions[0].options[wrongIndex]}`)).toBeVisible();
        await page.getByRole('radio', { name: 'Needs another go' }).click();
        await page.getByRole('radio', { name: 'Through an interpreter' }).click();
        await expect(page.getByRole('radio', { name: 'Through an interpreter' })).toBeChecked();
        await getButton(page, 'Copy note').click();
        await expect
            .poll(() => page.evaluate(() => navigator.clipboard.readText()))
            .toContain('Outcome: Needs another go\n  Taught: Through an interpreter');
        await getButton(page, 'Done').click();
        await expect(getVisibleText(page, 'Teach again')).toBeVisible();
        await expect(page.getByRole('region', { name: 'Visits to go over' })).toBeHidden();
    });

    await test.step('review it at the next visit', async () => {
        await startPatientMode(page, 'Lucía Vega');
        await getButton(page, 'Empezar: Repaso breve').click();
        await answerQuestions(page, [missedQuestion.options[missedQuestion.correctIndex]]);
        await getButton(page, 'Volver a mi lista').click();
        await exitPatientMode(page, clinician.pin);
        await expectHomeCounts(page, { activeCount: 0, completedCount: 1 });
        await expect(getVisibleText(page, 'Teach again')).toBeHidden();
    });
});
