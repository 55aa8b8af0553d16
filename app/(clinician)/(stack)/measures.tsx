// The clinician's own measures.

export { MeasuresScreen as default } from '@/components/measures/MeasuresScreen';
