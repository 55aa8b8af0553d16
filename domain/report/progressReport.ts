// Gathers what a patient's progress report shows.

import { findBestResult, type TResult } from '@/domain/activities/results';
import { selectUpcoming } from '@/domain/appointments/schedule';
import { listTrends, type ITrend } from '@/domain/assessments/trends';
import { listAssignedResources, type IAssignedResource } from '@/domain/assignments/patientAssignments';
import { isAssignmentActive } from '@/domain/assignments/status';
import { listOpenRiskFlags } from '@/domain/instruments/riskFlags';
import { listPatientDisorders, type IPatientDisorder } from '@/domain/patients/patientDisorders';
import { getTreatmentPlan } from '@/domain/patients/treatmentPlan';
import type { IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

export interface IProgressReport {
    patient: TRecord<'patients'>;
    openFlagCount: number;
    disorders: IPatientDisorder[];
    plan: TRecord<'treatmentPlans'> | undefined;
    trends: ITrend[];
    /** From the latest. Questionnaires are not education, and appear under `trends`. */
    completedEducation: (IAssignedResource & { bestResult: TResult | undefined })[];
    assignedEducationCount: number;
    attendance: Record<'done' | 'missed' | 'cancelled', number>;
    nextAppointment: TRecord<'appointments'> | undefined;
}

export function getProgressReport(patient: TRecord<'patients'>, now: Date, records: IRecordReader): IProgressReport {
    const education = listAssignedResources(patient.id, records).filter(
        ({ resource }) => resource.activityKind !== 'questionnaire',
    );
    const appointments = records.listByRoot('appointments', patient.id);
    const countByStatus = (status: string): number => appointments.filter((entry) => entry.status === status).length;
    return {
        patient,
        openFlagCount: listOpenRiskFlags(patient.id, records).length,
        disorders: listPatientDisorders(patient.id, records),
        plan: getTreatmentPlan(patient.id, records),
        trends: listTrends(patient.id, records).filter(({ scores }) => scores.length > 0),
        completedEducation: education
            .filter(({ assignment }) => !isAssignmentActive(assignment))
            .map((entry) => ({ ...entry, bestResult: findBestResult(entry.assignment.id, records) })),
        assignedEducationCount: education.length,
        attendance: {
            done: countByStatus('done'),
            missed: countByStatus('missed'),
            cancelled: countByStatus('cancelled'),
        },
        nextAppointment: selectUpcoming(appointments, now).at(0),
    };
}
