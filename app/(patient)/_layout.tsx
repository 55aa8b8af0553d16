// The layout of Patient mode.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('PatientModeLayout');
