// The clinician's own measures.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('MeasuresScreen');
