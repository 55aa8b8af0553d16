// The patient's list of tasks.

export { TaskListScreen as default } from '@/components/patient-mode/TaskListScreen';
