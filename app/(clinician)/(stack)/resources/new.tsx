// Creates a resource under the `disorderId` parameter.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('NewResourceScreen');
