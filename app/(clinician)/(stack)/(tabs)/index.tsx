// The Home tab.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('HomeScreen');
