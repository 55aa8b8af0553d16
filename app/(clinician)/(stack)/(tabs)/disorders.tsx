// The Disorder tab.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('DisorderTabScreen');
