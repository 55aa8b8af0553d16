// Videos, PDFs and articles: completing them in Patient mode, online and offline, and adding files in the editor.

import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { formatMediaUrl } from '@/domain/media/mediaUrl';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import {
    buildPdfFields,
    buildVideoFields,
    pauseFileCopy,
    pickPdf,
    seedAssignedResources,
    uploadFile,
} from '@/e2e/support/media';
import { goOffline, goOnline } from '@/e2e/support/network';
import { exitPatientMode, expectHomeCounts, startPatientMode } from '@/e2e/support/patientMode';
import { createTestPdf, JAPANESE_FONT, padFile, readTestVideo } from '@/test/support/mediaFiles';

const LONG_ARTICLE = {
    title: 'Asthma article',
    type: 'document',
    articleMarkdown: `See [our guide](https://clinic.example) ![chart](https://clinic.example/chart.png) <b>now</b>.
${'\nShake the inhaler, breathe out, then breathe in slowly as you press it.\n'.repeat(30)}`,
};

function openTask(page, title) {
    return page.getByRole('button', { name: title }).first().click();
}

function goBackToList(page) {
    return getButton(page, /^Back/).click();
}

async function scrollToEnd(page, title) {
    await expect(getButton(page, 'Done')).toBeHidden();
    await page.getByRole('region', { name: title }).press('End');
}

async function completeVideoPdfAndArticle(page) {
    await openTask(page, 'Inhaler video');
    await getButton(page, 'Play').click();
    await getButton(page, 'Done').click();

    await openTask(page, 'Inhaler leaflet');
    await expect(page.getByText('Leaflet page 1')).toBeAttached();
    await expect(page.getByRole('link')).toHaveCount(0);
    await scrollToEnd(page, 'Inhaler leaflet');
    await getButton(page, 'Done').click();

    await openTask(page, 'Asthma article');
    await expect(getVisibleText(page, 'See our guide (https://clinic.example) chart <b>now</b>.')).toBeVisible();
    await expect(page.getByRole('link')).toHaveCount(0);
    await scrollToEnd(page, 'Asthma article');
    await getButton(page, 'Done').click();
}

test('a video, a PDF and an article complete online, and again from the cache offline', async ({ page, clinician }) => {
    const video = buildVideoFields('Inhaler video', await uploadFile(clinician, readTestVideo()));
    const pdf = buildPdfFields('Inhaler leaflet', await uploadFile(clinician, createTestPdf({ pageCount: 4 })));
    await clinician.seedRecords((seed) => {
        const { resources } = seedAssignedResources(seed, [video, pdf, LONG_ARTICLE]);
        const secondPatient = seed.addPatient({ firstName: 'Rui', lastName: 'Costa' });
        resources.forEach((resource) => seed.assignResource(secondPatient, resource));
    });
    await clinician.signIn(page);

    await startPatientMode(page);
    await completeVideoPdfAndArticle(page);
    await exitPatientMode(page, clinician.pin);
    await expectHomeCounts(page, { activeCount: 3, completedCount: 3 });

    await goOffline(page);
    await page.reload();
    await startPatientMode(page, 'Rui Costa');
    await completeVideoPdfAndArticle(page);
    await exitPatientMode(page, clinician.pin);
    await expectHomeCounts(page, { activeCount: 0, completedCount: 6 });
});

test('a 100 s video dragged to 95 s stays in progress, and its host gets no token', async ({
    page,
    clinician,
    monitor,
}) => {
    const content = readTestVideo('100-seconds');
    const authorizationHeaders = new Set();
    monitor.allowHost('videos.example');
    await page.context().route('https://videos.example/long.webm', (route) => {
        authorizationHeaders.add(route.request().headers().authorization);
        return route.fulfill({ body: content, contentType: 'video/webm', headers: { 'Accept-Ranges': 'bytes' } });
    });
    const video = buildVideoFields('Long video', 'https://videos.example/long.webm');
    await clinician.seedRecords((seed) => seedAssignedResources(seed, [video]));
    await clinician.signIn(page);
    await startPatientMode(page);
    await openTask(page, 'Long video');

    await page.getByRole('slider').fill('95');
    await getButton(page, 'Play').click();

    await expect(page.getByText('Some of the video was skipped')).toBeVisible();
    await expect(getVisibleText(page, /^[45]% watched$/)).toBeVisible();
    expect(await clinician.fetchRecords('assignments')).toMatchObject([{ status: 'in_progress' }]);
    expect([...authorizationHeaders]).toEqual([undefined]);
});

