// One programme.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ProgrammeScreen');
