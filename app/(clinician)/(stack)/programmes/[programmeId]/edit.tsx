// The editor of an existing programme.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('EditProgrammeScreen');
