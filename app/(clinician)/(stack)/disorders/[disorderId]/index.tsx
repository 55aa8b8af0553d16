// A disorder's details and resources.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('DisorderDetailScreen');
