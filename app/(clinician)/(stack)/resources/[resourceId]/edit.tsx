// Edits a resource.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('EditResourceScreen');
