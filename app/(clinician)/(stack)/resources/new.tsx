// Creates a resource under the `disorderId` parameter.

export { NewResourceScreen as default } from '@/components/resources/ResourceEditorScreens';
