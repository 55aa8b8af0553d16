// Previews a starter topic.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('StarterTopicScreen');
