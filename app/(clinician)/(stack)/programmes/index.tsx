// The list of programmes.

export { ProgrammesScreen as default } from '@/components/programmes/ProgrammesScreen';
