// Importing a caseload and taking it out again.

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from '@/e2e/support/fixtures';
import { goOffline } from '@/e2e/support/network';
import { buildWorkbook } from '@/test/support/workbooks';

const CASELOAD_CSV = [
    '\ufeffNorth clinic caseload',
    'Name;DOB;Sex;Reach on;Date of death',
    "D'Arcy-Núñez, Ana;04/07/1979;F;07700 900123;",
    'Mei Lin;1984;F;;',
    'rui costa;01/03/2016;M;;',
    'Walter Brandt;02/01/1931;M;;2021-11-30',
].join('\r\n');

async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function downloadFile(page: Page, startDownload: () => Promise<void>) {
    const download = page.waitForEvent('download');
    await startDownload();
    return readFile(await (await download).path());
}

function clickButton(page: Page, name: string) {
    return page.getByRole('button', { name }).click();
}

test('a spreadsheet is mapped, fixed and imported, and adds no one the second time', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addPatient({ firstName: 'Rui', lastName: 'Costa', dob: '2016-03-01' }));
    await clinician.signIn(page);
    await page.goto('/transfer/import');
    await chooseFile(page, 'caseload.csv', CASELOAD_CSV);

    await clickButton(page, 'Continue');
    await expect(page.getByText('Answer the question at the top first.')).toBeVisible();
    await expect(page.getByText('Choose one to continue.')).toBeVisible();
    await page.getByRole('radio', { name: 'Day first' }).click();
    await clickButton(page, 'Reach on');
    await page.getByRole('radio', { name: 'Phone' }).click();
    await clickButton(page, 'Continue');
    await expect(page.getByRole('radio')).toHaveText([
        'All (4)',
        'Ready (1)',
        'Needs a fix (1)',
        'Likely duplicate (1)',
        'Deceased (1)',
    ]);

    await clickButton(page, 'Fix row 4');
    await page.getByRole('textbox', { name: 'Date of birth' }).fill('1984-10-22');
    await clickButton(page, 'Update row');
    await expect(page.getByText('2 patients will be added. 2 rows are left out.')).toBeVisible();
    expect(await clinician.fetchRecords('patients')).toHaveLength(1);

    await clickButton(page, 'Confirm');
    await expect(page.getByRole('heading', { name: '2 patients added' })).toBeVisible();
    await expect
        .poll(async () =>
            (await clinician.fetchRecords('patients')).map(({ lastName, dob, phone }) => [lastName, dob, phone]).sort(),
        )
        .toEqual([
            ['Costa', '2016-03-01', null],
            ["D'Arcy-Núñez", '1979-07-04', '07700 900123'],
            ['Lin', '1984-10-22', null],
        ]);

    await page.reload();
    await chooseFile(page, 'caseload.csv', CASELOAD_CSV);
    await page.getByRole('radio', { name: 'Day first' }).click();
    await clickButton(page, 'Continue');
    await expect(page.getByRole('radio', { name: 'Already imported (2)' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('offline, a workbook of 2,000 rows is imported and undone', async ({ page, clinician }) => {
    const rows = Array.from({ length: 2_000 }, (_value, index) => [
        `Ana Ruiz${index}`,
        { value: 29_040, format: 'dd/mm/yyyy' },
    ]);
    await clinician.signIn(page);
    await goOffline(page);
    await page.goto('/transfer');
    await clickButton(page, 'Import patients');
    await chooseFile(page, 'caseload.xlsx', buildWorkbook({ Patients: [['Name', 'DOB'], ...rows] }));
    await clickButton(page, 'Continue');
    await page.getByRole('checkbox', { name: 'Ana Ruiz0' }).click();
    await clickButton(page, 'Confirm');
    await expect(page.getByRole('heading', { name: '1,999 patients added' })).toBeVisible();

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await clickButton(page, 'Undo import');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Undo import' }).click();
    await expect(page.getByText('1,999 patients were removed.')).toBeVisible();
    await expect(page.getByText('Available once you have a patient.')).toHaveCount(2);
});

test('text that is not UTF-8 is refused with advice on saving it', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await page.goto('/transfer/import');
    await chooseFile(page, 'caseload.csv', Buffer.from('Name,DOB\nAna Núñez,1979-07-24', 'latin1'));
    await expect(page.getByRole('alert').filter({ hasText: 'CSV UTF-8' })).toBeVisible();
});

test('the archive downloads online, and the CSV and FHIR exports offline', async ({ page, clinician }) => {
    await clinician.seedRecords((seed) => seed.addPatient({ firstName: 'Sam', lastName: '=1+1 Smith' }));
    await clinician.signIn(page);
    await page.goto('/transfer');

    const archive = unzipSync(await downloadFile(page, () => clickButton(page, 'Download everything')));
    expect(JSON.parse(strFromU8(archive['tables/patients.json']))).toMatchObject([{ lastName: '=1+1 Smith' }]);

    await goOffline(page);
    await expect(page.getByText('Available when online')).toBeVisible();
    const csv = await downloadFile(page, () => clickButton(page, 'Patient list'));
    expect(csv.toString()).toContain(`"Sam","'=1+1 Smith"`);

    await clickButton(page, 'One patient');
    const bundle = await downloadFile(page, () => page.getByRole('dialog').getByText('Sam =1+1 Smith').click());
    expect(JSON.parse(bundle.toString()).entry[0].resource.name[0].family).toBe('=1+1 Smith');
});
