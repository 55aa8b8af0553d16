// An active link to an undeleted patient wins over the deletion of its disorder, in either order.

import type { IEdit } from '@/domain/api/sync';
import { removeFieldVersions } from '@/domain/sync/fieldVersions';
import type { ISyncedRow, WorkingSet } from '@/domain/sync/workingSet';

/** Returns the field by which `patientDisorders` refers to the record, when `edit` can break the guard through it. */
export function getGuardedLinkField({ table, fields }: IEdit): string | null {
    if (table === 'disorders' && fields.deleted === true) {
        return 'disorderId';
    }
    return table === 'patients' && fields.deleted === false ? 'patientId' : null;
}

function listAffectedLinks(edit: IEdit, rows: WorkingSet): ISyncedRow[] {
    if (edit.table === 'patientDisorders') {
        const link = rows.getRow(edit);
        return link ? [link] : [];
    }
    const field = getGuardedLinkField(edit);
    return field ? rows.listRows('patientDisorders').filter(({ record }) => record[field] === edit.id) : [];
}

/** Undeletes each disorder that `edit` has left both deleted and assigned. */
export function enforceDeleteGuard(edit: IEdit, rows: WorkingSet): void {
    for (const { record: link } of listAffectedLinks(edit, rows)) {
        const patient = rows.getRow({ table: 'patients', id: link.patientId as string });
        const disorder = rows.getRow({ table: 'disorders', id: link.disorderId as string });
        const isCounted = !link.deleted && link.status === 'active' && patient?.record.deleted === false;
        if (isCounted && disorder?.record.deleted) {
            rows.setRow({
                table: 'disorders',
                record: { ...disorder.record, deleted: false, stamp: rows.issueStamp() },
                versions: removeFieldVersions(disorder.versions, ['deleted']),
            });
        }
    }
}
