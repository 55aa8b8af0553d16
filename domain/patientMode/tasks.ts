// The assignments that Patient mode offers one patient today. Its screens read assignments only through this module.

import { getDueOrderKey, isAssignmentActive, isAssignmentAvailable } from '@/domain/assignments/status';
import type { IRecordReader } from '@/domain/records';
import { getResourceContent, type IResourceContent } from '@/domain/resources/content';
import { getResourceFormat, type TResourceFormat } from '@/domain/resources/format';
import { findLiveResource } from '@/domain/resources/liveResource';
import { compareAscending, compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IPatientTask {
    assignment: TRecord<'assignments'>;
    content: IResourceContent;
    format: TResourceFormat;
}

export interface IPatientTasks {
    /** In the order in which to do them. */
    openTasks: IPatientTask[];
    /** Most recently completed first. */
    completedTasks: IPatientTask[];
}

interface ITaskFilter {
    patientId: string;
    today: string;
}

/** Every table that the selectors of tasks read. */
export const TASK_TABLES = ['patients', 'assignments', 'disorders', 'resources', 'questions', 'exerciseSteps'] as const;

/** Among resources assigned together, teaching material comes before the quiz that tests it. */
const FORMAT_ORDER: TResourceFormat[] = ['questionnaire', 'article', 'pdf', 'video', 'quiz', 'exercise'];

const compareByDueDate = compareAscending((task: IPatientTask) => getDueOrderKey(task.assignment));

function compareOpenTasks(first: IPatientTask, second: IPatientTask): number {
    return (
        compareByDueDate(first, second) ||
        FORMAT_ORDER.indexOf(first.format) - FORMAT_ORDER.indexOf(second.format) ||
        first.content.resource.title.localeCompare(second.content.resource.title)
    );
}

const compareCompletedTasks = compareDescending((task: IPatientTask) => task.assignment.completedAt ?? '');

function listAvailableTasks({ patientId, today }: ITaskFilter, records: IRecordReader): IPatientTask[] {
    if (records.getRecord('patients', patientId)?.deleted) {
        return [];
    }
    return records
        .listByRoot('assignments', patientId)
        .filter((assignment) => isAssignmentAvailable(assignment, today))
        .flatMap((assignment) => {
            const resource = findLiveResource(assignment.resourceId, records);
            if (!resource) {
                return [];
            }
            return [
                { assignment, content: getResourceContent(resource, records), format: getResourceFormat(resource) },
            ];
        });
}

/** A questionnaire is answered once for each assignment. Anything else can be repeated. */
export function canOpenTask({ assignment, format }: IPatientTask): boolean {
    return format !== 'questionnaire' || isAssignmentActive(assignment);
}

export function listPatientTasks(filter: ITaskFilter, records: IRecordReader): IPatientTasks {
    const tasks = listAvailableTasks(filter, records);
    return {
        openTasks: tasks.filter(({ assignment }) => isAssignmentActive(assignment)).sort(compareOpenTasks),
        completedTasks: tasks.filter(({ assignment }) => !isAssignmentActive(assignment)).sort(compareCompletedTasks),
    };
}

/** `assignmentId` comes from the URL, so it is matched only against this patient's own tasks. */
export function findPatientTask(
    assignmentId: string,
    filter: ITaskFilter,
    records: IRecordReader,
): IPatientTask | undefined {
    return listAvailableTasks(filter, records).find((task) => task.assignment.id === assignmentId && canOpenTask(task));
}