test('a video, a PDF and an article resume where the patient stopped', async ({ page, clinician }) => {
    const video = buildVideoFields('Long video', await uploadFile(clinician, readTestVideo('100-seconds')));
    const pdf = buildPdfFields('Long leaflet', await uploadFile(clinician, createTestPdf({ pageCount: 40 })));
    await clinician.seedRecords((seed) => seedAssignedResources(seed, [video, pdf, LONG_ARTICLE]));
    await clinician.signIn(page);
    await startPatientMode(page);

    await openTask(page, 'Long video');
    await page.getByRole('slider').fill('42');
    await goBackToList(page);
    await openTask(page, 'Long leaflet');
    await getButton(page, 'Next page').click();
    await expect(page.getByText('Leaflet page 2')).toBeInViewport();
    await expect(getVisibleText(page, 'Page 2 of 40')).toBeVisible();
    await goBackToList(page);
    await openTask(page, 'Asthma article');
    const middleParagraph = page.getByText('Shake the inhaler').nth(15);
    await middleParagraph.scrollIntoViewIfNeeded();
    await goBackToList(page);

    await openTask(page, 'Long video');
    await expect(page.locator('video')).toHaveJSProperty('currentTime', 42);
    await goBackToList(page);
    await openTask(page, 'Long leaflet');
    await expect(page.getByText('Leaflet page 2')).toBeInViewport();
    await goBackToList(page);
    await openTask(page, 'Asthma article');
    await expect(middleParagraph).toBeInViewport();
});

test('a one-page PDF completes without scrolling, and a file that cannot be shown never does', async ({
    page,
    clinician,
}) => {
    const files = [
        [buildPdfFields, 'One page', createTestPdf(), 'Done'],
        [buildPdfFields, 'Damaged', Buffer.from('%PDF-1.4 truncated'), "This PDF can't be opened"],
        [
            buildPdfFields,
            'Protected',
            createTestPdf({ isPasswordProtected: true }),
            'This PDF is protected by a password',
        ],
        [buildVideoFields, 'Sound only', readTestVideo('no-picture'), "This video can't be shown"],
    ];
    const resources = await Promise.all(
        files.map(async ([buildFields, title, content]) => buildFields(title, await uploadFile(clinician, content))),
    );
    await clinician.seedRecords((seed) => seedAssignedResources(seed, resources));
    await clinician.signIn(page);
    await startPatientMode(page);

    for (const [, title, , expectedText] of files) {
        await openTask(page, title);
        await expect(getVisibleText(page, expectedText)).toBeVisible();
        await goBackToList(page);
    }

    await exitPatientMode(page, clinician.pin);
    await expectHomeCounts(page, { activeCount: 3, completedCount: 1 });
});

test('unopened media is available offline only after Save for offline', async ({ page, clinician }) => {
    const pdf = buildPdfFields('Inhaler leaflet', await uploadFile(clinician, createTestPdf({ font: JAPANESE_FONT })));
    const { patient, resources } = await clinician.seedRecords((seed) => seedAssignedResources(seed, [pdf]));
    await clinician.signIn(page);
    await expectHomeCounts(page, { activeCount: 1, completedCount: 0 });

    await goOffline(page);
    await page.goto(`/resources/${resources[0].id}`);
    await expect(getVisibleText(page, 'Available when online')).toBeVisible();

    await page.goto(`/patients/${patient.id}`);
    await goOnline(page);
    await getButton(page, 'Save for offline').click();
    await expect(getVisibleText(page, 'Saved for offline')).toBeVisible();

    await goOffline(page);
    await page.goto(`/resources/${resources[0].id}`);
    await expect(page.getByText('Leaflet page 1')).toBeAttached();
});

