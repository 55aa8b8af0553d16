// Adds measures, weekly questionnaires and a programme to the demo clinic.

import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { addStarterTopic } from '@/dev/seed/starterTopics';
import { toCalendarDate } from '@/domain/dates';
import phq9 from '@/domain/instruments/data/phq-9.json';
import { buildQuestionnaireEntry } from '@/domain/instruments/questionnaireAttempt';
import type { TItemAnswers } from '@/domain/instruments/scoring';
import { buildEnrollments } from '@/domain/programmes/enrollments';
import { deriveStarterId } from '@/domain/starter/starterResources';
import type { TFields } from '@/domain/tables';

const TOPIC_SLUG = 'depression';

/** Named as the demo patients' assessments are titled, which puts those on the measures' charts. */
const DEMO_MEASURES: TFields<'measures'>[] = [
    { name: 'Pain rating (0-10)', unit: '', minValue: 0, maxValue: 10, betterDirection: 'lower', target: 3 },
    { name: 'Hours of sleep', unit: 'h', minValue: 0, maxValue: 12, betterDirection: 'higher', target: 7 },
];

/** One patient improves. The other gets worse, and raises a flag. */
const WEEKLY_ANSWERS_BY_FIRST_NAME: Record<string, TItemAnswers[]> = {
    Amara: [
        [2, 3, 2, 3, 2, 2, 2, 1, 0],
        [2, 2, 2, 2, 2, 2, 2, 1, 0],
        [1, 2, 2, 2, null, 1, 1, 1, 0],
        [1, 1, 2, 1, 1, 1, 1, 0, 0],
    ],
    Marcus: [
        [1, 1, 1, 2, 0, 1, 1, 0, 0],
        [2, 2, 2, 2, 1, 2, 1, 1, 1],
    ],
};

export function addDemoOutcomes(seed: ClinicSeed, now: Date): void {
    seed.now = now;
    DEMO_MEASURES.forEach((fields) => seed.addRecord('measures', fields));
    const disorder = addStarterTopic(seed, TOPIC_SLUG);
    const patients = seed.records
        .listRecords('patients')
        .filter(({ firstName }) => firstName in WEEKLY_ANSWERS_BY_FIRST_NAME);

    for (const patient of patients) {
        seed.assignDisorder(patient, disorder);
        const weeklyAnswers = WEEKLY_ANSWERS_BY_FIRST_NAME[patient.firstName];
        weeklyAnswers.forEach((answers, index) => {
            seed.now = dayjs(now)
                .subtract(weeklyAnswers.length - 1 - index, 'week')
                .subtract(1, 'day')
                .toDate();
            const entry = { patientId: patient.id, instrument: phq9, attemptId: randomUUID(), answers };
            seed.applyBuilder(buildQuestionnaireEntry, { ...entry, date: toCalendarDate(seed.now) });
        });
    }
    seed.now = now;
    seed.applyBuilder(buildEnrollments, {
        programmeId: deriveStarterId(TOPIC_SLUG, 'programme'),
        patientIds: patients.map(({ id }) => id),
        startDate: toCalendarDate(now),
    });
}
