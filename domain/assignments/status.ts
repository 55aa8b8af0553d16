// What an assignment's status and dates mean for Home and for Patient mode.

import type { TFields } from '@/domain/tables';

type TAssignmentState = Pick<TFields<'assignments'>, 'status' | 'dueDate'>;

/** Sorts after every calendar date. */
const NO_DUE_DATE_KEY = '9999';

export interface IAssignmentCounts {
    activeCount: number;
    completedCount: number;
    overdueCount: number;
}

export function isAssignmentActive({ status }: Pick<TAssignmentState, 'status'>): boolean {
    return status !== 'completed';
}

export function isAssignmentOverdue(assignment: TAssignmentState, today: string): boolean {
    return isAssignmentActive(assignment) && assignment.dueDate !== null && assignment.dueDate < today;
}

export function isAssignmentAvailable({ availableFrom }: { availableFrom: string | null }, today: string): boolean {
    return availableFrom === null || availableFrom <= today;
}

/** Orders open assignments by due date, with undated ones last, and then by when they were assigned. */
export function getDueOrderKey({
    dueDate,
    assignedAt,
}: Pick<TFields<'assignments'>, 'dueDate' | 'assignedAt'>): string {
    return `${dueDate ?? NO_DUE_DATE_KEY} ${assignedAt}`;
}

export function countAssignments(assignments: TAssignmentState[], today: string): IAssignmentCounts {
    const activeCount = assignments.filter(isAssignmentActive).length;
    return {
        activeCount,
        completedCount: assignments.length - activeCount,
        overdueCount: assignments.filter((assignment) => isAssignmentOverdue(assignment, today)).length,
    };
}
