// Any address that matches no route.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('NotFoundPage');
