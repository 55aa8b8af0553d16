// The editor of an existing programme.

export { EditProgrammeScreen as default } from '@/components/programmes/ProgrammeEditor';
