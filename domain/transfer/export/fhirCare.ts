// Converts a patient's treatment plan and appointments to FHIR resources.

import type { Appointment, CarePlan, Goal } from '@medplum/fhirtypes';
import dayjs from 'dayjs';

import { deriveId } from '@/domain/ids';
import type { TRecord } from '@/domain/tables';
import { toNotes, toReference, toText } from '@/domain/transfer/export/fhirElements';

const FHIR_APPOINTMENT_STATUSES: Record<TRecord<'appointments'>['status'], Appointment['status']> = {
    scheduled: 'booked',
    done: 'fulfilled',
    missed: 'noshow',
    cancelled: 'cancelled',
};

export function buildPlanResources(plan: TRecord<'treatmentPlans'>): (CarePlan | Goal)[] {
    const subject = toReference(plan.patientId);
    const carePlan: CarePlan = {
        resourceType: 'CarePlan',
        id: plan.id,
        status: 'active',
        intent: 'plan',
        title: 'Treatment plan',
        description: toText(plan.interventions),
        subject,
        note: toNotes(plan.reviewDate ? [`Review date: ${plan.reviewDate}`] : []),
    };
    const goalText = toText(plan.goals);
    if (!goalText) {
        return [carePlan];
    }
    const goalId = deriveId('Goal', plan.id);
    return [
        { ...carePlan, goal: [toReference(goalId)] },
        { resourceType: 'Goal', id: goalId, lifecycleStatus: 'active', description: { text: goalText }, subject },
    ];
}

export function buildAppointmentResource(appointment: TRecord<'appointments'>): Appointment {
    return {
        resourceType: 'Appointment',
        id: appointment.id,
        status: FHIR_APPOINTMENT_STATUSES[appointment.status],
        description: toText(appointment.purpose),
        start: appointment.startsAt,
        end: dayjs(appointment.startsAt).add(appointment.durationMin, 'minute').toISOString(),
        minutesDuration: appointment.durationMin,
        participant: [{ actor: toReference(appointment.patientId), status: 'accepted' }],
    };
}
