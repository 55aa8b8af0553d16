// The layout of Patient mode.

export { PatientModeLayout as default } from '@/components/patient-mode/PatientModeLayout';
