// Every route of the app, with a URL in the demo clinic. The accessibility test, the phone's route test and the
// screenshots all use it, and a unit test compares it with the files in app/.

import { getDemoPatient } from '@/dev/demo/demoClinic';
import type { ClinicSeed } from '@/dev/seed/clinicSeed';
import { getResourceFormat } from '@/domain/resources/format';

export interface IRouteEntry {
    /** The path of the route's file, without its groups, such as `/patients/[patientId]`. */
    route: string;
    url: string;
    /** A heading that the screen shows once it has loaded. */
    heading: string;
}

export type TRouteCatalog = ReturnType<typeof buildRouteCatalog>;

/** `parameter` replaces the dynamic segment of `route`. */
function describeScreen(route: string, heading: string, parameter = ''): IRouteEntry {
    return { route, heading, url: route.replace(/\[\w+\]/, parameter) };
}

function buildPatientRecordScreens(demo: ClinicSeed) {
    const visit = demo.records.listRecords('visits').find(({ reviewedAt }) => reviewedAt === null)!;
    return {
        home: describeScreen('/', 'Visits to go over'),
        clients: describeScreen('/clients', 'Client'),
        profileTab: describeScreen('/profile', 'Profile'),
        newPatient: describeScreen('/patients/new', 'Add patient'),
        profile: describeScreen('/patients/[patientId]', 'History', getDemoPatient(demo, 'Amara').id),
        visit: describeScreen('/visits/[visitId]', 'Teach-back', visit.id),
    };
}

function buildLibraryScreens({ records }: ClinicSeed) {
    const quiz = records.listRecords('resources').find(({ title }) => title === 'Understanding worry')!;
    const [programme] = records.listRecords('programmes');
    return {
        disorders: describeScreen('/disorders', 'Disorder'),
        newDisorder: describeScreen('/disorders/new', 'New disorder'),
        disorder: describeScreen('/disorders/[disorderId]', 'Reference info', quiz.disorderId),
        editDisorder: describeScreen('/disorders/[disorderId]/edit', 'Edit disorder', quiz.disorderId),
        newResource: {
            ...describeScreen('/resources/new', 'New resource'),
            url: `/resources/new?disorderId=${quiz.disorderId}`,
        },
        resource: describeScreen('/resources/[resourceId]', quiz.title, quiz.id),
        editResource: describeScreen('/resources/[resourceId]/edit', 'Edit resource', quiz.id),
        starterLibrary: describeScreen('/library', 'Starter library'),
        starterTopic: describeScreen('/library/[slug]', 'Asthma', 'asthma'),
        programmes: describeScreen('/programmes', 'Programmes'),
        newProgramme: describeScreen('/programmes/new', 'New programme'),
        programme: describeScreen('/programmes/[programmeId]', 'Schedule', programme.id),
        editProgramme: describeScreen('/programmes/[programmeId]/edit', 'Edit programme', programme.id),
        measures: describeScreen('/measures', 'Measures'),
    };
}

function buildAccountScreens() {
    return {
        transfer: describeScreen('/transfer', 'Import and export'),
        importPatients: describeScreen('/transfer/import', 'Import patients'),
        syncStatus: describeScreen('/sync-status', 'Sync status'),
        settings: describeScreen('/settings', 'Settings'),
        devices: describeScreen('/settings/devices', 'Signed-in devices'),
        recentlyDeleted: describeScreen('/settings/deleted', 'Recently deleted'),
        notFound: { ...describeScreen('/+not-found', 'Not found'), url: '/no-such-route' },
    };
}

function buildPatientModeScreens(demo: ClinicSeed, patientId: string) {
    function describeTask(format: string) {
        const getResource = ({ resourceId }: { resourceId: string }) => demo.getRecord('resources', resourceId);
        const assignment = demo.records
            .listByRoot('assignments', patientId)
            .filter(({ status }) => status === 'assigned')
            .find((candidate) => getResourceFormat(getResource(candidate)) === format)!;
        return describeScreen('/patient-mode/[assignmentId]', getResource(assignment).title, assignment.id);
    }

    return {
        tasks: describeScreen('/patient-mode', 'Hello, Rowan'),
        review: describeScreen('/patient-mode/review', 'Quick review'),
        quiz: describeTask('quiz'),
        exercise: describeTask('exercise'),
        questionnaire: describeTask('questionnaire'),
        article: describeTask('article'),
        video: describeTask('video'),
        pdf: describeTask('pdf'),
    };
}

export function buildRouteCatalog(demo: ClinicSeed) {
    const patient = getDemoPatient(demo, 'Rowan');
    return {
        publicScreens: {
            signIn: describeScreen('/sign-in', 'Sign in'),
            welcome: describeScreen('/welcome', 'Welcome to Kenwell'),
        },
        clinicianScreens: {
            ...buildPatientRecordScreens(demo),
            ...buildLibraryScreens(demo),
            ...buildAccountScreens(),
        },
        /** The Profile whose "Start Patient mode" makes `patientModeScreens` reachable. */
        patientModeEntry: describeScreen('/patients/[patientId]', 'Rowan Lindqvist', patient.id),
        patientModeScreens: buildPatientModeScreens(demo, patient.id),
    };
}
