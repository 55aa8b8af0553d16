// The steps into, through and out of Patient mode.

import { expect, type Page } from '@playwright/test';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { getButton } from '@/e2e/support/locators';
import { expectHome } from '@/e2e/support/signIn';

export const THREE_OF_FOUR_CORRECT = ['Right answer', 'Right answer', 'Right answer', 'Wrong answer'];

/** Adds Maya Okafor with the default four-question quiz assigned. */
export function seedAssignedQuiz(seed: ClinicSeed) {
    const patient = seed.addPatient();
    const disorder = seed.addDisorder();
    const quiz = seed.addQuiz(disorder);
    return { patient, disorder, quiz, assignment: seed.assignResource(patient, quiz) };
}

/** Starts on Home. */
export async function startPatientMode(page: Page, patientName = 'Maya Okafor') {
    await getButton(page, `Start Patient mode for ${patientName}`).click();
    await expect(page).toHaveURL('/patient-mode');
}

export async function exitPatientMode(page: Page, pin: string) {
    await getButton(page, /^(Exit Patient mode|Salir del modo paciente)$/).click();
    await page.getByRole('textbox', { name: /PIN/ }).fill(pin);
    await expectHome(page);
}

export async function checkAnswer(page: Page, option: string) {
    await page.getByRole('radio', { name: option, exact: true }).click();
    await getButton(page, /^(Check answer|Comprobar)$/).click();
}

/** Answers one question for each of `options`, and moves past its feedback. */
export async function answerQuestions(page: Page, options: string[]) {
    for (const option of options) {
        await checkAnswer(page, option);
        await getButton(page, /^(Next|See my score|Finish|Siguiente|Ver mi puntaje|Terminar)$/).click();
    }
}

export async function expectHomeCounts(page: Page, { activeCount, completedCount }: Record<string, number>) {
    await expect(page.getByRole('group', { name: new RegExp(`^${activeCount} active assignment`) })).toBeVisible();
    await expect(
        page.getByRole('group', { name: new RegExp(`^${completedCount} completed assignment`) }),
    ).toBeVisible();
}
