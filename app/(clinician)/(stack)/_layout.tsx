// The stack of clinician pages.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ClinicianStack');
