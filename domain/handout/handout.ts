// What a patient's take-home handout can hold: articles, exercises, goals and the next appointment.

import { selectUpcoming } from '@/domain/appointments/schedule';
import { listActiveDisorderIds } from '@/domain/patients/patientDisorders';
import { getTreatmentPlan } from '@/domain/patients/treatmentPlan';
import type { IRecordReader } from '@/domain/records';
import { getResourceContent, type IResourceContent } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';

export interface IHandoutResource {
    content: IResourceContent;
    format: 'article' | 'exercise';
    /** Included in the handout unless the clinician deselects it. */
    isPreselected: boolean;
}

export interface IHandout {
    patient: TRecord<'patients'>;
    /** Articles, then exercises. */
    resources: IHandoutResource[];
    goals: string;
    nextAppointment: TRecord<'appointments'> | undefined;
}

/** Offers assigned resources and those of active disorders. With none assigned, it preselects all that it offers. */
function listHandoutResources(patientId: string, records: IRecordReader): IHandoutResource[] {
    const assignedIds = new Set(records.listByRoot('assignments', patientId).map(({ resourceId }) => resourceId));
    const activeDisorderIds = listActiveDisorderIds(patientId, records);
    const availableItems = records
        .listRecords('resources')
        .filter((resource) => assignedIds.has(resource.id) || activeDisorderIds.includes(resource.disorderId))
        .flatMap((resource) => {
            const format = getResourceFormat(resource);
            const content = getResourceContent(resource, records);
            return (format === 'article' || format === 'exercise') && content.isComplete ? [{ content, format }] : [];
        })
        .sort(
            (first, second) =>
                first.format.localeCompare(second.format) ||
                first.content.resource.title.localeCompare(second.content.resource.title),
        );
    const isAnyAssigned = availableItems.some(({ content }) => assignedIds.has(content.resource.id));
    return availableItems.map((item) => ({
        ...item,
        isPreselected: !isAnyAssigned || assignedIds.has(item.content.resource.id),
    }));
}

/** Returns everything that the clinician can choose from, or undefined when the patient does not exist. */
export function getFullHandout(patientId: string, now: Date, records: IRecordReader): IHandout | undefined {
    const patient = records.getRecord('patients', patientId);
    if (!patient) {
        return undefined;
    }
    return {
        patient,
        resources: listHandoutResources(patientId, records),
        goals: getTreatmentPlan(patientId, records)?.goals.trim() ?? '',
        nextAppointment: selectUpcoming(records.listByRoot('appointments', patientId), now)[0],
    };
}

export function isHandoutEmpty({ resources, goals, nextAppointment }: IHandout): boolean {
    return resources.length === 0 && goals === '' && !nextAppointment;
}
