// The Client tab.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ClientScreen');
