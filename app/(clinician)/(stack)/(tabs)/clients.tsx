// The Client tab.

export { ClientScreen as default } from '@/components/patients/ClientScreen';
