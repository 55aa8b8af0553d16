// The four main tabs.

export { ClinicianTabs as default } from '@/components/shell/ClinicianTabs';
