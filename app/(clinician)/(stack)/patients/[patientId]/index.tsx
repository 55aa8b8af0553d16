// A patient's Profile.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ProfileRouteScreen');
