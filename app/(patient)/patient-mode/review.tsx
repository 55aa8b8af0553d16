// The review of open points from earlier visits.

export { ReviewScreen as default } from '@/components/patient-mode/ReviewScreen';
