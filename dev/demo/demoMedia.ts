// Adds a video and a PDF to the demo clinic, and gives one patient an open assignment of every format.

import { readFile } from 'node:fs/promises';

import type { AxiosInstance } from 'axios';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { addStarterTopic, getStarterTopic } from '@/dev/seed/starterTopics';
import { addDays, toCalendarDate } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import { formatMediaUrl } from '@/domain/media/mediaUrl';
import { FORMAT_FIELDS } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';
import { uploadMedia } from '@/services/api/mediaApi';
import { copyStarterVideos } from '@/services/api/starterApi';

const VIDEO_TOPIC_SLUG = 'panic';
const PDF_FILE_NAME = 'sleep-diary.pdf';
const PDF_MEDIA_ID = deriveId('demoMedia', PDF_FILE_NAME);

export function addDemoMedia(seed: ClinicSeed, patient: TRecord<'patients'>, pdfDisorder: TRecord<'disorders'>): void {
    const disorder = addStarterTopic(seed, VIDEO_TOPIC_SLUG);
    const topicResources = seed.records.listRecords('resources').filter(({ disorderId }) => disorderId === disorder.id);
    const questionnaire = seed.addRecord('resources', {
        ...FORMAT_FIELDS.questionnaire,
        disorderId: disorder.id,
        title: 'Anxiety check (GAD-7)',
        instrumentId: 'gad-7',
    });
    const pdf = seed.addRecord('resources', {
        ...FORMAT_FIELDS.pdf,
        disorderId: pdfDisorder.id,
        title: 'Sleep diary sheet',
        mediaUrl: formatMediaUrl(PDF_MEDIA_ID),
        mediaFileName: PDF_FILE_NAME,
    });
    seed.assignDisorder(patient, disorder);
    [...topicResources, questionnaire, pdf].forEach((resource, index) => {
        seed.assignResource(patient, resource, addDays(toCalendarDate(seed.now), index + 1));
    });
}

/** Stores the files that the records of `addDemoMedia` refer to. */
export async function uploadDemoMedia(http: AxiosInstance): Promise<void> {
    const file = new Blob([await readFile(`dev/demo/${PDF_FILE_NAME}`)]);
    const transferOptions = { signal: new AbortController().signal, onProgress: (): void => undefined };
    await uploadMedia(http, { mediaId: PDF_MEDIA_ID, file }, transferOptions);
    await copyStarterVideos(http, getStarterTopic(VIDEO_TOPIC_SLUG).videos);
}
