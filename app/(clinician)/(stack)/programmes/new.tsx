// The editor of a new programme.

export { NewProgrammeScreen as default } from '@/components/programmes/ProgrammeEditor';
