// Creates a disorder.

export { NewDisorderScreen as default } from '@/components/disorders/DisorderEditor';
