// The Drizzle table of each synced table in the domain. A column's key is the name of its field.

import type { PgTable } from 'drizzle-orm/pg-core';

import type { TTableName } from '@/domain/tables';
import { clinicSettings, conflicts, patientErasures } from '@/server/db/schema/accountSchema';
import {
    activityResults,
    assignmentProgress,
    assignments,
    teachBackPoints,
    visits,
} from '@/server/db/schema/educationSchema';
import { disorders, exerciseSteps, questions, resources } from '@/server/db/schema/librarySchema';
import { assessments, measures, riskFlagActions, riskFlags } from '@/server/db/schema/outcomeSchema';
import {
    appointments,
    historyEvents,
    patientDisorders,
    patients,
    treatmentPlans,
} from '@/server/db/schema/patientSchema';
import { enrollments, programmes } from '@/server/db/schema/programmeSchema';

export const SYNCED_TABLES = {
    clinicSettings,
    disorders,
    resources,
    questions,
    exerciseSteps,
    measures,
    programmes,
    patients,
    patientDisorders,
    enrollments,
    assignments,
    assignmentProgress,
    activityResults,
    visits,
    teachBackPoints,
    treatmentPlans,
    appointments,
    assessments,
    riskFlags,
    riskFlagActions,
    historyEvents,
    conflicts,
    patientErasures,
} satisfies Record<TTableName, PgTable>;
