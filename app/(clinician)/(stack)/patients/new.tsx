// The form that adds a patient.

export { AddPatientScreen as default } from '@/components/patients/AddPatientScreen';
