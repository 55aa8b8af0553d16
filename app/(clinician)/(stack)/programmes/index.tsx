// The list of programmes.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('ProgrammesScreen');
