// The starter library.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('StarterLibraryScreen');
