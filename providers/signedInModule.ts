// Every screen and service that needs a session. Only signedInRoute.tsx imports this module, and dynamically, so a
// browser loads it as one chunk after Sign-in. Metro would move whatever two chunks share into the first load.

export { WelcomeScreen } from '@/components/auth/WelcomeScreen';
export { DisorderDetailScreen } from '@/components/disorders/DisorderDetail';
export { EditDisorderScreen, NewDisorderScreen } from '@/components/disorders/DisorderEditor';
export { DisorderTabScreen } from '@/components/disorders/DisorderTabScreen';
export { NotFoundPage } from '@/components/feedback/NotFoundPage';
export { HomeScreen } from '@/components/home/HomeScreen';
export { MeasuresScreen } from '@/components/measures/MeasuresScreen';
export { PatientModeLayout } from '@/components/patient-mode/PatientModeLayout';
export { ReviewScreen } from '@/components/patient-mode/ReviewScreen';
export { TaskListScreen } from '@/components/patient-mode/TaskListScreen';
export { TaskScreen } from '@/components/patient-mode/TaskScreen';
export { AddPatientScreen } from '@/components/patients/AddPatientScreen';
export { ClientScreen } from '@/components/patients/ClientScreen';
export { ProfileRouteScreen } from '@/components/profile/ProfilePage';
export { ProfileTabScreen } from '@/components/profile/ProfileTabScreen';
export { EditProgrammeScreen, NewProgrammeScreen } from '@/components/programmes/ProgrammeEditor';
export { ProgrammeScreen } from '@/components/programmes/ProgrammeScreen';
export { ProgrammesScreen } from '@/components/programmes/ProgrammesScreen';
export { EditResourceScreen, NewResourceScreen } from '@/components/resources/ResourceEditorScreens';
export { DevicesScreen } from '@/components/settings/DevicesScreen';
export { RecentlyDeletedScreen } from '@/components/settings/RecentlyDeletedScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { ClinicianDrawer } from '@/components/shell/ClinicianDrawer';
export { ClinicianStack } from '@/components/shell/ClinicianStack';
export { ClinicianTabs } from '@/components/shell/ClinicianTabs';
export { StarterLibraryScreen } from '@/components/starter/StarterLibraryScreen';
export { StarterTopicScreen } from '@/components/starter/StarterTopicScreen';
export { SyncStatusScreen } from '@/components/sync/SyncStatusScreen';
export { VisitScreen } from '@/components/teach-back/VisitScreen';
export { ImportScreen } from '@/components/transfer/import/ImportScreen';
export { TransferScreen } from '@/components/transfer/TransferScreen';
export { ResourcePreviewScreen } from '@/components/viewer/ResourcePreviewScreen';
export { createClinicianServices } from '@/providers/createClinicianServices';
