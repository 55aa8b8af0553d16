// What Patient mode offers today: the patient's tasks, and the review of earlier visits.

import { useState } from 'react';

import {
    findPatientTask,
    listPatientTasks,
    TASK_TABLES,
    type IPatientTask,
    type IPatientTasks,
} from '@/domain/patientMode/tasks';
import { listReviewPoints, OPEN_POINT_TABLES, type IOpenPoint } from '@/domain/teachBack/points';
import { usePatientSession } from '@/hooks/patientMode/usePatientSession';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useToday } from '@/hooks/ui/useNow';

export function usePatientTasks(): IPatientTasks {
    const { patientId } = usePatientSession();
    const today = useToday();
    return useRecordQuery(
        ['patientTasks', patientId, today],
        (records) => listPatientTasks({ patientId, today }, records),
        {
            tables: TASK_TABLES,
        },
    );
}

/** Keeps returning the task as it was when it opened, even if another device then edits or withdraws it. */
export function useOpenedTask(assignmentId: string): IPatientTask | undefined {
    const { patientId } = usePatientSession();
    const today = useToday();
    const currentTask = useRecordQuery(
        ['patientTask', assignmentId, patientId, today],
        (records) => findPatientTask(assignmentId, { patientId, today }, records),
        { tables: TASK_TABLES },
    );
    const [openedTask, setOpenedTask] = useState<IPatientTask>();
    if (!openedTask && currentTask?.content.isComplete) {
        setOpenedTask(currentTask);
    }
    return openedTask ?? currentTask;
}

export function useReviewPoints(): IOpenPoint[] {
    const { patientId, visitId } = usePatientSession();
    return useRecordQuery(
        ['reviewPoints', patientId, visitId],
        (records) => listReviewPoints({ patientId, visitId }, records),
        { tables: OPEN_POINT_TABLES },
    );
}
