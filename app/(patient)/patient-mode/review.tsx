// The review of open points from earlier visits.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ReviewScreen');
