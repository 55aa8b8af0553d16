// The Disorder tab and its editors.

import type { Locator, Page } from '@playwright/test';

import { addQuizAttempt } from '@/dev/seed/careRecords';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { buildVideoFields } from '@/e2e/support/media';
import { goOffline } from '@/e2e/support/network';

function getTextbox(scope: Page | Locator, name: string) {
    return scope.getByRole('textbox', { name, exact: true });
}

function getQuestion(page: Page, questionNumber: number) {
    return page.getByRole('group', { name: `Question ${questionNumber}`, exact: true });
}

async function openDisorder(page: Page) {
    await page.getByRole('tab', { name: 'Disorder' }).click();
    await getButton(page, /^Generalized anxiety/).click();
}

async function typeLine(expectedInput: Locator, text: string) {
    await expect(expectedInput).toBeFocused();
    await expectedInput.page().keyboard.insertText(text);
    await expectedInput.page().keyboard.press('Enter');
}

async function fetchSortedQuestions(clinician) {
    const questions = await clinician.fetchRecords('questions');
    return questions.filter(({ deleted }) => !deleted).sort((first, second) => first.order - second.order);
}

test('acceptance 3: a new disorder appears under its category, with reference info', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await page.getByRole('tab', { name: 'Disorder' }).click();
    await expect(page.getByRole('heading', { name: 'Create your first disorder' })).toBeVisible();

    await getButton(page, 'New disorder').click();
    await getTextbox(page, 'Name').fill('Generalized anxiety');
    await getTextbox(page, 'Category').fill('Anxiety');
    await getButton(page, /^F41\.1 /).click();
    await expect(getTextbox(page, 'Diagnosis code')).toHaveValue('F41.1');
    await getButton(page, 'Save').click();

    const referencePanel = page.getByRole('region', { name: 'Reference info' });
    await expect(referencePanel).toContainText('Generalized anxiety disorder');
    await expect(referencePanel).toContainText('model-written and not clinically reviewed');
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Anxiety', exact: true })).toBeVisible();
    await expect(getButton(page, /^Generalized anxiety F41\.1/)).toBeVisible();

    await test.step('the summary is kept for offline use', async () => {
        await goOffline(page);
        await page.reload();
        await getButton(page, /^Generalized anxiety/).click();
        await expect(referencePanel).toContainText('Generalized anxiety disorder');
    });
});

test('a reference request that times out leaves the detail usable', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addDisorder({ code: 'F41.1' }));
    await page.route('/reference?*', () => undefined, { times: 1 });
    await clinician.signIn(page);

    await openDisorder(page);

    await expect(getButton(page, 'Add resource')).toBeEnabled();
    await expect(page.getByText('No reference summary available')).toBeVisible({ timeout: 15_000 });
    await getButton(page, 'Retry').click();
    await expect(page.getByText('Generalized anxiety disorder', { exact: true })).toBeVisible();
});

test('acceptance 8: an assigned disorder cannot be deleted', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => [seed.addDisorder(), seed.addPatient()]);
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, 'Assign to patient').click();
    await getButton(page.getByRole('dialog'), /Maya Okafor/).click();

    await getButton(page, 'Edit').click();
    await getButton(page, 'Delete disorder').click();

    await expect(page.getByText('Assigned to 1 patient', { exact: true })).toBeInViewport();
    expect(await clinician.fetchRecords('disorders')).toMatchObject([{ deleted: false }]);
});

test('deleting a disorder withdraws its open assignment, and Undo restores both', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.assignResource(seed.addPatient(), seed.addQuiz(seed.addDisorder())));
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, 'Edit').click();
    await getTextbox(page, 'Causes').fill('Unsaved text');

    await getButton(page, 'Delete disorder').click();
    await expect(page.getByRole('alertdialog')).toContainText('1 open assignment will be withdrawn.');
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('heading', { name: 'Create your first disorder' })).toBeVisible();
    await getButton(page, 'Undo').click();

    await getButton(page, /^Activities/).click();
    await expect(getButton(page, /^Anxiety basics/)).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByRole('group', { name: '1 active assignment' })).toBeVisible();
});

test('a ten-question quiz is typed with Enter', async ({ page, clinician }) => {
    const questionNumbers = Array.from({ length: 10 }, (_, index) => index + 1);
    await clinician.seedRecords((seed) => seed.addDisorder());
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, 'Add resource').click();
    await getTextbox(page, 'Title').fill('Typed quiz');
    await getTextbox(page, 'Question 1').focus();

    for (const questionNumber of questionNumbers) {
        const question = getQuestion(page, questionNumber);
        await typeLine(getTextbox(question, `Question ${questionNumber}`), `Prompt ${questionNumber}`);
        await typeLine(getTextbox(question, 'Option 1'), 'Wrong');
        await expect(getTextbox(question, 'Option 2')).toBeFocused();
        for (const key of ['Shift+Tab', 'Space', 'Tab']) {
            await page.keyboard.press(key);
        }
        await typeLine(getTextbox(question, 'Option 2'), 'Right');
        await typeLine(getTextbox(question, 'Option 3'), '');
        await typeLine(getTextbox(question, 'Reason'), 'Because');
    }
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Typed quiz/)).toBeVisible();
    await expect
        .poll(() => fetchSortedQuestions(clinician))
        .toMatchObject(
            questionNumbers.map((questionNumber) => ({
                prompt: `Prompt ${questionNumber}`,
                options: ['Wrong', 'Right'],
                correctIndex: 1,
                reason: 'Because',
            })),
        );
});

