// The demo clinic's fictional patients. Days are counted from today, so negative values are in the past.

import type { TDemoTopicKey } from '@/dev/demo/demoLibrary';
import type { TFields, TFieldsInput } from '@/domain/tables';

export interface IDemoPatient {
    details: TFieldsInput<'patients'>;
    topics: TDemoTopicKey[];
    firstVisitDay: number;
    /** The number of correct answers in each weekly attempt at the first topic's quiz. */
    quizAttempts?: number[];
    /** The first topic's resources that are still to be done, each with its due day. */
    openAssignments?: Partial<Record<'quiz' | 'exercise' | 'article', number>>;
    followUp?: { day: number; time: string; purpose: string; status?: TFields<'appointments'>['status'] };
    plan?: { goals: string; interventions: string };
    /** One score a week from the first visit. */
    assessment?: { title: string; scores: number[] };
}

export const DEMO_PATIENTS: IDemoPatient[] = [
    {
        details: {
            firstName: 'Amara',
            lastName: 'Nwosu',
            dob: '1991-03-18',
            sex: 'female',
            phone: '(202) 555-0114',
            allergies: 'Penicillin (rash)',
            medications: 'Sertraline 50 mg daily',
            notes: 'Teaches fourth grade. Prefers early appointments.',
        },
        topics: ['anxiety', 'insomnia'],
        firstVisitDay: -28,
        quizAttempts: [2, 3, 4],
        openAssignments: { exercise: 2, article: 6 },
        followUp: { day: 0, time: '09:30', purpose: 'Review the worry diary' },
        plan: { goals: 'Lead a parent meeting without leaving early.', interventions: 'Weekly CBT. Daily worry time.' },
        assessment: { title: 'Worry rating (0-10)', scores: [8, 7, 5, 4] },
    },
    {
        details: {
            firstName: 'José Luis',
            lastName: 'Hernández Peña',
            dob: '1962-11-02',
            sex: 'male',
            phone: '(202) 555-0167',
            conditions: 'High blood pressure',
            medications: 'Metformin 1,000 mg twice daily\nLisinopril 10 mg daily',
            preferredLanguage: 'es',
        },
        topics: ['diabetes'],
        firstVisitDay: -21,
        quizAttempts: [1],
        openAssignments: { exercise: -3, article: 4 },
        followUp: { day: 0, time: '14:00', purpose: 'Foot check and meal plan' },
        plan: { goals: 'A1C under 7.5% in six months.', interventions: 'A walk after dinner. Daily foot check.' },
        assessment: { title: 'Fasting glucose (mg/dL)', scores: [168, 154, 149] },
    },
    {
        details: { firstName: 'Mei', lastName: 'Tanaka', dob: '1985-07-24', sex: 'female', phone: '(202) 555-0132' },
        topics: ['insomnia'],
        firstVisitDay: -15,
        quizAttempts: [3],
        openAssignments: { article: 0 },
        followUp: { day: 1, time: '11:00', purpose: 'Review the sleep diary' },
        plan: { goals: 'Fall asleep within 30 minutes.', interventions: 'Up at 6:30 every day. No naps.' },
        assessment: { title: 'Hours of sleep', scores: [4.5, 5, 6] },
    },
    {
        details: {
            firstName: 'Siobhán',
            lastName: "O'Connell",
            dob: '1948-01-30',
            sex: 'female',
            allergies: 'Codeine (nausea)',
            conditions: 'Osteoarthritis of both knees',
            notes: 'Her daughter comes to visits.',
            textSize: 'large',
        },
        topics: ['backPain'],
        firstVisitDay: -18,
        quizAttempts: [1, 2],
        openAssignments: { exercise: 3 },
        followUp: { day: 3, time: '10:15', purpose: 'Progress the exercises' },
        plan: { goals: 'Walk to the shops and back.', interventions: 'Morning knee rolls. Two short walks a day.' },
        assessment: { title: 'Pain rating (0-10)', scores: [7, 6, 4] },
    },
    {
        details: { firstName: 'Daniel', lastName: 'Kowalski', dob: '1999-09-09', sex: 'male', isCalmMode: true },
        topics: ['anxiety'],
        firstVisitDay: -2,
        openAssignments: { quiz: 5, exercise: 5, article: 5 },
        followUp: { day: 5, time: '16:30', purpose: 'Second session' },
        assessment: { title: 'Worry rating (0-10)', scores: [9] },
    },
    {
        details: {
            firstName: 'Priya',
            lastName: 'Raghunathan',
            dob: '1974-05-15',
            sex: 'female',
            medications: 'Metformin 500 mg twice daily',
        },
        topics: ['diabetes'],
        firstVisitDay: -60,
        quizAttempts: [2, 3],
        followUp: { day: 30, time: '09:00', purpose: 'Three-month review' },
        plan: { goals: 'Keep A1C under 7%.', interventions: 'Swimming twice a week.' },
    },
    {
        details: { firstName: 'Marcus', lastName: 'Bell', dob: '1980-12-05', sex: 'male', notes: 'Drives a bus.' },
        topics: ['backPain', 'insomnia'],
        firstVisitDay: -16,
        openAssignments: { quiz: 4, exercise: 4 },
        followUp: { day: -2, time: '15:00', purpose: 'Plan the return to work' },
        assessment: { title: 'Pain rating (0-10)', scores: [6, 6] },
    },
    {
        details: { firstName: 'Fatima', lastName: 'Al-Sayed', dob: '1969-08-21', sex: 'female', allergies: 'Latex' },
        topics: ['diabetes', 'anxiety'],
        firstVisitDay: -10,
        quizAttempts: [3],
        openAssignments: { article: 7 },
        followUp: { day: 7, time: '13:30', purpose: 'Meal planning' },
    },
    {
        details: { firstName: 'Rowan', lastName: 'Lindqvist', dob: '2004-02-29', sex: 'other', notes: 'They/them.' },
        topics: ['insomnia'],
        firstVisitDay: -12,
        quizAttempts: [2],
        openAssignments: { exercise: 2 },
        followUp: { day: -4, time: '12:00', purpose: 'Review the sleep diary', status: 'missed' },
    },
    {
        details: { firstName: 'Văn An', lastName: 'Nguyễn', dob: '1956-06-11', sex: 'male', textSize: 'large' },
        topics: ['backPain'],
        firstVisitDay: -45,
        quizAttempts: [2],
        followUp: { day: -7, time: '10:00', purpose: 'Final review', status: 'done' },
        assessment: { title: 'Pain rating (0-10)', scores: [6, 5, 3, 2, 1] },
    },
    {
        details: { firstName: 'Lucía', lastName: 'Morales', dob: '1995-10-27', sex: 'female', preferredLanguage: 'es' },
        topics: ['anxiety'],
        firstVisitDay: -1,
        quizAttempts: [3],
        openAssignments: { exercise: 1 },
        followUp: { day: 6, time: '15:45', purpose: 'Practice slow breathing' },
    },
    {
        details: { firstName: 'Eli', lastName: 'Rosenberg', dob: '1988-04-03', sex: 'male', phone: '(202) 555-0189' },
        topics: [],
        firstVisitDay: 2,
    },
];