test('a file picked offline survives a restart and reaches a second device', async ({
    page,
    clinician,
    openDevice,
    monitor,
}) => {
    const { resources } = await clinician.seedRecords((seed) =>
        seedAssignedResources(seed, [buildPdfFields('Inhaler leaflet', null)]),
    );
    const previewPath = `/resources/${resources[0].id}`;
    await clinician.signIn(page);
    await expectHomeCounts(page, { activeCount: 1, completedCount: 0 });
    await goOffline(page);

    await page.goto(`${previewPath}/edit`);
    await pickPdf(page, createTestPdf());
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(page).not.toHaveURL(/edit$/);
    await page.goto(previewPath);
    await expect(page.getByText('Leaflet page 1')).toBeAttached();

    // The record syncs while the upload still fails.
    await page.goto('/sync-status');
    await page.context().route('**/media', (route) => route.abort('internetdisconnected'));
    await goOnline(page);
    const uploadList = page.getByRole('region', { name: 'Files waiting to upload' });
    const secondPage = await openDevice();
    monitor.allowConsoleMessage(/status of 404/);
    await clinician.signIn(secondPage);
    await secondPage.goto(previewPath);
    await expect(getVisibleText(secondPage, 'This file has not arrived yet')).toBeVisible();
    await expect(uploadList).toContainText('Inhaler leaflet');

    await page.context().unroute('**/media');
    await page.reload();
    await expect(secondPage.getByText('Leaflet page 1')).toBeAttached();
    await expect(uploadList).toBeHidden();
});

async function openPdfEditor(page, clinician, mediaUrl) {
    const { resources } = await clinician.seedRecords((seed) =>
        seedAssignedResources(seed, [buildPdfFields('Inhaler leaflet', mediaUrl)]),
    );
    await clinician.signIn(page);
    await page.goto(`/resources/${resources[0].id}`);
    await getButton(page, 'Edit').click();
}

test('a file from discarded changes is never uploaded', async ({ page, clinician }) => {
    await openPdfEditor(page, clinician, null);
    await goOffline(page);
    await pickPdf(page, createTestPdf());
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await getButton(page, 'Back').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

    // Files upload in order, so the discarded one would reach the server before this one.
    await getButton(page, 'Edit').click();
    await pickPdf(page, createTestPdf());
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(page).not.toHaveURL(/edit$/);
    await goOnline(page);

    await expect(async () => {
        const [{ mediaUrl }] = await clinician.fetchRecords('resources');
        const { ids } = (await clinician.http.get('/media')).data;
        expect(ids.map(formatMediaUrl)).toEqual([mediaUrl]);
    }).toPass();
});

test('Save during the copy of a replacement file does not lose that file', async ({ page, clinician }) => {
    await openPdfEditor(page, clinician, await uploadFile(clinician, createTestPdf()));
    const resumeCopy = await pauseFileCopy(page);
    await pickPdf(page, createTestPdf({ pageCount: 3 }), 'Replace file');
    await expect(getButton(page, 'Replace file')).toHaveAttribute('aria-busy', 'true');

    await getButton(page, 'Save').click();
    await expect(page.getByRole('log').getByText('The file is still being added')).toBeVisible();
    await resumeCopy();
    await expect(page.getByText('leaflet.pdf')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(page.getByText('Page 1 of 3')).toBeVisible();
});

test('acceptance 10: a 30 MB PDF is rejected with the 25 MB limit message', async ({ page, clinician }) => {
    const { resources } = await clinician.seedRecords((seed) =>
        seedAssignedResources(seed, [buildPdfFields('Inhaler leaflet', null)]),
    );
    await clinician.signIn(page);
    await page.goto(`/resources/${resources[0].id}/edit`);

    await pickPdf(page, padFile(createTestPdf(), 30 * BYTES_PER_MEGABYTE));

    await expect(page.getByRole('alert').filter({ hasText: 'This PDF is over the 25 MB limit.' })).toBeVisible();
    await expect(page.getByText('leaflet.pdf')).toBeHidden();
});
