// The description of a synced table. The device's store, the server's sync and the forms all work from it.

import type { z } from 'zod';

import type { IFieldIssue } from '@/domain/validation/issues';

export interface IValidationContext {
    /** The calendar date that "not in the future" is measured against. */
    today: string;
}

export interface IForeignKey<TField extends string = string, TTable extends string = string> {
    field: TField;
    table: TTable;
}

/** Home reads the `summary` tier. The `bulk` tier is loaded and pulled after it. */
export type TStorageTier = 'summary' | 'bulk';

export interface ITableRules<TField extends string = string, TTable extends string = string> {
    /** The record that this one belongs to. The chain of parents ends at its root; a root has no parent. */
    parent: IForeignKey<TField, TTable> | null;
    /** Other records that must exist before this one. A null value refers to nothing. */
    references: IForeignKey<TField, TTable>[];
    tier: TStorageTier;
    /** Fields that are valid only together, so an edit carries them and a merge moves them as one. */
    fieldGroups: TField[][];
    /** Metadata fields: the later write wins, and no conflict is recorded. */
    conflictFreeFields: TField[];
    /** Fields, besides `parent`, that keep the value that the record was created with. */
    immutableFields: TField[];
    /** The record cannot be deleted, and no field but `enteredInError` can change. */
    isAppendOnly: boolean;
}

interface ITableDefinition<TShape extends z.ZodRawShape> extends ITableRules<keyof TShape & string> {
    fields: TShape;
    /** Finds the first broken rule that spans fields or depends on the date. */
    findIssue?: (fields: z.output<z.ZodObject<TShape>>, context: IValidationContext) => IFieldIssue | null;
}

export function defineTable<TShape extends z.ZodRawShape>(
    definition: { fields: TShape } & Partial<Omit<ITableDefinition<NoInfer<TShape>>, 'fields'>>,
): ITableDefinition<TShape> {
    return {
        parent: null,
        references: [],
        tier: 'summary',
        fieldGroups: [],
        conflictFreeFields: [],
        immutableFields: [],
        isAppendOnly: false,
        ...definition,
    };
}
