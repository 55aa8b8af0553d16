// One assigned resource in Patient mode.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('TaskScreen');
