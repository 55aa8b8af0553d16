// One assigned resource in Patient mode.

export { TaskScreen as default } from '@/components/patient-mode/TaskScreen';
