import { addAppointment, addAssessment, addQuizAttempt, addTreatmentPlan } from '@/dev/seed/careRecords';
import { DAY_MS } from '@/domain/durations';
import { CLINIC_SETTINGS_ID } from '@/domain/tables/accountTables';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import { goOffline, goOnline } from '@/e2e/support/network';
import { exitPatientMode, startPatientMode } from '@/e2e/support/patientMode';
import { capturePrintedHtml } from '@/e2e/support/print';
import { chooseMenuAction, getPatientRow, getSection, openProfile, saveSheet } from '@/e2e/support/profile';

const PHQ9_RESOURCE = {
    type: 'activity',
    activityKind: 'questionnaire',
    instrumentId: 'phq-9',
    title: 'Mood check',
} as const;

function getFlag(page) {
    return page.getByRole('alert').filter({ hasText: 'Safety flag: Maya Okafor' });
}

test('item 9: an offline answer raises a flag that shows on both devices until an action is recorded', async ({
    page,
    clinician,
    openDevice,
}) => {
    await clinician.seedRecords((seed) => {
        seed.addRecord('clinicSettings', { crisisContact: 'Night line 555-0100' }, CLINIC_SETTINGS_ID);
        const questionnaire = seed.addRecord('resources', { ...PHQ9_RESOURCE, disorderId: seed.addDisorder().id });
        seed.assignResource(seed.addPatient(), questionnaire);
    });
    const secondPage = await openDevice();
    await clinician.signIn(secondPage);
    await clinician.signIn(page);
    await goOffline(page);

    await startPatientMode(page);
    await getButton(page, 'Start: Mood check').click();
    for (let itemNumber = 1; itemNumber <= 8; itemNumber += 1) {
        await page.getByRole('radio', { name: 'Not at all' }).click();
        await getButton(page, 'Next').click();
    }
    await page.getByRole('radio', { name: 'Several days' }).click();
    await expect(getVisibleText(page, 'For urgent support: Night line 555-0100')).toBeVisible();

    await getButton(page, 'Back').click();
    await exitPatientMode(page, clinician.pin);
    await expect(getFlag(page)).toContainText('PHQ-9 item 9: Several days');

    await goOnline(page);
    await getFlag(secondPage).getByRole('button', { name: 'Open Profile' }).click();
    await expect(getButton(secondPage, 'Start Patient mode')).toBeVisible();
    await getFlag(secondPage).getByRole('button', { name: 'Record what you did' }).click();
    await saveSheet(secondPage, { 'What you did': 'Made a safety plan together' });
    await expect(getSection(secondPage, 'Past safety flags')).toContainText('Made a safety plan together');
    await expect(getFlag(page)).toBeHidden();
});

test('item 9: left blank by the clinician, it raises a flag, and the score is prorated', async ({
    page,
    clinician,
}) => {
    await clinician.seedRecords((seed) => addAssessment(seed, seed.addPatient(), { title: 'PHQ-9', score: 3 }));
    await clinician.signIn(page);
    await openProfile(page, 'Maya Okafor');
    await getButton(page, 'Add assessment').click();
    await getButton(page, 'Enter PHQ-9').click();
    for (let itemIndex = 0; itemIndex < 8; itemIndex += 1) {
        await page.getByRole('radio', { name: 'Several days' }).nth(itemIndex).click();
    }
    await saveSheet(page);

    await expect(getFlag(page)).toContainText('PHQ-9 item 9: Skipped');
    await expect(getSection(page, 'Assessments')).toContainText('9 · Mild · Prorated, 1 item skipped');
    await getButton(page, 'Back').click();
    await expect(getPatientRow(page, 'Maya Okafor')).toContainText('PHQ-9 worse');
});

