// Seeds videos and PDFs, and picks files in the resource editor.

import type { Page } from '@playwright/test';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { getButton } from '@/e2e/support/locators';
import { createUploadForm } from '@/test/support/mediaFiles';
import type { TTestClinician } from '@/test/support/testClinician';

/** Returns the file's `mediaUrl`. */
export async function uploadFile(clinician: TTestClinician, content: Buffer): Promise<string> {
    return (await clinician.http.post('/media', createUploadForm(content))).data.url;
}

export function buildVideoFields(title: string, mediaUrl: string) {
    return { title, mediaUrl, type: 'video', mediaKind: 'video' };
}

export function buildPdfFields(title: string, mediaUrl: string | null) {
    return { title, mediaUrl, type: 'document', mediaKind: 'pdf' };
}

/** Adds Maya Okafor, and assigns her a resource for each of `resourceFields`. */
export function seedAssignedResources(seed: ClinicSeed, resourceFields: object[]) {
    const patient = seed.addPatient();
    const disorder = seed.addDisorder();
    const resources = resourceFields.map((fields) =>
        seed.addRecord('resources', { disorderId: disorder.id, ...fields }),
    );
    resources.forEach((resource) => seed.assignResource(patient, resource));
    return { patient, resources };
}

export async function pickPdf(page: Page, buffer: Buffer, buttonName = 'Choose a PDF') {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, buttonName).click();
    await (await fileChooser).setFiles({ name: 'leaflet.pdf', mimeType: 'application/pdf', buffer });
}

/** Delays the app's copy of the next picked file, as a large file does, until the returned function is called. */
export async function pauseFileCopy(page: Page) {
    const pause = await page.evaluateHandle(() => {
        const resolvers = Promise.withResolvers<void>();
        const readBlob = Response.prototype.blob;
        Response.prototype.blob = async function () {
            Response.prototype.blob = readBlob;
            await resolvers.promise;
            return this.blob();
        };
        return resolvers;
    });
    return () => pause.evaluate(({ resolve }) => resolve());
}
