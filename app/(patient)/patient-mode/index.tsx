// The patient's list of tasks.

import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('TaskListScreen');
