// The registry of synced tables, and the record types that follow from it.

import type { z } from 'zod';

import { clinicSettings, conflicts, patientErasures } from '@/domain/tables/accountTables';
import type { ITableRules, IValidationContext } from '@/domain/tables/defineTable';
import {
    activityResults,
    assignmentProgress,
    assignments,
    teachBackPoints,
    visits,
} from '@/domain/tables/educationTables';
import { disorders, exerciseSteps, questions, resources } from '@/domain/tables/libraryTables';
import { assessments, measures, riskFlagActions, riskFlags } from '@/domain/tables/outcomeTables';
import { appointments, historyEvents, patientDisorders, patients, treatmentPlans } from '@/domain/tables/patientTables';
import { enrollments, programmes } from '@/domain/tables/programmeTables';
import type { IFieldIssue } from '@/domain/validation/issues';

/** Each table is listed after every table that it refers to. */
export const TABLES = {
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
};

export type TTableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TTableName[];

export interface IRecordMetadata {
    id: string;
    ownerId: string;
    /** The id of the record's patient or disorder, or its own id when it has no parent. */
    rootId: string;
    updatedAt: string;
    deleted: boolean;
    /** The server's version of the record. Null on a device until the record has synced. */
    stamp: number | null;
}

export type TFields<TName extends TTableName> = z.output<z.ZodObject<(typeof TABLES)[TName]['fields']>>;

/** The fields of a new record, in which those that have a default are optional. */
export type TFieldsInput<TName extends TTableName> = z.input<z.ZodObject<(typeof TABLES)[TName]['fields']>>;

export type TRecord<TName extends TTableName> = IRecordMetadata & TFields<TName>;

export type TUntypedFields = Record<string, unknown>;

export type TUntypedRecord = IRecordMetadata & TUntypedFields;

/** A table's description, for code that handles every table in the same way. */
interface IUntypedTable extends ITableRules<string, TTableName> {
    fields: Record<string, z.ZodType>;
    findIssue?: (fields: TUntypedFields, context: IValidationContext) => IFieldIssue | null;
}

export function isTableName(name: string): name is TTableName {
    return Object.hasOwn(TABLES, name);
}

export function getTable(name: TTableName): IUntypedTable {
    return TABLES[name] as unknown as IUntypedTable;
}
