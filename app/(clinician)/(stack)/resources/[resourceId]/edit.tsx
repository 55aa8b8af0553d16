// Edits a resource.

export { EditResourceScreen as default } from '@/components/resources/ResourceEditorScreens';
