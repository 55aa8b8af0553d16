// The drawer around every clinician screen.

export { ClinicianDrawer as default } from '@/components/shell/ClinicianDrawer';
