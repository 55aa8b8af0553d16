// The drawer around every clinician screen.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ClinicianDrawer');
