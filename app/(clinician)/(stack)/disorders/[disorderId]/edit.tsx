// Edits or deletes a disorder.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('EditDisorderScreen');
