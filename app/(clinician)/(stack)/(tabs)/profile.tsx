// The Profile tab.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ProfileTabScreen');