test('a moved question keeps its answer and translation when an option is removed', async ({ page, clinician }) => {
    const questions = [
        { prompt: 'First', options: ['A', 'B'], correctIndex: 0 },
        {
            prompt: 'Second',
            options: ['Red', 'Green', 'Blue'],
            correctIndex: 2,
            translations: { es: { prompt: 'Segunda', options: ['Rojo', 'Verde', 'Azul'] } },
        },
    ];
    await clinician.seedRecords((seed) => seed.addQuiz(seed.addDisorder(), { questions }));
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, 'More actions: Anxiety basics').click();
    await getButton(page.getByRole('dialog'), 'Edit').click();

    await getTextbox(page, 'Title in Spanish').fill('Colores');
    await getButton(page, 'Move up: Question 2').click();
    await getButton(getQuestion(page, 1), 'Remove: Option 1').click();
    await expect(getTextbox(getQuestion(page, 1), 'Option 2 in Spanish')).toHaveValue('Azul');
    await getButton(page, 'Save').click();

    await expect
        .poll(() => fetchSortedQuestions(clinician))
        .toMatchObject([
            {
                prompt: 'Second',
                options: ['Green', 'Blue'],
                correctIndex: 1,
                translations: { es: { options: ['Verde', 'Azul'] } },
            },
            questions[0],
        ]);
});

test('an article shows its reading grade and preview while it is written', async ({ page, clinician }) => {
    const articleMarkdown = `## Rest\n\nGo${' on'.repeat(24)}.`;
    await clinician.seedRecords((seed) => seed.addDisorder());
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, 'Add resource').click();
    await page.getByRole('radio', { name: 'Article' }).click();
    await getTextbox(page, 'Title').fill('Rest well');

    await getTextbox(page, 'Article text').fill(articleMarkdown);

    await expect(page.getByText('Reading grade 10')).toBeVisible();
    await expect(page.getByText('Long sentence: 25 words')).toBeVisible();
    await getButton(page, 'Preview').click();
    await expect(page.getByRole('heading', { name: 'Rest', exact: true })).toBeVisible();
    await page.keyboard.press('Escape');
    await getButton(page, 'Save').click();
    await expect.poll(() => clinician.fetchRecords('resources')).toMatchObject([{ type: 'document', articleMarkdown }]);
});

test('disorders are browsed by symptom', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addDisorder({ symptomTags: ['Worry', 'Poor sleep'] }));
    await clinician.signIn(page);
    await page.getByRole('tab', { name: 'Disorder' }).click();

    await page.getByRole('radio', { name: 'By symptom' }).click();

    await expect(page.getByRole('heading', { name: 'Poor sleep' })).toBeVisible();
    await expect(getButton(page, /^Generalized anxiety/)).toHaveCount(2);
});

test('a quiz shows the question that patients miss most', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const quiz = seed.addQuiz(seed.addDisorder());
        for (const correctCount of [3, 4]) {
            addQuizAttempt(seed, seed.assignResource(seed.addPatient(), quiz), correctCount);
        }
    });
    await clinician.signIn(page);
    await openDisorder(page);
    await getButton(page, /^Anxiety basics/).click();

    await getButton(page, 'Most missed').click();

    await expect(page.getByRole('dialog')).toContainText(/Sample question 4\s*Missed by 1 of 2 patients/);
});

test("a web page as a video's translation blocks the save until it is corrected", async ({ page, clinician }) => {
    const video = await clinician.seedRecords((seed) =>
        seed.addRecord('resources', {
            ...buildVideoFields('Inhaler video', 'https://videos.example/en.mp4'),
            disorderId: seed.addDisorder().id,
            translations: { es: { title: 'Video del inhalador' } },
        }),
    );
    await clinician.signIn(page);
    await page.goto(`/resources/${video.id}/edit`);
    const translationUrlField = page.getByRole('textbox', { name: 'Or a video address' }).last();

    await translationUrlField.fill('https://youtu.be/abc');
    await getButton(page, 'Save').click();
    await expect(page.getByText('This is a web page, not a video file.')).toBeVisible();
    await translationUrlField.fill('https://videos.example/es.mp4');
    await getButton(page, 'Save').click();

    await expect
        .poll(async () => (await clinician.fetchRecords('resources'))[0].translations.es.mediaUrl)
        .toBe('https://videos.example/es.mp4');
});
