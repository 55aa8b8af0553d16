// Creates a disorder.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('NewDisorderScreen');
