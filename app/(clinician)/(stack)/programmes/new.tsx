// The editor of a new programme.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('NewProgrammeScreen');
