// Reduces a saved change to the validated fields that its edit carries.

import isEqual from 'fast-deep-equal';

import type { IChange } from '@/domain/records';
import { getDefaultFields, parseFields, validateCreate, validateUpdate } from '@/domain/sync/editValidation';
import { listFieldGroups, pickFields } from '@/domain/sync/fieldGroups';
import type { TUntypedFields } from '@/domain/tables';
import type { IValidationContext } from '@/domain/tables/defineTable';

function isBlank(value: unknown): boolean {
    return value === '' || value === null || isEqual(value, []) || isEqual(value, {});
}

/**
 * Returns the field groups that differ from `original`. A new record leaves out its blank defaults, which would
 * otherwise overwrite what another device entered under the same derived id. Throws an EditError.
 */
export function getChangedFields({ table, fields, original }: IChange, context: IValidationContext): TUntypedFields {
    const parsedFields = parseFields(table, fields);
    const previousFields = original ?? getDefaultFields(table);
    const changedNames = Object.keys(parsedFields).filter(
        (field) => !isEqual(parsedFields[field], previousFields[field]) || (!original && !isBlank(parsedFields[field])),
    );
    const groupedNames = listFieldGroups(table, changedNames).flat();
    const changedFields = pickFields({ ...previousFields, ...parsedFields }, groupedNames);
    if (original) {
        validateUpdate(table, original, changedFields, context);
    } else {
        validateCreate(table, changedFields, context);
    }
    return changedFields;
}
