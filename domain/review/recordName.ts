// Names a record of any table, so that a queued edit or a conflict can say what it is about.

import { formatPatientName } from '@/domain/patients/name';
import type { IRecordReader } from '@/domain/records';
import { getTable, type TRecord, type TTableName, type TUntypedFields } from '@/domain/tables';

/** The first of these fields that has text names the record. */
const NAME_FIELDS = ['name', 'title', 'prompt', 'text', 'purpose'];

/** A record that has no name of its own, such as an assignment, takes the name of the record that it refers to. */
export function getRecordName(table: TTableName, id: string, records: IRecordReader): string | null {
    const record = records.getRecord(table, id) as TUntypedFields | undefined;
    if (record === undefined) {
        return null;
    }
    if (table === 'patients') {
        return formatPatientName(record as Pick<TRecord<'patients'>, 'firstName' | 'lastName'>);
    }
    const referencedNames = getTable(table).references.map((reference) =>
        getRecordName(reference.table, String(record[reference.field]), records),
    );
    const names = [...NAME_FIELDS.map((field) => record[field]), ...referencedNames];
    return names.find((name): name is string => typeof name === 'string' && name !== '') ?? null;
}

/** Lists the name of the record's patient or disorder, then its own, leaving out those that are unknown. */
export function listRecordNames(
    { table, id, rootId }: { table: TTableName; id: string; rootId: string },
    records: IRecordReader,
): string[] {
    const rootName = getRecordName('patients', rootId, records) ?? getRecordName('disorders', rootId, records);
    const ownName = getRecordName(table, id, records);
    return (id === rootId ? [ownName] : [rootName, ownName]).filter((name) => name !== null);
}
