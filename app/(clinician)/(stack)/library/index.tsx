// The starter library.

export { StarterLibraryScreen as default } from '@/components/starter/StarterLibraryScreen';
