// The form that adds a patient.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('AddPatientScreen');
