// Where the patient had stopped when the viewer opened. A preview has no target and starts from the beginning.

import { useState } from 'react';

import type { IAssignmentTarget } from '@/domain/activities/completion';
import { getProgressState } from '@/domain/assignments/progress';
import type { TProgressState } from '@/domain/tables/educationTables';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function useInitialProgress(target: IAssignmentTarget | null): TProgressState {
    const { store } = useClinicianServices();
    const [progress] = useState(() => (target ? getProgressState(target.assignmentId, store) : {}));
    return progress;
}
