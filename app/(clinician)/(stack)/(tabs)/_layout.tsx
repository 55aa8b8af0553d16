// The four main tabs.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ClinicianTabs');
