// The clinician's preview of a resource.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ResourcePreviewScreen');
