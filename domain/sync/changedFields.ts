// Reduces a saved change to the validated fields that its edit carries.

import isEqual from 'fast-deep-equal';

import type { IChange } from '@/domain/records';
import { getDefaultFields, parseFields, validateCreate, validateUpdate } from '@/domain/sync/editValidation';
import { combineFields, listFieldGroups, pickFields } from '@/domain/sync/fieldGroups';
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
    // An unchanged value is not validated: a newer server may have sent a field or a value that this app does not know.
    const enteredNames = Object.keys(fields).filter((field) => !isEqual(fields[field], original?.[field]));
    const parsedFields = parseFields(table, pickFields(fields, enteredNames));
    const previousFields = original ?? getDefaultFields(table);
    const changedNames = Object.keys(parsedFields).filter(
        (field) => !isEqual(parsedFields[field], previousFields[field]) || (!original && !isBlank(parsedFields[field])),
    );
    const groupedNames = listFieldGroups(table, changedNames).flat();
    const changedFields = pickFields(combineFields(previousFields, parsedFields), groupedNames);
    if (original) {
        validateUpdate(table, original, changedFields, context);
    } else {
        validateCreate(table, changedFields, context);
    }
    return changedFields;
}
