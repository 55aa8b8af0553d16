// The clinician's preview of a resource.

export { ResourcePreviewScreen as default } from '@/components/viewer/ResourcePreviewScreen';
