// The summary of one run of Patient mode.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('VisitScreen');