test('programme: six weekly questionnaires go to 50 patients in one step, and only the first is offered', async ({
    page,
    clinician,
}) => {
    await clinician.seedRecords((seed) => {
        seed.addRecord('resources', { ...PHQ9_RESOURCE, disorderId: seed.addDisorder().id });
        for (let index = 10; index < 60; index += 1) {
            seed.addPatient({ firstName: 'Patient', lastName: String(index) });
        }
    });
    await clinician.signIn(page);
    await goOffline(page);
    await page.goto('/programmes/new');
    await page.getByRole('textbox', { name: 'Name' }).fill('Six-week check');
    await getButton(page, 'Add resources').click();
    await page.getByRole('checkbox', { name: 'Mood check' }).click();
    await getButton(page, 'Add').click();
    await page.getByRole('textbox', { name: 'Due, in days' }).fill('0');
    await page.getByRole('switch', { name: 'Repeats' }).click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Assign to patients').click();
    await page.getByRole('checkbox', { name: 'Select all 50' }).click();
    await getButton(page, 'Assign to 50 patients').click();
    await expect(page.getByText('Programme assigned to 50 patients.')).toBeVisible();
    await goOnline(page);
    await expect.poll(async () => (await clinician.fetchRecords('assignments')).length).toBe(300);

    await getSection(page, 'Patients')
        .getByRole('button', { name: /0 of 6 completed/ })
        .first()
        .click();
    await getButton(page, 'Start Patient mode').click();
    await expect(getButton(page, 'Start: Mood check')).toBeVisible();
    await expect(getVisibleText(page, 'Mood check')).toHaveCount(1);
});

test('a measure is recorded in four taps from Home, and charted with its target', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => addAssessment(seed, seed.addPatient(), { title: 'A1c', score: 9.1 }));
    await clinician.signIn(page);
    await page.goto('/measures');
    await getButton(page, 'Add measure').click();
    await page.getByRole('radio', { name: 'Lower is better' }).click();
    await saveSheet(page, { Name: 'A1c', Unit: '%', 'Lowest value': '4', 'Highest value': '15', Target: '7' });
    await getButton(page, 'Back').click();

    await openProfile(page, 'Maya Okafor');
    await getButton(page, 'Add assessment').click();
    await getButton(page, 'A1c').click();
    await expect(page.getByRole('textbox', { name: 'Score' })).toBeFocused();
    await page.keyboard.type('7.4');
    await saveSheet(page);

    const trend = page.getByRole('group', { name: 'A1c' });
    await expect(trend).toContainText('Improved since the first score (9.1)');
    await expect(trend.getByRole('img', { name: /A1c over time.*9\.1.*7\.4.*Target 7/ })).toBeVisible();
});

test('the progress report of a very full record fits one page, and keeps markup as text', async ({
    page,
    clinician,
}) => {
    const longText = 'Walk for thirty minutes on most days. '.repeat(40);
    await clinician.seedRecords((seed) => {
        const patient = seed.addPatient({ lastName: `<b>Lee ${longText.slice(0, 70)}` });
        addTreatmentPlan(seed, patient, { goals: longText, interventions: longText, reviewDate: '2040-01-01' });
        addAppointment(seed, patient, { startsAt: '2040-01-01T09:00:00Z', durationMin: 30 });
        for (let index = 0; index < 9; index += 1) {
            const name = `${index} ${longText.slice(0, 70)}`;
            const disorder = seed.addDisorder({ name });
            seed.assignDisorder(patient, disorder);
            addQuizAttempt(seed, seed.assignResource(patient, seed.addQuiz(disorder, { title: name })), 4);
            seed.now = new Date(Date.now() - index * 7 * DAY_MS);
            ['PHQ-9', 'GAD-7', name].forEach((title) => addAssessment(seed, patient, { title, score: 4 + index * 2 }));
        }
    });
    await clinician.signIn(page);
    await openProfile(page, 'Maya <b>Lee');
    await expect(getSection(page, 'Assessments')).toContainText('PHQ-9');
    const reportHtml = await capturePrintedHtml(page, () => chooseMenuAction(page.locator('body'), 'Progress report'));

    const reportPage = await page.context().newPage();
    await reportPage.setContent(reportHtml);
    await expect(reportPage.locator('body')).toContainText(/Maya <b>Lee.*Attendance.*Treatment plan.*Trends.*9 of 9/s);
    const pdf = await reportPage.pdf({ format: 'Letter', path: test.info().outputPath('report.pdf') });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('"More below" scrolls to the options that large text pushed out of view', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => {
        const questionnaire = seed.addRecord('resources', { ...PHQ9_RESOURCE, disorderId: seed.addDisorder().id });
        seed.assignResource(seed.addPatient({ textSize: 'largest' }), questionnaire);
    });
    await page.setViewportSize({ width: 360, height: 740 });
    await clinician.signIn(page);
    await startPatientMode(page);

    await getButton(page, 'Start: Mood check').click();
    await getButton(page, 'More below').click();

    await expect(page.getByRole('radio', { name: 'Nearly every day' })).toBeInViewport();
    await expect(getButton(page, 'More below')).toBeHidden();
});
