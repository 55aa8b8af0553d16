// Edits or deletes a disorder.

export { EditDisorderScreen as default } from '@/components/disorders/DisorderEditor';
