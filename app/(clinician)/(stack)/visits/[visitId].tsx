// The summary of one run of Patient mode.

export { VisitScreen as default } from '@/components/teach-back/VisitScreen';
