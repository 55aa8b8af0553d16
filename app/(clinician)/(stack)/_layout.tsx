// The stack of clinician pages.

export { ClinicianStack as default } from '@/components/shell/ClinicianStack';
