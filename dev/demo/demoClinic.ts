// Turns the demo library and patients into records whose dates lie around today.

import dayjs from 'dayjs';

import { DEMO_TOPICS, type IDemoTopic } from '@/dev/demo/demoLibrary';
import { addDemoMedia } from '@/dev/demo/demoMedia';
import { addDemoOutcomes } from '@/dev/demo/demoOutcomes';
import { DEMO_PATIENTS, type IDemoPatient } from '@/dev/demo/demoPatients';
import { addAppointment, addAssessment, addQuizAttempt, addTreatmentPlan } from '@/dev/seed/careRecords';
import { ClinicSeed } from '@/dev/seed/clinicSeed';
import { addDays, toCalendarDate } from '@/domain/dates';
import { DAYS_PER_WEEK } from '@/domain/durations';
import { buildUpdate } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

const PLAN_REVIEW_DAY = 21;
const VISIT_TIME = '10:00';

interface ITopicRecords extends Record<'quiz' | 'exercise' | 'article', TRecord<'resources'>> {
    disorder: TRecord<'disorders'>;
}

interface IPatientContext {
    seed: ClinicSeed;
    patient: TRecord<'patients'>;
    today: string;
}

function getInstant(today: string, dayOffset: number, time = VISIT_TIME): Date {
    return dayjs(`${addDays(today, dayOffset)}T${time}`).toDate();
}

function addTopic(seed: ClinicSeed, topic: IDemoTopic): ITopicRecords {
    const disorder = seed.addDisorder(topic.disorder);
    return {
        disorder,
        quiz: seed.addQuiz(disorder, topic.quiz),
        exercise: seed.addExercise(disorder, topic.exercise),
        article: seed.addArticle(disorder, topic.article),
    };
}

function addEducation({ seed, patient, today }: IPatientContext, demo: IDemoPatient, topics: ITopicRecords[]): void {
    const [mainTopic] = topics;
    seed.now = getInstant(today, demo.firstVisitDay);
    topics.forEach(({ disorder }) => seed.assignDisorder(patient, disorder));
    for (const format of ['quiz', 'exercise', 'article'] as const) {
        const dueDay = demo.openAssignments?.[format];
        if (dueDay !== undefined) {
            seed.assignResource(patient, mainTopic[format], addDays(today, dueDay));
        }
    }
    if (demo.quizAttempts) {
        const assignment = seed.assignResource(patient, mainTopic.quiz);
        demo.quizAttempts.forEach((correctCount, weekIndex) => {
            seed.now = getInstant(today, demo.firstVisitDay + weekIndex * DAYS_PER_WEEK, '10:35');
            addQuizAttempt(seed, assignment, correctCount);
        });
    }
}

function addPlanAndAssessments({ seed, patient, today }: IPatientContext, demo: IDemoPatient): void {
    const { plan, assessment, firstVisitDay } = demo;
    if (plan) {
        seed.now = getInstant(today, firstVisitDay, '10:45');
        addTreatmentPlan(seed, patient, { ...plan, reviewDate: addDays(today, PLAN_REVIEW_DAY) });
    }
    assessment?.scores.forEach((score, weekIndex) => {
        seed.now = getInstant(today, firstVisitDay + weekIndex * DAYS_PER_WEEK, '10:10');
        addAssessment(seed, patient, { title: assessment.title, score });
    });
}

function addAppointments({ seed, patient, today }: IPatientContext, { firstVisitDay, followUp }: IDemoPatient): void {
    const firstVisitStatus = firstVisitDay < 0 ? 'done' : 'scheduled';
    const firstVisit = {
        day: firstVisitDay,
        time: VISIT_TIME,
        purpose: 'First visit',
        status: firstVisitStatus,
    } as const;
    for (const { day, time, purpose, status = 'scheduled' } of followUp ? [firstVisit, followUp] : [firstVisit]) {
        const startsAt = getInstant(today, day, time);
        const bookedAt = getInstant(today, Math.min(firstVisitDay, -1), '10:50');
        seed.now = status === 'scheduled' ? bookedAt : startsAt;
        addAppointment(seed, patient, { startsAt: startsAt.toISOString(), durationMin: 45, purpose, status });
    }
}

export function getDemoPatient(seed: ClinicSeed, firstName: string): TRecord<'patients'> {
    const patient = seed.records.listRecords('patients').find((candidate) => candidate.firstName === firstName);
    if (!patient) {
        throw new Error(`The demo clinic has no patient with firstName "${firstName}".`);
    }
    return patient;
}

/** Puts the patient's visit under "Visits to go over" on Home. */
function markVisitUnreviewed(seed: ClinicSeed, patient: TRecord<'patients'>): void {
    const [visit] = seed.records.listByRoot('visits', patient.id);
    seed.applyBuilder(() => [buildUpdate('visits', visit, { reviewedAt: null })], undefined);
}

export function buildDemoClinic(now: Date): ClinicSeed {
    const seed = new ClinicSeed();
    const topicsByKey = Object.fromEntries(
        Object.entries(DEMO_TOPICS).map(([key, topic]) => [key, addTopic(seed, topic)]),
    );
    for (const demo of DEMO_PATIENTS) {
        const context = { seed, patient: seed.addPatient(demo.details), today: toCalendarDate(now) };
        const topics = demo.topics.map((key) => topicsByKey[key]);
        addEducation(context, demo, topics);
        addPlanAndAssessments(context, demo);
        addAppointments(context, demo);
    }
    addDemoOutcomes(seed, now);
    addDemoMedia(seed, getDemoPatient(seed, 'Rowan'), topicsByKey.insomnia.disorder);
    markVisitUnreviewed(seed, getDemoPatient(seed, 'Lucía'));
    return seed;
}
